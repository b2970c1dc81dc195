import { foldText } from '../../utils/text';

const TOTAL_LABEL_PATTERN = /^(grand |sub|eind)?(totals?|totaal|totalen|totais|sum)( geral)?:?$/;
const LETTER_PATTERN = /\p{L}/u;

function hasExtraCells(cells, headers) {
  if (cells.length <= headers.length) return false;
  return cells.slice(headers.findLastIndex(Boolean) + 1).some(Boolean);
}

function isTotalRow(cells) {
  const [label, ...totals] = cells.filter(Boolean);
  return (
    TOTAL_LABEL_PATTERN.test(foldText(label)) &&
    totals.length > 0 &&
    !totals.some((total) => LETTER_PATTERN.test(total))
  );
}

/**
 * Checks that `row` is a record whose cells line up with the columns.
 * @param {import('./types').Row} row
 * @param {import('./types').Table} table
 * @returns {import('./types').Problem | null}
 */
export function findShapeProblem(row, { rows, headerIndex }) {
  const { cells } = row;
  const headers = rows[headerIndex]?.cells;
  if (headers && hasExtraCells(cells, headers)) return { code: 'extra_cells' };
  if (headers?.every((header, index) => header === cells[index]))
    return { code: 'repeated_header' };
  if (row === rows[rows.length - 1] && isTotalRow(cells)) return { code: 'total_row' };
  return null;
}
