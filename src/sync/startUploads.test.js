import { createCustomer, createTestWorkspace } from '../../test/createTestWorkspace';
import { acceptUploads, addDocument, countRequests } from '../../test/fileFixtures';
import { confirmOutbox } from '../../test/serverResponses';
import { listOutboxItems } from './outbox';
import { requestSync } from './startSync';
import { startUploads } from './startUploads';
import { listUnfinishedUploads } from './uploads';

let client;
const countAttempts = () => countRequests(client, 'POST /files');

async function addDocumentAndFlush() {
  await addDocument(client);
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  client = await createTestWorkspace();
  jest.useFakeTimers();
  // The longest delay that the jitter allows.
  jest.spyOn(Math, 'random').mockReturnValue(1);
  startUploads(client);
});

afterEach(() => {
  client.abortController.abort();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a new file is uploaded at once', async () => {
  acceptUploads(client);

  await addDocumentAndFlush();

  expect(listUnfinishedUploads(client)).toEqual([]);
});

test('attempts follow after 1, 2 and 4 seconds', async () => {
  await addDocumentAndFlush();

  await jest.advanceTimersByTimeAsync(6999);
  expect(countAttempts()).toBe(3);
  await jest.advanceTimersByTimeAsync(1);
  expect(countAttempts()).toBe(4);
});

test('a restored connection ends the backoff', async () => {
  client.syncStore.setState({ connection: 'offline' });
  await addDocumentAndFlush();

  client.syncStore.setState({ connection: 'online' });
  await jest.advanceTimersByTimeAsync(0);

  expect(countAttempts()).toBe(2);
});

test('"Sync now" ends the backoff', async () => {
  await addDocumentAndFlush();

  requestSync(client);
  await jest.advanceTimersByTimeAsync(0);

  expect(countAttempts()).toBe(2);
});

test('nothing is sent once the session is refused', async () => {
  client.syncStore.setState({ accessError: 'unauthorized' });

  await addDocumentAndFlush();

  expect(countAttempts()).toBe(0);
});

test('closing the workspace stops the retries', async () => {
  await addDocumentAndFlush();

  client.abortController.abort();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(countAttempts()).toBe(1);
});

test('records are saved and confirmed while an upload hangs', async () => {
  client.http.handlers['POST /files'] = () => new Promise(() => {});
  await addDocumentAndFlush();

  await createCustomer(client);
  await confirmOutbox(client);

  expect(listOutboxItems(client)).toEqual([]);
});
