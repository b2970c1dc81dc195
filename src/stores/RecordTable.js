import { mergeSortedItems } from '../utils/sorting';
import { normalizeCode } from '../utils/text';
import { EMPTY_ROW } from './recordRow';

/** @typedef {import('./recordRow').RecordRow} RecordRow */

/** Sorting this many rows at once does not delay a touch. */
const MAX_UNSORTED_ROW_COUNT = 5000;

function compareRows(a, b) {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  // Equal names are ordered by id, so that every device lists them alike.
  return (a.record?.id ?? '') < (b.record?.id ?? '') ? -1 : 1;
}

/**
 * Returns the normalized code that `record` occupies, or `null`.
 *
 * @param {import('../entities/types').EntityRecord | undefined} record
 * @returns {string | null}
 */
export function getOccupiedCode(record) {
  return typeof record?.code === 'string' && !record.deleted ? normalizeCode(record.code) : null;
}

/** The rows of one entity type. Mutable, so that a write does not copy the table. */
export class RecordTable {
  rowsById = new Map();
  sortedRows = [];
  /** The rows that were added or renamed since the last sort. */
  unsortedRows = new Set();
  // A count, not an id: an unsynced record can share its code with a confirmed one.
  holderCountsByCode = new Map();

  /**
   * @param {string} id
   * @returns {RecordRow}
   */
  getRow(id) {
    return this.rowsById.get(id) ?? EMPTY_ROW;
  }

  /**
   * @param {string} id
   * @param {RecordRow} row
   */
  setRow(id, row) {
    const existingRow = this.rowsById.get(id);
    this.adjustHolderCount(existingRow?.record, -1);
    this.adjustHolderCount(row.record, 1);
    if (existingRow?.sortKey !== row.sortKey) this.unsortedRows.add(existingRow ?? row);
    if (existingRow) Object.assign(existingRow, row);
    else this.rowsById.set(id, row);
    if (this.unsortedRows.size >= MAX_UNSORTED_ROW_COUNT) this.sortRows();
  }

  /** @returns {readonly RecordRow[]} */
  getSortedRows() {
    if (this.unsortedRows.size > 0) this.sortRows();
    return this.sortedRows;
  }

  /**
   * @param {string} normalizedCode
   * @returns {number}
   */
  countCodeHolders(normalizedCode) {
    return this.holderCountsByCode.get(normalizedCode) ?? 0;
  }

  sortRows() {
    const { sortedRows, unsortedRows } = this;
    this.sortedRows = mergeSortedItems(
      sortedRows.filter((row) => !unsortedRows.has(row)),
      [...unsortedRows].sort(compareRows),
      compareRows,
    );
    unsortedRows.clear();
  }

  adjustHolderCount(record, difference) {
    const code = getOccupiedCode(record);
    if (code !== null) this.holderCountsByCode.set(code, this.countCodeHolders(code) + difference);
  }
}
