import { measureCellWidth } from './cells';
import { COLUMN_GAP, COLUMN_TOLERANCE } from './pageMetrics';
import { layOutTable, paginateRows } from './tableLayout';

const TABLE_WIDTH = 515;

const createRows = (textRows) => textRows.map((texts) => texts.map((text) => [{ text }]));

test('the columns, their tolerances and their gap fill the table', () => {
  const { columnWidths } = layOutTable(createRows([['C001', 'Acorn Hardware']]), TABLE_WIDTH);

  expect(columnWidths[0] + columnWidths[1] + 2 * COLUMN_TOLERANCE + COLUMN_GAP).toBe(TABLE_WIDTH);
});

test('a row of long values wraps without making typical rows wrap', () => {
  const typicalRow = ['C001', 'Northwind Wholesale and Marine Warehouse Company', 'York'];
  const longRow = typicalRow.map((text) => text.padEnd(120, 'W'));

  const { measuredRows } = layOutTable(
    createRows([longRow, ...Array(9).fill(typicalRow)]),
    TABLE_WIDTH,
  );

  expect(measuredRows.filter((row) => row.height > 23)).toEqual([measuredRows[0]]);
});

test('a mostly empty column fits its word beside a column of long values', () => {
  const longText = ''.padEnd(120, 'W');
  const rows = createRows([[longText, 'Tangerine'], ...Array(9).fill([longText, ''])]);

  const { columnWidths } = layOutTable(rows, TABLE_WIDTH);

  expect(columnWidths[1]).toBe(measureCellWidth([{ text: 'Tangerine' }]));
});

test('a row that does not fit starts the next page', () => {
  const rows = [{ height: 30 }, { height: 30 }, { height: 70 }];

  const pages = paginateRows(rows, { firstPageHeight: 50, pageHeight: 100 });

  expect(pages).toEqual([[rows[0]], [rows[1], rows[2]]]);
});

test('rows that fill a page exactly add no blank page', () => {
  const pages = paginateRows([{ height: 50 }], { firstPageHeight: 50, pageHeight: 100 });

  expect(pages).toHaveLength(1);
});
