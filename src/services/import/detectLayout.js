import { listKnownHeaders } from './matchColumns';
import { parseFirstRows } from './parseRows';
import { createHeaderKey } from './vocabulary';

const DELIMITERS = [',', ';', '\t', '|'];
/** No known header is longer, so longer cells need no normalizing. */
const MAX_HEADER_LENGTH = 60;
/** How many rows from the top can be the header. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const countFilledCells = (cells) => cells.filter(Boolean).length;

function countKnownFields(cells, fieldNamesByKey) {
  const fieldNames = cells
    .filter((cell) => cell !== '' && cell.length <= MAX_HEADER_LENGTH)
    .map((cell) => fieldNamesByKey.get(createHeaderKey(cell)));
  return new Set(fieldNames.filter(Boolean)).size;
}

/** The header names the most fields. A narrow row that names at most one is a title. */
function findHeader(rows, fieldNamesByKey) {
  const maxCellCount = Math.max(...rows.map(countFilledCells));
  let header = { headerIndex: 0, fieldCount: -1 };
  rows.forEach((cells, headerIndex) => {
    const fieldCount = countKnownFields(cells, fieldNamesByKey);
    const isTitle = fieldCount <= 1 && countFilledCells(cells) <= maxCellCount / 2;
    if (!isTitle && fieldCount > header.fieldCount) header = { headerIndex, fieldCount };
  });
  return header;
}

function rateDelimiter(text, delimiter, fieldNamesByKey) {
  const rows = parseFirstRows(text, { delimiter, rowCount: HEADER_SEARCH_ROW_COUNT });
  const { headerIndex, fieldCount } = findHeader(rows, fieldNamesByKey);
  const columnCount = rows[headerIndex]?.length ?? 0;
  const alignedRows = rows.filter(({ length }) => length > 1 && length === columnCount);
  return { delimiter, headerIndex, fieldCount, columnCount, alignedRowCount: alignedRows.length };
}

/**
 * Finds the delimiter and the header together. Papa Parse's own guess goes by the first ten rows,
 * where title rows and decimal commas mislead it.
 * @param {string} text From `normalizeFileText`.
 * @param {string} entityType
 * @returns {{ delimiter: string, headerIndex: number }} `headerIndex` does not count empty rows.
 */
export function detectLayout(text, entityType) {
  const fieldNamesByKey = new Map();
  for (const { headerKey, fieldName } of listKnownHeaders(entityType)) {
    if (!fieldNamesByKey.has(headerKey)) fieldNamesByKey.set(headerKey, fieldName);
  }
  const ratings = DELIMITERS.map((delimiter) => rateDelimiter(text, delimiter, fieldNamesByKey));
  const [{ delimiter, headerIndex }] = ratings.sort(
    (a, b) =>
      b.fieldCount - a.fieldCount ||
      b.alignedRowCount - a.alignedRowCount ||
      b.columnCount - a.columnCount,
  );
  return { delimiter, headerIndex };
}
