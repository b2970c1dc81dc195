import { countCellLines, measureCellWidth, splitCell } from './cells';
import { CELL_PADDING, COLUMN_GAP, COLUMN_TOLERANCE, LINE_HEIGHT, RULE_WIDTH } from './pageMetrics';

/** @typedef {import('./types').Cell} Cell */
/** @typedef {{ cells: Cell[], height: number }} MeasuredRow */

const MIN_COLUMN_WIDTH = 20;
/** Fits a word of about 12 letters. */
const MIN_WRAPPING_COLUMN_WIDTH = 56;
/** Each pass widens the columns until this share of their cells fits on one line. */
const FITTING_QUANTILES = [0.5, 0.85, 1];
/** A row of this many lines fits below the column headers on either paper size. */
const MAX_ROW_LINE_COUNT = 40;

const getSum = (values) => values.reduce((sum, value) => sum + value, 0);

/** Shares the free width equally among the columns that are still short of their target. */
function growColumns(widths, targetWidths, availableWidth) {
  const shortfalls = targetWidths
    .map((targetWidth, index) => ({ index, width: Math.max(targetWidth - widths[index], 0) }))
    .sort((first, second) => first.width - second.width);
  const grownWidths = [...widths];
  shortfalls.forEach(({ index, width }, grownCount) => {
    const share = (availableWidth - getSum(grownWidths)) / (shortfalls.length - grownCount);
    grownWidths[index] += Math.min(width, Math.floor(share));
  });
  return grownWidths;
}

/** Fits typical values first, so that a few long ones wrap instead of narrowing other columns. */
function fitColumns(cellWidthsByRow, tableWidth) {
  const sortedWidthsByColumn = cellWidthsByRow[0].map((_, columnIndex) =>
    Uint32Array.from(cellWidthsByRow, (cellWidths) => cellWidths[columnIndex]).sort(),
  );
  const columnCount = sortedWidthsByColumn.length;
  const availableWidth =
    tableWidth - columnCount * COLUMN_TOLERANCE - (columnCount - 1) * COLUMN_GAP;

  let widths = growColumns(
    sortedWidthsByColumn.map(() => MIN_COLUMN_WIDTH),
    sortedWidthsByColumn.map((sortedWidths) =>
      Math.min(sortedWidths[sortedWidths.length - 1], MIN_WRAPPING_COLUMN_WIDTH),
    ),
    availableWidth,
  );
  for (const quantile of FITTING_QUANTILES) {
    const quantileIndex = Math.ceil(quantile * (cellWidthsByRow.length - 1));
    const targetWidths = sortedWidthsByColumn.map((sortedWidths) => sortedWidths[quantileIndex]);
    widths = growColumns(widths, targetWidths, availableWidth);
  }
  const unlimitedWidths = widths.map(() => availableWidth);
  return growColumns(widths, unlimitedWidths, availableWidth);
}

/** Returns one row, or several when `cells` is taller than a page. */
function measureRow(cells, cellWidths, columnWidths) {
  const lineCount = Math.max(
    ...columnWidths.map((width, index) => {
      const isOneLine = cellWidths[index] <= width && !hasLineBreak(cells[index]);
      return isOneLine ? 1 : countCellLines(cells[index], width);
    }),
  );
  if (lineCount <= MAX_ROW_LINE_COUNT) {
    return [{ cells, height: lineCount * LINE_HEIGHT + 2 * CELL_PADDING + RULE_WIDTH }];
  }
  return splitRow(cells, columnWidths).flatMap((partCells) =>
    measureRow(partCells, partCells.map(measureCellWidth), columnWidths),
  );
}

function hasLineBreak(cell) {
  return cell.some((span) => span.text.includes('\n'));
}

function splitRow(cells, columnWidths) {
  const partsByColumn = cells.map((cell, index) =>
    splitCell(cell, columnWidths[index], MAX_ROW_LINE_COUNT),
  );
  const length = Math.max(...partsByColumn.map((parts) => parts.length));
  return Array.from({ length }, (_, index) => partsByColumn.map((parts) => parts[index] ?? []));
}

/**
 * Chooses column widths from the content, and estimates the height of each row.
 *
 * @param {Cell[][]} rows At least one.
 * @param {number} tableWidth In points.
 * @returns {{ columnWidths: number[], measuredRows: MeasuredRow[] }} The widths are those of the text alone.
 */
export function layOutTable(rows, tableWidth) {
  const cellWidthsByRow = rows.map((cells) => cells.map(measureCellWidth));
  const columnWidths = fitColumns(cellWidthsByRow, tableWidth);
  const measuredRows = rows.flatMap((cells, index) =>
    measureRow(cells, cellWidthsByRow[index], columnWidths),
  );
  return { columnWidths, measuredRows };
}

/**
 * @param {MeasuredRow[]} rows
 * @param {{ firstPageHeight: number, pageHeight: number }} heights The space for rows, in points.
 * @returns {MeasuredRow[][]} The rows of each page. There is always a first page.
 */
export function paginateRows(rows, { firstPageHeight, pageHeight }) {
  const pages = [[]];
  let freeHeight = firstPageHeight;
  for (const row of rows) {
    if (row.height > freeHeight) {
      pages.push([]);
      freeHeight = pageHeight;
    }
    pages.at(-1).push(row);
    freeHeight -= row.height;
  }
  return pages;
}

/**
 * @param {number[]} columnWidths From `layOutTable`.
 * @returns {string} HTML. The last column has no width, and takes the rest of the table.
 */
export function renderColumnGroup(columnWidths) {
  const columns = columnWidths
    .slice(0, -1)
    .map((width) => `<col style="width:${width + COLUMN_TOLERANCE + COLUMN_GAP}pt">`);
  return `<colgroup>${columns.join('')}<col></colgroup>`;
}
