// Scripted server responses for a test workspace. Merging is tested on the real server.
import { randomUUID } from 'node:crypto';

import { getEntityDefinition } from '../src/entities';
import { getRecord } from '../src/services/queryRecords';
import { createBlankValues } from '../src/stores/recordRow';
import { applyChangeResults } from '../src/sync/changeResults';
import { isPending, listOutboxItems } from '../src/sync/outbox';
import { pullChanges } from '../src/sync/pull';

const getCheckpoint = (client) => client.syncStore.getState().checkpoint;
const getInstant = (client) => new Date(client.adapters.clock.now()).toISOString();

function completeRecord(client, values) {
  return {
    id: randomUUID(),
    workspaceId: client.session.workspace.id,
    createdAt: getInstant(client),
    updatedAt: getInstant(client),
    updatedBy: client.session.user.id,
    sourceApp: 'registra',
    sequence: getCheckpoint(client).auditSequence + 1,
    active: true,
    deleted: false,
    ...(getEntityDefinition(values.entityType) && createBlankValues(values.entityType)),
    ...values,
  };
}

function completeAuditEntry(client, values, index) {
  return {
    id: randomUUID(),
    entityType: 'customer',
    entityId: randomUUID(),
    action: 'update',
    oldValues: {},
    newValues: {},
    at: getInstant(client),
    receivedAt: values.at ?? getInstant(client),
    sourceApp: 'registra',
    sequence: getCheckpoint(client).auditSequence + index + 1,
    previousSequence: null,
    userId: client.session.user.id,
    userName: client.session.workspace.displayName,
    appTokenId: null,
    recordLabels: {},
    conflicts: {},
    flagged: false,
    hash: '0'.repeat(64),
    ...values,
  };
}

/** Builds a pull response, completing partial `records` and `auditEntries` with defaults. */
export function createPullPage(client, { records = [], auditEntries = [], ...overrides } = {}) {
  return {
    records: records.map((values) => completeRecord(client, values)),
    auditEntries: auditEntries.map((values, index) => completeAuditEntry(client, values, index)),
    cursor: randomUUID(),
    hasMore: false,
    hasMoreRecords: false,
    latestSequence: getCheckpoint(client).auditSequence + auditEntries.length,
    serverTime: getInstant(client),
    workspace: getCheckpoint(client).membership,
    ...overrides,
  };
}

/** Makes the client pull one page, and returns that page. */
export async function receivePage(client, values) {
  const page = createPullPage(client, values);
  client.http.handlers['GET /sync/pull'] = () => {
    delete client.http.handlers['GET /sync/pull'];
    return { data: page };
  };
  await pullChanges(client);
  return page;
}

export async function receiveRecords(client, records) {
  return (await receivePage(client, { records })).records;
}

export async function receiveAuditEntries(client, auditEntries) {
  return (await receivePage(client, { auditEntries })).auditEntries;
}

/** Pulls every pending change as accepted without conflicts, and returns its audit entries. */
export async function confirmOutbox(client) {
  const recordsById = new Map();
  const auditEntries = listOutboxItems(client)
    .filter(isPending)
    .map(({ change, recordLabels }, index) => {
      const sequence = getCheckpoint(client).auditSequence + index + 1;
      const record =
        recordsById.get(change.entityId) ?? getRecord(client, change.entityType, change.entityId);
      recordsById.set(change.entityId, { ...record, sequence });
      return { ...change, recordLabels, previousSequence: record.sequence ?? null };
    });
  const page = await receivePage(client, { records: [...recordsById.values()], auditEntries });
  return page.auditEntries;
}

/** Marks the newest outbox change as rejected with `error`, and returns that change. */
export async function rejectLastChange(client, error = { code: 'code_in_use', field: 'code' }) {
  const { change } = listOutboxItems(client).at(-1);
  await applyChangeResults(client, [{ change, error }]);
  return change;
}
