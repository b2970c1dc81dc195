import escapeHtml from 'escape-html';

import { lightColors as colors } from '../styles/tokens';
import { PAPER_SIZES } from '../utils/paperSizes';
import { HEADING_CSS } from './heading';
import {
  CELL_PADDING,
  COLUMN_GAP,
  DOT_GAP,
  DOT_SIZE,
  FONT_SIZE,
  FOOTER_HEIGHT,
  LINE_HEIGHT,
  PAGE_HEIGHT_TOLERANCE,
  PAGE_MARGIN,
  RULE_WIDTH,
} from './pageMetrics';

// The line height is a length, so that a fallback font for another script does not change it.
// iOS prints backgrounds only with `print-color-adjust: exact`.
const BASE_CSS = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; padding: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
html { -webkit-text-size-adjust: none; }
body { color: ${colors.textPrimary}; font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt "Helvetica Neue", Roboto, Arial, sans-serif; overflow-wrap: break-word; text-rendering: geometricPrecision; }
.page { position: relative; padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt ${FOOTER_HEIGHT}pt; }
.page + .page { page-break-before: always; }
footer { position: absolute; right: ${PAGE_MARGIN}pt; bottom: 0; left: ${PAGE_MARGIN}pt; height: ${FOOTER_HEIGHT}pt; display: flex; justify-content: space-between; gap: 16pt; color: ${colors.textSecondary}; font-size: 8.5pt; white-space: nowrap; }
table { width: 100%; border-spacing: 0; table-layout: fixed; }
tr { page-break-inside: avoid; }
th, td { padding: ${CELL_PADDING}pt ${COLUMN_GAP}pt ${CELL_PADDING}pt 0; border-bottom: ${RULE_WIDTH}pt solid ${colors.divider}; text-align: left; vertical-align: top; white-space: pre-line; }
th { border-color: ${colors.textPrimary}; color: ${colors.textSecondary}; font-weight: 400; vertical-align: bottom; }
th:last-child, td:last-child { padding-right: 0; }
.numeric { text-align: right; }
.single-line { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.strong { font-weight: 700; }
.muted, .struck { color: ${colors.textSecondary}; }
.struck { text-decoration: line-through; }
.warning { color: ${colors.warning}; }
.dot { display: inline-block; width: ${DOT_SIZE}pt; height: ${DOT_SIZE}pt; margin-right: ${DOT_GAP}pt; border: ${RULE_WIDTH}pt solid ${colors.textPrimary}26; border-radius: 50%; }`;

function renderFooter({ footerText, formatPageNumber }, pageNumber, pageCount) {
  const pageNumberText = formatPageNumber(pageNumber, pageCount);
  return `<footer><p class="single-line">${escapeHtml(footerText)}</p><p>${escapeHtml(pageNumberText)}</p></footer>`;
}

/**
 * Renders an HTML document with one element per sheet of paper, because the phones' printers
 * neither number pages nor repeat table headers.
 *
 * @param {import('./types').PageFrame} frame
 * @param {string[]} pageContents The HTML of each page.
 * @param {string} [css] Rules that only `pageContents` uses.
 * @returns {string}
 */
export function renderPages(frame, pageContents, css = '') {
  const { width, height } = PAPER_SIZES[frame.paperSize];
  // With `min-height`, content that outgrows its estimate takes another sheet and is never clipped.
  const sizeCss = `.page { width: ${width}pt; min-height: ${height - PAGE_HEIGHT_TOLERANCE}pt; }`;
  const pages = pageContents.map(
    (content, index) =>
      `<section class="page">${content}${renderFooter(frame, index + 1, pageContents.length)}</section>`,
  );

  return `<!DOCTYPE html>
<html lang="${escapeHtml(frame.language)}">
<head>
<meta charset="utf-8">
<title>${escapeHtml(frame.title)}</title>
<style>${BASE_CSS}${HEADING_CSS}${css}${sizeCss}</style>
</head>
<body>${pages.join('')}</body>
</html>`;
}
