import { hasConflicts } from '../utils/conflicts';

const PAGE_SIZE = 50;
const SUMMARY_BATCH_SIZE = 40;

/** @typedef {import('./jsonStorage').JsonStorage} JsonStorage */
/** @typedef {import('../api/generated/types').components['schemas']['AuditEntry']} AuditEntry */

/**
 * Lets a filter skip a page without reading it.
 *
 * @typedef {object} AuditPageSummary
 * @property {string} from Earliest `at` or `receivedAt`.
 * @property {string} to Latest `at` or `receivedAt`.
 * @property {string[]} entityTypes
 * @property {string[]} userIds
 * @property {boolean} hasFlagged
 * @property {boolean} hasConflicts
 */

const getPageIndex = (sequence) => Math.floor((sequence - 1) / PAGE_SIZE);
const getIndexInPage = (sequence) => (sequence - 1) % PAGE_SIZE;
const getPageKey = (pageIndex) => `auditPage:${pageIndex}`;
const getSummaryKey = (pageIndex) => `auditSummary:${pageIndex}`;

/**
 * @param {AuditEntry} entry
 * @returns {string} The id of the app token or, without one, the user that made the change.
 */
export function getAuthorId(entry) {
  return entry.appTokenId ?? entry.userId;
}

function summarizePage(entries) {
  const instants = entries.flatMap((entry) => [entry.at, entry.receivedAt]).sort();
  return {
    from: instants[0],
    to: instants[instants.length - 1],
    entityTypes: [...new Set(entries.map((entry) => entry.entityType))],
    userIds: [...new Set(entries.map(getAuthorId))],
    hasFlagged: entries.some((entry) => entry.flagged),
    hasConflicts: entries.some(hasConflicts),
  };
}

async function readPage(storage, pageIndex) {
  const [entries] = await storage.read([getPageKey(pageIndex)]);
  return entries ?? [];
}

/**
 * Returns the storage entries that append `entries` to the stored trail.
 *
 * @param {JsonStorage} storage
 * @param {AuditEntry[]} entries Consecutive, in ascending sequence order.
 * @returns {Promise<[string, unknown][]>}
 */
export async function createAuditPageWrites(storage, entries) {
  const pages = new Map();
  for (const entry of entries) {
    const pageIndex = getPageIndex(entry.sequence);
    const indexInPage = getIndexInPage(entry.sequence);
    if (!pages.has(pageIndex)) {
      pages.set(pageIndex, indexInPage === 0 ? [] : await readPage(storage, pageIndex));
    }
    pages.get(pageIndex)[indexInPage] = entry;
  }
  return [...pages].flatMap(([pageIndex, page]) => [
    [getPageKey(pageIndex), page],
    [getSummaryKey(pageIndex), summarizePage(page)],
  ]);
}

/**
 * Returns a function that reads one entry by sequence. It caches the last page read.
 *
 * @param {JsonStorage} storage
 * @returns {(sequence: number) => Promise<AuditEntry | undefined>}
 */
export function createAuditEntryReader(storage) {
  let cachedPage = { pageIndex: null, entries: [] };
  return async (sequence) => {
    const pageIndex = getPageIndex(sequence);
    if (cachedPage.pageIndex !== pageIndex) {
      cachedPage = { pageIndex, entries: await readPage(storage, pageIndex) };
    }
    return cachedPage.entries[getIndexInPage(sequence)];
  };
}

/**
 * Yields the stored entries up to `lastSequence` a page at a time, newest first.
 *
 * @param {JsonStorage} storage
 * @param {number} lastSequence
 * @param {(summary: AuditPageSummary) => boolean} [shouldReadPage]
 * @returns {AsyncGenerator<AuditEntry[]>}
 */
export async function* iterateAuditPages(storage, lastSequence, shouldReadPage = () => true) {
  for (let start = getPageIndex(lastSequence); start >= 0; start -= SUMMARY_BATCH_SIZE) {
    const length = Math.min(SUMMARY_BATCH_SIZE, start + 1);
    const pageIndexes = Array.from({ length }, (_, offset) => start - offset);
    const summaries = await storage.read(pageIndexes.map(getSummaryKey));
    for (const [offset, summary] of summaries.entries()) {
      if (!summary || !shouldReadPage(summary)) continue;
      const entries = await readPage(storage, pageIndexes[offset]);
      yield entries.filter((entry) => entry.sequence <= lastSequence).reverse();
    }
  }
}
