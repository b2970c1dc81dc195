import { createCustomer, createTestWorkspace } from '../../test/createTestWorkspace';
import { createErrorResponse } from '../../test/fakes/createFakeHttp';
import { createPullPage } from '../../test/serverResponses';
import { closeWorkspace } from '../services/workspaceClient';
import { getRetryDelay } from './backoff';
import { requestSync, startSync } from './startSync';

let workspace;
let handlePull;

beforeEach(async () => {
  jest.useFakeTimers();
  workspace = await createTestWorkspace();
  handlePull = jest.fn(() => ({ data: createPullPage(workspace) }));
  workspace.http.handlers['GET /sync/pull'] = handlePull;
  startSync(workspace);
  await jest.advanceTimersByTimeAsync(0);
  handlePull.mockClear();
});

afterEach(async () => {
  await closeWorkspace(workspace);
  jest.useRealTimers();
});

async function connectSocket() {
  const socket = workspace.adapters.webSockets.at(-1);
  socket.emitOpen();
  socket.emitMessage({ sequence: 0 });
  await jest.advanceTimersByTimeAsync(0);
  handlePull.mockClear();
  return socket;
}

test.each([
  ['a save', () => createCustomer(workspace)],
  ['the return to the foreground', () => workspace.adapters.appState.setForeground(true)],
  ['a reconnect', () => workspace.adapters.network.setOnline(true)],
  ['a request by the user', () => requestSync(workspace)],
])('%s starts a cycle', async (_, triggerEvent) => {
  await triggerEvent();
  await jest.advanceTimersByTimeAsync(0);

  expect(handlePull).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 1],
  [0, 0],
])('a notification of sequence %i at sequence 0 starts %i cycles', async (sequence, cycleCount) => {
  const socket = await connectSocket();

  socket.emitMessage({ sequence });
  await jest.advanceTimersByTimeAsync(0);

  expect(handlePull).toHaveBeenCalledTimes(cycleCount);
});

test.each([
  [1, 1],
  [2, 2],
])(
  'a notification of sequence %i during a pull up to 1 leads to %i pulls',
  async (sequence, pullCount) => {
    const socket = await connectSocket();
    handlePull.mockImplementationOnce(() => {
      socket.emitMessage({ sequence });
      return { data: createPullPage(workspace, { auditEntries: [{}] }) };
    });

    await createCustomer(workspace);
    await jest.advanceTimersByTimeAsync(0);

    expect(handlePull).toHaveBeenCalledTimes(pullCount);
  },
);

test('without a live connection a cycle runs every 20 seconds', async () => {
  await jest.advanceTimersByTimeAsync(61_000);

  expect(handlePull).toHaveBeenCalledTimes(3);
});

test('a live connection stops the polling', async () => {
  await connectSocket();

  await jest.advanceTimersByTimeAsync(45_000);

  expect(handlePull).not.toHaveBeenCalled();
});

test('an unanswered heartbeat opens a new connection', async () => {
  await connectSocket();

  await jest.advanceTimersByTimeAsync(52_000);

  expect(workspace.adapters.webSockets).toHaveLength(2);
});

test('a failed cycle is retried within a second', async () => {
  handlePull.mockReturnValueOnce(createErrorResponse(503, 'service_unavailable'));

  requestSync(workspace);
  await jest.advanceTimersByTimeAsync(1001);

  expect(handlePull).toHaveBeenCalledTimes(2);
});

test('a 401 is not retried', async () => {
  handlePull.mockReturnValue(createErrorResponse(401, 'unauthorized'));

  requestSync(workspace);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(handlePull).toHaveBeenCalledTimes(1);
});

test('closing the workspace clears every timer', async () => {
  await closeWorkspace(workspace);

  expect(jest.getTimerCount()).toBe(0);
});

test.each([
  [1, 500, 1000],
  [3, 2000, 4000],
  [40, 7500, 15_000],
])('the delay after %i failures is between %i and %i ms', (failureCount, minimum, maximum) => {
  const delay = getRetryDelay(failureCount);

  expect(delay).toBeGreaterThanOrEqual(minimum);
  expect(delay).toBeLessThanOrEqual(maximum);
});
