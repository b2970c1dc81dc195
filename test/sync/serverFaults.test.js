import getPort from 'get-port';
import { Client } from 'pg';

import { createAccount } from '../../dev/backend/accounts';
import { callApi } from '../../dev/backend/api';
import { pullWorkspace } from '../../dev/backend/changes';
import { startServer } from '../../dev/backend/server';
import { startTemporaryBackend } from '../../dev/backend/startTemporaryBackend';
import { waitUntil } from '../../dev/backend/waitUntil';
import { listAuditEntries } from '../../src/services/auditEntries';
import { listRecords } from '../../src/services/queryRecords';
import { closeWorkspace } from '../../src/services/workspaceClient';
import { openLiveConnection } from '../../src/sync/liveConnection';
import { runSyncCycle } from '../../src/sync/syncCycle';
import { createCustomer } from '../createTestWorkspace';
import { openDevice, syncDevices } from '../support/openDevice';

let backend;
let account;

beforeAll(async () => {
  backend = await startTemporaryBackend();
});
beforeEach(async () => {
  account = await createAccount(backend);
});
afterAll(() => backend.stop());

function listCustomerEntries(client) {
  return listAuditEntries(client, { filter: { entityType: 'customer' }, limit: Infinity });
}

async function createAndSyncCustomers(client, codePrefix, count) {
  for (let index = 0; index < count; index++) {
    await createCustomer(client, { code: `${codePrefix}-${index}` });
    await runSyncCycle(client);
  }
}

describe('a server killed in mid-push', () => {
  let device;

  // The lock stops the push after it has written its records and before its audit entries.
  beforeEach(async () => {
    device = await openDevice(account);
    for (const code of ['C1', 'C2', 'C3']) await createCustomer(device, { code });
    const database = new Client(backend.databaseUrl);
    await database.connect();
    await database.query('begin; lock table audit_entries in share mode');

    const cycle = runSyncCycle(device).catch(() => {});
    const waitingLocks = `select from pg_locks where relation = 'audit_entries'::regclass and not granted`;
    await waitUntil(async () => (await database.query(waitingLocks)).rowCount > 0, {
      description: 'the push to wait for the lock',
    });
    await backend.server.kill();
    await cycle;
    await database.end();
    await backend.server.start();
  });

  test('keeps no part of the push', async () => {
    const { records } = await pullWorkspace(account);

    expect(records.map((record) => record.entityType)).toEqual(['settings']);
  });

  test('gets each change once from the next cycle', async () => {
    await runSyncCycle(device);

    expect((await listCustomerEntries(device)).map((entry) => entry.sequence)).toEqual([6, 5, 4]);
  });
});

describe('two server processes on one database', () => {
  let secondServer;
  let devices;

  beforeAll(async () => {
    const BIND_ADDRESS = `127.0.0.1:${await getPort({ host: '127.0.0.1' })}`;
    secondServer = await startServer({ ...backend.server.environment, BIND_ADDRESS });
  });
  beforeEach(async () => {
    devices = [
      await openDevice(account),
      await openDevice({ ...account, serverUrl: secondServer.url }),
    ];
  });
  afterEach(() => Promise.all(devices.map(closeWorkspace)));
  afterAll(() => secondServer.kill());

  test("a push to one notifies the other's devices", async () => {
    const listeners = { onSequence: jest.fn(), onConnectionChange: jest.fn() };
    const connection = openLiveConnection(devices[1], listeners);
    await waitUntil(connection.isConnected, { description: 'the live connection' });

    await createAndSyncCustomers(devices[0], 'A', 1);

    await waitUntil(() => listeners.onSequence.mock.calls.flat().some((sequence) => sequence > 3), {
      description: 'a change notification',
    }).finally(connection.close);
    expect(listeners.onSequence).toHaveBeenLastCalledWith(4);
  });

  test('simultaneous pushes to both form one valid trail', async () => {
    await Promise.all(devices.map((device, index) => createAndSyncCustomers(device, index, 20)));

    const verification = await callApi(account, 'GET', '/audit/verify');

    expect(verification).toMatchObject({ valid: true, entryCount: 43 });
  });
});

test('a puller misses nothing while eight devices push', async () => {
  const puller = await openDevice(account);
  const pushers = await Promise.all(Array.from({ length: 8 }, () => openDevice(account)));

  let isPushing = true;
  const pushes = Promise.all(
    pushers.map((pusher, index) => createAndSyncCustomers(pusher, index, 15)),
  ).finally(() => {
    isPushing = false;
  });
  while (isPushing) await runSyncCycle(puller);
  await pushes;
  await syncDevices(puller);

  expect(listRecords(puller, 'customer')).toHaveLength(120);
  expect(await listCustomerEntries(puller)).toHaveLength(120);
});
