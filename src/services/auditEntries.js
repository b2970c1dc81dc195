import { createAuditEntryReader, getAuthorId, iterateAuditPages } from '../storage/auditPages';
import { loadRecords } from '../sync/loadRecords';
import { listOutboxItems } from '../sync/outbox';
import { splitIntoBatches } from '../utils/batches';
import { getRecord, getRecordOutboxItems } from './queryRecords';

export const AUDIT_PAGE_SIZE = 50;

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */

/**
 * A pulled entry, or an outbox item in the same shape, with `sequence: null` and `outboxItem` set.
 *
 * @typedef {import('../storage/auditPages').AuditEntry & { outboxItem?: import('../stores/recordRow').OutboxItem }} TrailEntry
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

function convertOutboxItem(item) {
  return {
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
  };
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
    (!filter.hasConflicts || Object.keys(entry.conflicts).length > 0) &&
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
 * Yields the entries that match `filter` in batches, newest first: unsynced changes, then the
 * stored trail. A batch can be empty.
 *
 * @param {WorkspaceClient} client
 * @param {{ filter?: AuditFilter, after?: TrailEntry }} [options] `after` continues past that entry.
 * @returns {AsyncGenerator<TrailEntry[]>}
 */
export async function* iterateAuditEntries(client, { filter = {}, after } = {}) {
  await loadRecords(client);
  const { auditSequence } = client.syncStore.getState().checkpoint;
  const isMatch = (entry) => matchesEntry(filter, entry);

  if (!after?.sequence) {
    const endOrder = after?.outboxItem.order ?? Infinity;
    const items = listOutboxItems(client).filter((item) => item.order < endOrder);
    for (const batch of splitIntoBatches(items.reverse(), AUDIT_PAGE_SIZE)) {
      yield batch.map(convertOutboxItem).filter(isMatch);
    }
  }

  const lastSequence = after?.sequence ? after.sequence - 1 : auditSequence;
  const shouldReadPage = (summary) => matchesSummary(filter, summary);
  for await (const entries of iterateAuditPages(client.storage, lastSequence, shouldReadPage)) {
    yield entries.filter(isMatch);
  }
}

/**
 * @param {WorkspaceClient} client
 * @param {{ filter?: AuditFilter, after?: TrailEntry, limit?: number }} [options]
 * @returns {Promise<TrailEntry[]>} Newest first; fewer than `limit` at the end of the trail.
 */
export async function listAuditEntries(client, { filter, after, limit = AUDIT_PAGE_SIZE } = {}) {
  const entries = [];
  for await (const batch of iterateAuditEntries(client, { filter, after })) {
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
  const entries = getRecordOutboxItems(client, entityType, id).map(convertOutboxItem).reverse();
  const readEntry = createAuditEntryReader(client.storage);
  let sequence = getRecord(client, entityType, id)?.sequence;
  while (sequence) {
    const entry = await readEntry(sequence);
    if (!entry) return { entries, isComplete: false };
    entries.push(entry);
    sequence = entry.previousSequence;
  }
  return { entries, isComplete: true };
}

/**
 * Finds an entry by `sequence`, or by `changeId` when it was not synced at the time of listing.
 *
 * @param {WorkspaceClient} client
 * @param {{ sequence?: number | null, changeId?: string }} key
 * @returns {Promise<TrailEntry | undefined>}
 */
export async function getAuditEntry(client, { sequence, changeId }) {
  if (sequence) return createAuditEntryReader(client.storage)(sequence);
  const filter = { predicate: (entry) => entry.id === changeId };
  const [entry] = await listAuditEntries(client, { filter, limit: 1 });
  return entry;
}
