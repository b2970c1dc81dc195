/**
 * @param {string | undefined} cell
 * @returns {boolean} Whether `cell` is how a database export writes a missing value.
 */
export function isNullCell(cell) {
  return cell === 'NULL' || cell === 'null' || cell === '\\N';
}

/**
 * @param {import('./types').Row} row
 * @param {Pick<import('./types').Column, 'indexes'>} column
 * @param {import('./types').Answers} answers
 * @returns {string | undefined} Undefined when the row ends before the column.
 */
export function getCellText({ cells }, { indexes }, { nullCells }) {
  const readCell = (index) =>
    nullCells === 'empty' && isNullCell(cells[index]) ? '' : cells[index];
  if (indexes.length === 1) return readCell(indexes[0]);
  if (indexes.every((index) => index >= cells.length)) return undefined;
  return indexes.map(readCell).filter(Boolean).join(' ');
}
