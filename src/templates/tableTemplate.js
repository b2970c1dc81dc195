import { renderCell } from './cells';
import { renderHeading } from './heading';
import { getContentSize } from './pageMetrics';
import { renderPages } from './pages';
import { layOutTable, paginateRows, renderColumnGroup } from './tableLayout';

/**
 * @typedef {object} Table
 * @property {{ label: string, isNumeric?: boolean }[]} columns A numeric column is right-aligned.
 * @property {import('./types').Cell[][]} rows
 * @property {string} emptyText Printed when there are no rows.
 */

function renderRow(cells, columns, tagName) {
  const cellsHtml = cells.map((cell, index) => {
    const attributes = columns[index].isNumeric ? ' class="numeric"' : '';
    return `<${tagName}${attributes}>${renderCell(cell)}</${tagName}>`;
  });
  return `<tr>${cellsHtml.join('')}</tr>`;
}

function renderEmptyRow(text, columnCount) {
  return `<tr><td colspan="${columnCount}">${renderCell([{ text, style: 'muted' }])}</td></tr>`;
}

/**
 * Renders a table over as many pages as it needs, each with the column headers.
 *
 * @param {import('./types').PageFrame} frame
 * @param {Table} table
 * @returns {string} HTML.
 */
export function renderTableDocument(frame, { columns, rows, emptyText }) {
  const { width, height } = getContentSize(frame.paperSize);
  const heading = renderHeading(frame);
  const headerCells = columns.map(({ label }) => [{ text: label }]);
  const { columnWidths, measuredRows } = layOutTable([headerCells, ...rows], width);
  const [headerRow, ...bodyRows] = measuredRows;
  const pageHeight = height - headerRow.height;
  const pages = paginateRows(bodyRows, {
    firstPageHeight: pageHeight - heading.height,
    pageHeight,
  });
  const headerHtml = `${renderColumnGroup(columnWidths)}<thead>${renderRow(headerCells, columns, 'th')}</thead>`;

  const pageContents = pages.map((pageRows, pageIndex) => {
    const bodyHtml =
      rows.length === 0
        ? renderEmptyRow(emptyText, columns.length)
        : pageRows.map((row) => renderRow(row.cells, columns, 'td')).join('');
    return `${pageIndex === 0 ? heading.html : ''}<table>${headerHtml}<tbody>${bodyHtml}</tbody></table>`;
  });
  return renderPages(frame, pageContents);
}
