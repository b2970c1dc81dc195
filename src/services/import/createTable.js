import { forEachInSlices } from '../../utils/timeSlices';
import { getCellText } from './cellText';
import { HEADER_SEARCH_ROW_COUNT } from './detectLayout';
import { COLUMN_GROUPS_BY_TYPE } from './headerAliases';
import { ImportFileError } from './ImportFileError';
import { IMPORT_LIMITS } from './limits';
import { matchColumns } from './matchColumns';
import { createHeaderKey, createHeaderKeys } from './vocabulary';

export const NO_HEADER_INDEX = -1;
const SAMPLE_COUNT = 3;

/** @typedef {import('./types').Table} Table */

function listHeaders(rows, headerIndex) {
  if (headerIndex !== NO_HEADER_INDEX) return rows[headerIndex].cells;
  const cellCounts = rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells.length);
  return Array(Math.max(...cellCounts)).fill('');
}

function joinColumnGroup(columns, group) {
  const parts = group.parts
    .map(createHeaderKeys)
    .map((headerKeys) => columns.find(({ headerKey }) => headerKeys.includes(headerKey)))
    .filter(Boolean);
  if (parts.length < 2) return columns;

  const joinedColumn = {
    indexes: parts.flatMap(({ indexes }) => indexes),
    header: parts.map(({ header }) => header).join(' + '),
    headerKey: createHeaderKey(group.header),
  };
  return columns
    .map((column) => (column === parts[0] ? joinedColumn : column))
    .filter((column) => !parts.includes(column));
}

function findSamples(dataRows, column) {
  const answers = { nullCells: 'empty' };
  const samples = new Set();
  for (const row of dataRows) {
    const text = getCellText(row, column, answers);
    if (text) samples.add(text);
    if (samples.size === SAMPLE_COUNT) break;
  }
  return [...samples];
}

/**
 * Splits `rows` at the header, and matches the columns to fields.
 * @param {Pick<Table, 'entityType' | 'rows' | 'headerIndex'>} source
 * @returns {Promise<Table>} Rejects with an `ImportFileError`.
 */
export async function createTable({ entityType, rows, headerIndex }) {
  const dataRows = rows.slice(headerIndex + 1);
  const fileColumns = listHeaders(rows, headerIndex).map((header, index) => ({
    indexes: [index],
    header,
    headerKey: createHeaderKey(header),
  }));
  const groups = COLUMN_GROUPS_BY_TYPE[entityType] ?? [];

  const { maxColumnCount } = IMPORT_LIMITS;
  const columns = [];
  await forEachInSlices(groups.reduce(joinColumnGroup, fileColumns), (column) => {
    const samples = findSamples(dataRows, column);
    if (column.header !== '' || samples.length > 0) columns.push({ ...column, samples });
    if (columns.length > maxColumnCount) {
      throw new ImportFileError('too_many_columns', `The column count exceeds ${maxColumnCount}`);
    }
  });
  return { entityType, rows, headerIndex, dataRows, columns: matchColumns(entityType, columns) };
}
