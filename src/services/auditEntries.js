import { createAuditEntryReader, getAuthorId, iterateAuditPages } from '../storage/auditPages';
import { loadRecords } from '../sync/loadRecords';
import { listOutboxItems } from '../sync/outbox';
import { splitIntoBatches } from '../utils/batches';
import { hasConflicts } from '../utils/conflicts';
import { addStoredUnitValues, addUnsyncedUnitValues } from './audit/unitValues';
import { getRecord, getRecordOutboxItems } from './queryRecords';

export const AUDIT_PAGE_SIZE = 50;

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */

/**
 * A pulled entry, or an outbox item in the same shape, with `sequence: null` and `outboxItem` set.
 * `unitValues` holds an unchanged field that a changed one is measured in, such as a raise's `type`.
 *
 * @typedef {import('../storage/auditPages').AuditEntry & {
 *   outboxItem?: import('../stores/recordRow').OutboxItem,
 *   unitValues?: import('../entities/types').RecordValues,
 * }} TrailEntry
 */

/**
 * @typedef {object} AuditFilter
 * @property {string} [entityType]
 * @property {string} [userId] A user's or an app token's id.
 * @property {string} [from] Inclusive RFC 3339 UTC instant, compared with `at` and `receivedAt`.
 * @property {string} [to] Inclusive, like `from`.
 * @property {boolean} [isFlagged]
 * @property {boolean} [hasConflicts]
 * @property {(entry: TrailEntry) => boolean} [predicate]
 */

/**
 * @param {WorkspaceClient} client
 * @param {import('../stores/recordRow').OutboxItem} item
 * @returns {TrailEntry}
 */
export function convertOutboxItem(client, item) {
  return addUnsyncedUnitValues(client, {
    ...item.change,
    sequence: null,
    userId: item.userId,
    userName: item.userName,
    appTokenId: null,
    receivedAt: null,
    recordLabels: item.recordLabels,
    conflicts: {},
    flagged: false,
    outboxItem: item,
  });
}

function overlapsRange({ from, to }, start, end) {
  return (!from || end >= from) && (!to || start <= to);
}

function matchesEntry(filter, entry) {
  const isInRange = (instant) => instant !== null && overlapsRange(filter, instant, instant);
  return (
    (!filter.entityType || entry.entityType === filter.entityType) &&
    (!filter.userId || getAuthorId(entry) === filter.userId) &&
    (!filter.isFlagged || entry.flagged) &&
    (!filter.hasConflicts || hasConflicts(entry)) &&
    (isInRange(entry.at) || isInRange(entry.receivedAt)) &&
    (!filter.predicate || filter.predicate(entry))
  );
}

function matchesSummary(filter, summary) {
  return (
    (!filter.entityType || summary.entityTypes.includes(filter.entityType)) &&
    (!filter.userId || summary.userIds.includes(filter.userId)) &&
    (!filter.isFlagged || summary.hasFlagged) &&
    (!filter.hasConflicts || summary.hasConflicts) &&
    overlapsRange(filter, summary.from, summary.to)
  );
}

/**
 * Yields the unsynced changes that match `filter` in batches, newest first. Needs loaded records.
 *
 * @param {WorkspaceClient} client
 * @param {AuditFilter} filter
 * @returns {Generator<TrailEntry[]>}
 */
export function* iterateUnsyncedEntries(client, filter) {
  for (const items of splitIntoBatches(listOutboxItems(client).reverse(), AUDIT_PAGE_SIZE)) {
    const entries = items.map((item) => convertOutboxItem(client, item));
    yield entries.filter((entry) => matchesEntry(filter, entry));
  }
}

/**
 * Yields the stored entries up to `lastSequence` that match `filter` in batches, newest first.
 *
 * @param {WorkspaceClient} client
 * @param {AuditFilter} filter
 * @param {number} lastSequence
 * @returns {AsyncGenerator<TrailEntry[]>}
 */
export async function* iterateStoredEntries({ storage }, filter, lastSequence) {
  const readEntry = createAuditEntryReader(storage);
  const shouldReadPage = (summary) => matchesSummary(filter, summary);
  for await (const page of iterateAuditPages(storage, lastSequence, shouldReadPage)) {
    const entries = await addStoredUnitValues(readEntry, page);
    yield entries.filter((entry) => matchesEntry(filter, entry));
  }
}

/**
 * Lists the stored entries of a short range that match `filter`, newest first.
 *
 * @param {WorkspaceClient} client
 * @param {AuditFilter} filter
 * @param {number} firstSequence
 * @param {number} lastSequence
 * @returns {Promise<TrailEntry[]>}
 */
export async function listStoredEntries({ storage }, filter, firstSequence, lastSequence) {
  const readEntry = createAuditEntryReader(storage);
  const storedEntries = [];
  for (let sequence = lastSequence; sequence >= firstSequence; sequence -= 1) {
    const entry = await readEntry(sequence);
    if (entry) storedEntries.push(entry);
  }
  const entries = await addStoredUnitValues(readEntry, storedEntries);
  return entries.filter((entry) => matchesEntry(filter, entry));
}

/**
 * Yields the entries that match `filter` in batches, newest first: unsynced changes, then the
 * stored trail. A batch can be empty.
 *
 * @param {WorkspaceClient} client
 * @param {{ filter?: AuditFilter }} [options]
 * @returns {AsyncGenerator<TrailEntry[]>}
 */
export async function* iterateAuditEntries(client, { filter = {} } = {}) {
  await loadRecords(client);
  const { auditSequence } = client.syncStore.getState().checkpoint;
  yield* iterateUnsyncedEntries(client, filter);
  yield* iterateStoredEntries(client, filter, auditSequence);
}

/**
 * @param {WorkspaceClient} client
 * @param {{ filter?: AuditFilter, limit?: number }} [options]
 * @returns {Promise<TrailEntry[]>} Newest first; fewer than `limit` at the end of the trail.
 */
export async function listAuditEntries(client, { filter, limit = AUDIT_PAGE_SIZE } = {}) {
  const entries = [];
  for await (const batch of iterateAuditEntries(client, { filter })) {
    entries.push(...batch);
    if (entries.length >= limit) break;
  }
  return entries.slice(0, limit);
}

/**
 * Follows one record's `previousSequence` chain.
 *
 * @param {WorkspaceClient} client
 * @param {{ entityType: string, id: string }} record
 * @returns {Promise<{ entries: TrailEntry[], isComplete: boolean }>} Newest first. Incomplete while history is downloading.
 */
export async function listRecordHistory(client, { entityType, id }) {
  await loadRecords(client);
  const unsyncedEntries = getRecordOutboxItems(client, entityType, id)
    .map((item) => convertOutboxItem(client, item))
    .reverse();

  const readEntry = createAuditEntryReader(client.storage);
  const storedEntries = [];
  let sequence = getRecord(client, entityType, id)?.sequence;
  while (sequence) {
    const entry = await readEntry(sequence);
    if (!entry) break;
    storedEntries.push(entry);
    sequence = entry.previousSequence;
  }
  return {
    entries: [...unsyncedEntries, ...(await addStoredUnitValues(readEntry, storedEntries))],
    isComplete: !sequence,
  };
}

/** @typedef {{ sequence: number } | { changeId: string, entityType: string, entityId: string }} EntryKey */

/**
 * @param {TrailEntry} entry
 * @returns {EntryKey} The key of an unsynced change still finds it after it has synced.
 */
export function getEntryKey({ sequence, id, entityType, entityId }) {
  return sequence ? { sequence } : { changeId: id, entityType, entityId };
}

/**
 * @param {WorkspaceClient} client
 * @param {EntryKey} key
 * @returns {Promise<TrailEntry | undefined>}
 */
export async function getAuditEntry(client, { sequence, changeId, entityType, entityId }) {
  if (!sequence) {
    const { entries } = await listRecordHistory(client, { entityType, id: entityId });
    return entries.find((entry) => entry.id === changeId);
  }
  const [entry] = await listStoredEntries(client, {}, sequence, sequence);
  return entry;
}

/**
 * Counts the stored entries that a filter's `from` hides. A binary search suffices, because
 * `receivedAt` never decreases with `sequence` and `at` is never after `receivedAt`.
 *
 * @param {WorkspaceClient} client
 * @param {string} instant RFC 3339 UTC.
 * @returns {Promise<number>}
 */
export async function countEntriesBefore(client, instant) {
  const readEntry = createAuditEntryReader(client.storage);
  let low = 0;
  let high = client.syncStore.getState().checkpoint.auditSequence;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    const entry = await readEntry(middle);
    if (entry.receivedAt < instant) low = middle;
    else high = middle - 1;
  }
  return low;
}
