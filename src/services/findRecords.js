import { listRecords } from './queryRecords';
import { getRecordColor } from './recordColor';

/** The value of a reference filter that is off. Null selects the records without a reference. */
export const ANY_REFERENCE = 'any';

/**
 * Lists the records that match the filters of a list or a report.
 *
 * @param {import('./workspaceClient').WorkspaceClient} client
 * @param {string} entityType
 * @param {import('./queryRecords').ListOptions & { categoryId: string | null, colorId: string | null }} filters
 *   `colorId` is compared with the row color, which may be the category's.
 * @returns {import('../entities/types').EntityRecord[]} Sorted by name.
 */
export function findRecords(client, entityType, { query, status, categoryId, colorId }) {
  let records = listRecords(client, entityType, { query, status });
  if (categoryId !== ANY_REFERENCE) {
    records = records.filter((record) => record.categoryId === categoryId);
  }
  if (colorId !== ANY_REFERENCE) {
    records = records.filter((record) => (getRecordColor(client, record)?.id ?? null) === colorId);
  }
  return records;
}
