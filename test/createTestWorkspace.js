import { randomUUID } from 'node:crypto';

import { saveRecord } from '../src/services/saveRecord';
import {
  closeWorkspace,
  createWorkspaceClient,
  openWorkspace,
} from '../src/services/workspaceClient';
import { loadRecords } from '../src/sync/loadRecords';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { createFakeHttp } from './fakes/createFakeHttp';
import { receiveRecords } from './serverResponses';

const INITIAL_SETTINGS = {
  mode: 'centralized',
  addressFormat: 'streetFirst',
  imageQuality: 'medium',
  historyMonths: 12,
  paperSize: 'A4',
  currencyCode: 'GBP',
};

function createTestSession({ role = 'admin' } = {}) {
  return {
    serverUrl: 'http://127.0.0.1:8080',
    token: 'session-token',
    user: { id: randomUUID(), email: 'dana@harborpine.example' },
    workspace: { id: randomUUID(), name: 'Harbor & Pine', role, displayName: 'Dana Whitfield' },
  };
}

/** Opens a client whose requests go to `client.http`, a fake that is offline by default. */
export async function openTestClient({ adapters, session }) {
  const client = createWorkspaceClient({ adapters, session });
  client.http = createFakeHttp();
  client.api.defaults.adapter = client.http.adapter;
  adapters.files.fetchContent = (url, { headers }) =>
    client.http.adapter({ method: 'get', url: new URL(url).pathname, headers });
  await openWorkspace(client);
  return client;
}

/** Returns the client of a new workspace after its first sync: empty lists and the settings. */
export async function createTestWorkspace({
  role,
  settings,
  adapters = createFakeAdapters(),
} = {}) {
  const session = createTestSession({ role });
  const client = await openTestClient({ adapters, session });
  await receiveRecords(client, [
    { entityType: 'settings', id: session.workspace.id, ...INITIAL_SETTINGS, ...settings },
  ]);
  return client;
}

/** Simulates an app restart: returns a new client on the same storage. */
export async function restartWorkspace(client) {
  await closeWorkspace(client);
  const restartedClient = await openTestClient(client);
  await loadRecords(restartedClient);
  return restartedClient;
}

export function createRecord(client, entityType, values) {
  return saveRecord(client, { entityType, values });
}

export function createCustomer(client, values) {
  return createRecord(client, 'customer', { code: 'C001', name: 'Northwind Bakery', ...values });
}

export function updateRecord(client, { entityType, id }, values) {
  return saveRecord(client, { entityType, id, values });
}
