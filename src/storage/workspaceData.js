import { splitIntoBatches } from '../utils/batches';
import { createAuditPageWrites } from './auditPages';

const SUMMARY_KEY = 'summary';
const CHECKPOINT_KEY = 'checkpoint';
const RECORD_PREFIX = 'record:';
const OUTBOX_PREFIX = 'outbox:';
const NOTICE_PREFIX = 'notice:';

/** Small enough that parsing one batch does not delay a touch. */
const LOAD_BATCH_SIZE = 300;

/** Storage cannot set and remove in one call, so a removed outbox item is first set to this. */
const TOMBSTONE = null;

/** @typedef {import('./jsonStorage').JsonStorage} JsonStorage */

const getRecordKey = (record) => `${RECORD_PREFIX}${record.entityType}:${record.id}`;
const getOutboxKey = (item) => `${OUTBOX_PREFIX}${item.order}`;
const getNoticeKey = (notice) => `${NOTICE_PREFIX}${notice.id}`;

/**
 * Reads what Home needs, at a cost that does not depend on the workspace's size.
 *
 * @param {JsonStorage} storage
 * @returns {Promise<{ summary: object | null, checkpoint: object | null }>}
 */
export async function readStartupData(storage) {
  const [summary, checkpoint] = await storage.read([SUMMARY_KEY, CHECKPOINT_KEY]);
  return { summary, checkpoint };
}

/**
 * Passes every confirmed record to `onRecord`, and returns the outbox in order and the notices.
 *
 * @param {JsonStorage} storage
 * @param {(record: object) => void} onRecord
 * @returns {Promise<{ outboxItems: object[], notices: object[] }>}
 */
export async function readWorkspaceData(storage, onRecord) {
  const keys = await storage.listKeys();
  const filterKeys = (prefix) => keys.filter((key) => key.startsWith(prefix));

  // All reads are queued at once, so each batch is read while the previous one is parsed.
  const batches = splitIntoBatches(filterKeys(RECORD_PREFIX), LOAD_BATCH_SIZE);
  await Promise.all(batches.map(async (batch) => (await storage.read(batch)).forEach(onRecord)));

  const outboxKeys = filterKeys(OUTBOX_PREFIX);
  const outboxValues = await storage.read(outboxKeys);
  await removeTombstones(
    storage,
    outboxKeys.filter((_, index) => outboxValues[index] === TOMBSTONE),
  );

  return {
    outboxItems: outboxValues
      .filter((item) => item !== TOMBSTONE)
      .sort((a, b) => a.order - b.order),
    notices: await storage.read(filterKeys(NOTICE_PREFIX)),
  };
}

function removeTombstones(storage, keys) {
  // A remaining tombstone is harmless, and the next load removes it.
  return storage.remove(keys).catch(() => {});
}

/**
 * Writes a save or a pulled page in one atomic call.
 *
 * @param {JsonStorage} storage
 * @param {{ records: object[], outboxItems: object[], removedOutboxItems: object[], auditEntries: object[], summary: object, checkpoint?: object }} update
 * @returns {Promise<void>}
 */
export async function writeWorkspaceData(storage, update) {
  const removedKeys = update.removedOutboxItems.map(getOutboxKey);
  await storage.write([
    ...update.records.map((record) => [getRecordKey(record), record]),
    ...update.outboxItems.map((item) => [getOutboxKey(item), item]),
    ...removedKeys.map((key) => [key, TOMBSTONE]),
    ...(await createAuditPageWrites(storage, update.auditEntries)),
    [SUMMARY_KEY, update.summary],
    ...(update.checkpoint ? [[CHECKPOINT_KEY, update.checkpoint]] : []),
  ]);
  await removeTombstones(storage, removedKeys);
}

/**
 * @param {JsonStorage} storage
 * @param {{ id: string }[]} notices
 * @returns {Promise<void>}
 */
export function writeNotices(storage, notices) {
  return storage.write(notices.map((notice) => [getNoticeKey(notice), notice]));
}

/**
 * @param {JsonStorage} storage
 * @param {{ id: string }[]} notices
 * @returns {Promise<void>}
 */
export function removeNotices(storage, notices) {
  return storage.remove(notices.map(getNoticeKey));
}
