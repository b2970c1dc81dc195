import { addMember, createAccount } from '../../dev/backend/accounts';
import { pullWorkspace } from '../../dev/backend/changes';
import { dropDatabase, runWithCluster } from '../../dev/backend/database';
import { startTemporaryBackend } from '../../dev/backend/startTemporaryBackend';
import { listRecords } from '../../src/services/queryRecords';
import { listOutboxItems } from '../../src/sync/outbox';
import { createCustomer, updateRecord } from '../createTestWorkspace';
import { openDevice, syncDevices } from '../support/openDevice';

let backend;
let account;
let dana;
let marcus;

const getDatabaseName = () => new URL(backend.databaseUrl).pathname.slice(1);

async function backUpDatabase() {
  const name = getDatabaseName();
  await backend.server.stop();
  await runWithCluster((cluster) => cluster.query(`create database ${name}_copy template ${name}`));
  await backend.server.start();
}

async function restoreDatabase() {
  const name = getDatabaseName();
  await backend.server.stop();
  await dropDatabase(backend.databaseUrl);
  await runWithCluster((cluster) => cluster.query(`alter database ${name}_copy rename to ${name}`));
  await backend.server.start();
}

const listNames = (client) => listRecords(client, 'customer').map((customer) => customer.name);

function listNotices(client, type) {
  return client.syncStore.getState().notices.filter((notice) => notice.type === type);
}

// The backup has Acorn. Dana's Birch and Marcus's Cedar are lost; her edit of Birch is unsynced.
beforeEach(async () => {
  backend = await startTemporaryBackend();
  account = await createAccount(backend);
  dana = await openDevice(account);
  marcus = await openDevice(await addMember(backend, account));
  await createCustomer(dana, { code: 'C1', name: 'Acorn' });
  await syncDevices(dana);
  await backUpDatabase();

  const birch = await createCustomer(dana, { code: 'C2', name: 'Birch', city: 'Leeds' });
  await createCustomer(marcus, { code: 'C3', name: 'Cedar' });
  await syncDevices(marcus, dana);
  await updateRecord(dana, birch, { city: 'York' });
  await restoreDatabase();
});
afterEach(() => backend.stop());

test("a device sends its user's lost and unsynced changes again", async () => {
  await syncDevices(dana);

  const { records } = await pullWorkspace(account);
  expect(records.find((record) => record.name === 'Birch')).toMatchObject({ city: 'York' });
  expect(listOutboxItems(dana)).toEqual([]);
});

test('the user is told how many changes were sent again', async () => {
  await syncDevices(dana);

  expect(listNotices(dana, 'historyChanged')).toMatchObject([{ requeuedCount: 1 }]);
});

test("another user's lost change is listed and not sent", async () => {
  await syncDevices(dana);

  expect(listNames(dana)).toEqual(['Acorn', 'Birch']);
  expect(listNotices(dana, 'missingChange')).toMatchObject([
    { entry: { userName: 'Marcus Bell' } },
  ]);
});

test('a lost change leaves the list when its author sends it again', async () => {
  await syncDevices(dana, marcus, dana);

  expect(listNames(dana)).toEqual(['Acorn', 'Birch', 'Cedar']);
  expect(listNotices(dana, 'missingChange')).toEqual([]);
});

test('a recovery that crashes after each storage write in turn loses nothing', async () => {
  const { adapters } = dana;
  let device = null;

  for (let writeCount = 0; !device; writeCount++) {
    adapters.storage.failWrites({ after: writeCount });
    device = await openDevice(account, adapters).catch(() => null);
  }

  expect(listRecords(device, 'customer')).toMatchObject([
    { name: 'Acorn' },
    { name: 'Birch', city: 'York' },
  ]);
  expect(listOutboxItems(device)).toEqual([]);
});
