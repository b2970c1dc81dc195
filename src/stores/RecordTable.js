import { normalizeCode } from '../utils/text';
import { EMPTY_ROW } from './recordRow';

/** @typedef {import('./recordRow').RecordRow} RecordRow */

function compareRows(a, b) {
  if (a.sortKey !== b.sortKey) return a.sortKey < b.sortKey ? -1 : 1;
  // Equal names are ordered by id, so that every device lists them alike.
  return (a.record?.id ?? '') < (b.record?.id ?? '') ? -1 : 1;
}

/**
 * Returns the normalized code that `record` occupies, or `null`.
 *
 * @param {import('./recordRow').EntityRecord | undefined} record
 * @returns {string | null}
 */
export function getOccupiedCode(record) {
  return typeof record?.code === 'string' && !record.deleted ? normalizeCode(record.code) : null;
}

/** The rows of one entity type. Mutable, so that a write does not copy the table. */
export class RecordTable {
  rowsById = new Map();
  rows = [];
  isSorted = true;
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
    if (existingRow?.sortKey !== row.sortKey) this.isSorted = false;
    if (existingRow) {
      Object.assign(existingRow, row);
    } else {
      this.rowsById.set(id, row);
      this.rows.push(row);
    }
  }

  /** @returns {readonly RecordRow[]} */
  getSortedRows() {
    if (!this.isSorted) this.rows.sort(compareRows);
    this.isSorted = true;
    return this.rows;
  }

  /**
   * @param {string} normalizedCode
   * @returns {number}
   */
  countCodeHolders(normalizedCode) {
    return this.holderCountsByCode.get(normalizedCode) ?? 0;
  }

  adjustHolderCount(record, difference) {
    const code = getOccupiedCode(record);
    if (code !== null) this.holderCountsByCode.set(code, this.countCodeHolders(code) + difference);
  }
}
