import { createCustomer, createTestWorkspace, updateRecord } from '../../test/createTestWorkspace';
import { createErrorResponse, createTimeoutError } from '../../test/fakes/createFakeHttp';
import { createPullPage, receivePage, receiveRecords } from '../../test/serverResponses';
import { getRecord, listRecords } from '../services/queryRecords';
import { listOutboxItems } from './outbox';
import { runSyncCycle } from './syncCycle';

const PUSH = 'POST /sync/push';
const PULL = 'GET /sync/pull';
const CUSTOMER = { entityType: 'customer', code: 'C900', name: 'Acorn', city: 'Leeds' };

let workspace;
let handlers;
beforeEach(async () => {
  workspace = await createTestWorkspace();
  handlers = workspace.http.handlers;
  handlers[PUSH] = acceptChanges;
  handlers[PULL] = () => ({ data: createPullPage(workspace) });
});

function acceptChanges({ body }) {
  return { data: { results: body.changes.map(({ id }) => ({ id, status: 'accepted' })) } };
}

function listBatchSizes() {
  const pushes = workspace.http.requests.filter((request) => request.route === PUSH);
  return pushes.map((request) => request.body.changes.length);
}

async function createCustomers(count) {
  for (let index = 0; index < count; index++) {
    await createCustomer(workspace, { code: `C${index}` });
  }
}

describe('push', () => {
  test('each cycle pushes an accepted change once until its audit entry arrives', async () => {
    await createCustomer(workspace);

    await runSyncCycle(workspace);
    await runSyncCycle(workspace);

    expect(listBatchSizes()).toEqual([1, 1]);
  });

  test('a failed change is not pushed again', async () => {
    await createCustomer(workspace);
    handlers[PUSH] = () => ({
      data: { results: [{ status: 'rejected', error: { code: 'code_in_use' } }] },
    });

    await runSyncCycle(workspace);
    await runSyncCycle(workspace);

    expect(listBatchSizes()).toEqual([1]);
  });

  test('a 413 halves the batch', async () => {
    await createCustomers(4);
    handlers[PUSH] = (request) =>
      request.body.changes.length > 2
        ? createErrorResponse(413, 'payload_too_large')
        : acceptChanges(request);

    await runSyncCycle(workspace);

    expect(listBatchSizes()).toEqual([4, 2, 2]);
  });

  test('a timeout halves the batch of the next cycle', async () => {
    await createCustomers(4);
    handlers[PUSH] = jest.fn(acceptChanges).mockRejectedValueOnce(createTimeoutError());
    await expect(runSyncCycle(workspace)).rejects.toMatchObject({ code: 'timeout' });

    await runSyncCycle(workspace);

    expect(listBatchSizes()).toEqual([4, 2, 2]);
  });
});

describe('pull', () => {
  test('a cycle pulls even when its push failed', async () => {
    await createCustomer(workspace);
    handlers[PUSH] = () => createErrorResponse(503, 'service_unavailable');
    handlers[PULL] = () => ({ data: createPullPage(workspace, { records: [CUSTOMER] }) });

    await expect(runSyncCycle(workspace)).rejects.toMatchObject({ status: 503 });

    expect(listRecords(workspace, 'customer')).toHaveLength(2);
  });

  test('a cycle follows the cursor until hasMore is false', async () => {
    handlers[PULL] = jest
      .fn(handlers[PULL])
      .mockReturnValueOnce({ data: createPullPage(workspace, { cursor: 'next', hasMore: true }) });

    await runSyncCycle(workspace);

    expect(handlers[PULL]).toHaveBeenCalledTimes(2);
    expect(workspace.http.requests.at(-1).params).toEqual({ since: 'next' });
  });

  test('a page that could not be stored does not move the cursor', async () => {
    await receivePage(workspace, { cursor: 'first' });
    workspace.adapters.storage.failWrites();

    await expect(receivePage(workspace, { cursor: 'second' })).rejects.toThrow('write failed');

    expect(workspace.syncStore.getState().checkpoint.cursor).toBe('first');
  });

  test('an outbox change stays applied over a pulled record', async () => {
    const [customer] = await receiveRecords(workspace, [CUSTOMER]);
    await updateRecord(workspace, customer, { phone: '0113 496 0000' });

    await receiveRecords(workspace, [{ ...customer, city: 'York' }]);

    expect(listRecords(workspace, 'customer')).toMatchObject([
      { city: 'York', phone: '0113 496 0000' },
    ]);
  });

  test('a record of an unknown type is stored as it came', async () => {
    const [vehicle] = await receiveRecords(workspace, [{ entityType: 'vehicle', plate: 'AB12' }]);

    expect(getRecord(workspace, 'vehicle', vehicle.id)).toEqual(vehicle);
  });

  test('a page with a malformed record is refused', async () => {
    const pull = receiveRecords(workspace, [{ ...CUSTOMER, id: 7 }]);

    await expect(pull).rejects.toMatchObject({ code: 'invalid_response' });
  });
});

describe('status', () => {
  test.each([
    ['no connection', undefined, { connection: 'offline' }],
    ['a 503', () => createErrorResponse(503, 'service_unavailable'), { connection: 'retrying' }],
    ['a 401', () => createErrorResponse(401, 'unauthorized'), { accessError: 'unauthorized' }],
  ])('%s is reported and keeps the outbox', async (_, handler, expectedState) => {
    await createCustomer(workspace);
    Object.assign(handlers, { [PUSH]: handler, [PULL]: handler });

    await expect(runSyncCycle(workspace)).rejects.toThrow();

    expect(workspace.syncStore.getState()).toMatchObject(expectedState);
    expect(listOutboxItems(workspace)).toMatchObject([{ status: 'pending' }]);
  });
});
