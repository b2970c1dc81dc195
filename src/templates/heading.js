import escapeHtml from 'escape-html';

import { appMarkShapes, brandColors, lightColors as colors } from '../styles/tokens';
import { countCellLines, renderCell } from './cells';
import { getContentSize, LINE_HEIGHT } from './pageMetrics';
import { layOutTable, renderColumnGroup } from './tableLayout';

const MARK_SIZE = 30;
const MARK_COLUMN_WIDTH = MARK_SIZE + 16;
const TITLE_FONT_SIZE = 21;
const TITLE_LINE_HEIGHT = 26;
const TITLE_MARGIN_TOP = 3;
const TITLE_MARGIN_BOTTOM = 12;
const HEADING_RULE_WIDTH = 1.5;
const FACTS_MARGIN_TOP = 5;
const FACTS_MARGIN_BOTTOM = 12;
/** Everything but the company name and the facts, whose height depends on their text. */
const FIXED_HEIGHT =
  TITLE_MARGIN_TOP +
  TITLE_LINE_HEIGHT +
  TITLE_MARGIN_BOTTOM +
  HEADING_RULE_WIDTH +
  FACTS_MARGIN_TOP +
  FACTS_MARGIN_BOTTOM;

export const HEADING_CSS = `
header { position: relative; padding-right: ${MARK_COLUMN_WIDTH}pt; border-bottom: ${HEADING_RULE_WIDTH}pt solid ${colors.primary}; }
header p { color: ${colors.primary}; }
header svg { position: absolute; top: 0; right: 0; width: ${MARK_SIZE}pt; height: ${MARK_SIZE}pt; }
h1 { margin: ${TITLE_MARGIN_TOP}pt 0 ${TITLE_MARGIN_BOTTOM}pt; font-size: ${TITLE_FONT_SIZE}pt; line-height: ${TITLE_LINE_HEIGHT}pt; letter-spacing: -0.3pt; }
.facts { margin: ${FACTS_MARGIN_TOP}pt 0 ${FACTS_MARGIN_BOTTOM}pt; }
.facts td { border: 0; font-size: 8.5pt; }`;

function renderMarkShape({ x, y, width, height, radii, isAccent }) {
  const [topLeft, topRight, bottomRight, bottomLeft] = radii;
  const drawCorner = (radius, xSign, ySign) =>
    `a${radius} ${radius} 0 0 1 ${xSign * radius} ${ySign * radius}`;
  const path = [
    `M${x} ${y + topLeft}${drawCorner(topLeft, 1, -1)}`,
    `H${x + width - topRight}${drawCorner(topRight, 1, 1)}`,
    `V${y + height - bottomRight}${drawCorner(bottomRight, -1, 1)}`,
    `H${x + bottomLeft}${drawCorner(bottomLeft, -1, -1)}Z`,
  ];
  return `<path d="${path.join('')}" fill="${isAccent ? brandColors.paleBlue : brandColors.white}"/>`;
}

function renderMark() {
  return `<svg viewBox="0 0 100 100">
<linearGradient id="mark" x2="1" y2="1"><stop stop-color="${brandColors.azure}"/><stop offset="1" stop-color="${brandColors.blue}"/></linearGradient>
<rect width="100" height="100" rx="26" fill="url(#mark)"/>${appMarkShapes.map(renderMarkShape).join('')}
</svg>`;
}

function createFactCell({ label, value }) {
  return [
    { text: `${label}\n`, style: 'muted' },
    { text: value, style: 'strong' },
  ];
}

/**
 * Renders the top of a document's first page: company, title and facts.
 *
 * @param {import('./types').PageFrame} frame
 * @returns {{ html: string, height: number }} `height` is in points.
 */
export function renderHeading({ paperSize, companyName, title, factRows }) {
  const { width } = getContentSize(paperSize);
  const companyCell = [{ text: companyName, style: 'strong' }];
  const { columnWidths, measuredRows } = layOutTable(
    factRows.map((facts) => facts.map(createFactCell)),
    width,
  );
  const rowsHtml = measuredRows.map(
    ({ cells }) => `<tr>${cells.map((cell) => `<td>${renderCell(cell)}</td>`).join('')}</tr>`,
  );
  const companyHeight = countCellLines(companyCell, width - MARK_COLUMN_WIDTH) * LINE_HEIGHT;

  return {
    html: `<header><p>${renderCell(companyCell)}</p><h1 class="single-line">${escapeHtml(title)}</h1>${renderMark()}</header>
<table class="facts">${renderColumnGroup(columnWidths)}${rowsHtml.join('')}</table>`,
    height: measuredRows.reduce((sum, row) => sum + row.height, FIXED_HEIGHT + companyHeight),
  };
}
