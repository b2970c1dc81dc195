import escapeHtml from 'escape-html';

import { FONT_SIZE } from './pageMetrics';
import { estimateLineCount, estimateTextWidth } from './textMetrics';

/** @typedef {import('./types').Cell} Cell */

const BOLD_WIDTH_FACTOR = 1.07;
/** Stands for a color dot and its gap when a cell is measured. */
const DOT_PLACEHOLDER = '●';

/** Returns the paragraphs of `cell`, and the width of an em in its heaviest weight. */
function flattenCell(cell) {
  let text = '';
  let emWidth = FONT_SIZE;
  for (const span of cell) {
    text += span.hex ? DOT_PLACEHOLDER + span.text : span.text;
    if (span.style === 'strong') emWidth = FONT_SIZE * BOLD_WIDTH_FACTOR;
  }
  return { paragraphs: text.split('\n'), emWidth };
}

/**
 * @param {Cell} cell
 * @returns {number} The width in points at which no paragraph of `cell` wraps.
 */
export function measureCellWidth(cell) {
  const { paragraphs, emWidth } = flattenCell(cell);
  return Math.ceil(Math.max(...paragraphs.map(estimateTextWidth)) * emWidth);
}

/**
 * @param {Cell} cell
 * @param {number} width In points.
 * @returns {number}
 */
export function countCellLines(cell, width) {
  const { paragraphs, emWidth } = flattenCell(cell);
  return paragraphs.reduce((sum, text) => sum + estimateLineCount(text, width / emWidth), 0);
}

function splitInHalf(items) {
  const middleIndex = Math.ceil(items.length / 2);
  return [items.slice(0, middleIndex), items.slice(middleIndex)];
}

/** Splits between spans if there are several, else between words, else between characters. */
function splitCellInHalf(cell) {
  if (cell.length > 1) return splitInHalf(cell);
  const [span] = cell;
  const words = span.text.match(/\S+|\s/g);
  const parts = words.length > 1 ? words : [...span.text];
  return splitInHalf(parts).map((half) => [{ ...span, text: half.join('') }]);
}

/**
 * @param {Cell} cell
 * @param {number} width In points.
 * @param {number} maxLineCount
 * @returns {Cell[]} Consecutive parts of `cell`, each of at most `maxLineCount` lines.
 */
export function splitCell(cell, width, maxLineCount) {
  if (countCellLines(cell, width) <= maxLineCount) return [cell];
  return splitCellInHalf(cell).flatMap((half) => splitCell(half, width, maxLineCount));
}

function renderSpan({ text, style, hex }) {
  const dot = hex ? `<i class="dot" style="background:${escapeHtml(hex)}"></i>` : '';
  // <bdi> keeps right-to-left text from reordering the spans around it.
  return `${dot}<bdi${style ? ` class="${style}"` : ''}>${escapeHtml(text)}</bdi>`;
}

/**
 * @param {Cell} cell
 * @returns {string} HTML.
 */
export function renderCell(cell) {
  return cell.map(renderSpan).join('');
}
