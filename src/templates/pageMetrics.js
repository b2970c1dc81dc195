// All lengths are in points. Pagination and the style sheet both read them, so that they agree.
import { PAPER_SIZES } from '../utils/paperSizes';

export const PAGE_MARGIN = 40;
export const FONT_SIZE = 9;
export const LINE_HEIGHT = 12;
export const COLUMN_GAP = 5;
/** Added to each column's estimated width, so that a slightly wider font does not wrap every row. */
export const COLUMN_TOLERANCE = 4;
export const CELL_PADDING = 5;
export const RULE_WIDTH = 0.75;
export const DOT_SIZE = 6.75;
export const DOT_GAP = 4;
/** From the top of the footer's text to the bottom of the page element. */
export const FOOTER_HEIGHT = 40;
/** The page element is this much shorter than the paper, so rounding never adds a blank page. */
export const PAGE_HEIGHT_TOLERANCE = 4;
/** Stays empty above the footer, unless a font wraps into more lines than were estimated. */
const SAFETY_MARGIN = 2 * LINE_HEIGHT;

/**
 * @param {'A4' | 'Letter'} paperSize
 * @returns {{ width: number, height: number }} The area that pagination may fill.
 */
export function getContentSize(paperSize) {
  const { width, height } = PAPER_SIZES[paperSize];
  return {
    width: width - 2 * PAGE_MARGIN,
    height: height - PAGE_HEIGHT_TOLERANCE - PAGE_MARGIN - FOOTER_HEIGHT - SAFETY_MARGIN,
  };
}
