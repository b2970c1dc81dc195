// Android's printer runs no script, so the page cannot measure its own text. These estimates are in
// em, and round up from the widest of Helvetica Neue, Roboto and Arial.

const DEFAULT_ASCII_WIDTH = 0.6;
const ASCII_CHARACTERS_BY_WIDTH = [
  [0.25, "ijl'"],
  [0.28, ' !,.:;I|'],
  [0.35, '()[]frt'],
  [0.43, '"*-/\\'],
  [0.53, 'cksvxyz'],
  [0.565, '0123456789aehnu'],
  [0.68, '#&ABEFKPSTVXYZ'],
  [0.78, 'CDGHNOQRUw'],
  [0.88, 'Mm'],
  [1.02, '%@W'],
];
const ASCII_WIDTHS = Array.from({ length: 128 }, (_, codeUnit) => {
  const character = String.fromCharCode(codeUnit);
  const group = ASCII_CHARACTERS_BY_WIDTH.find(([, characters]) => characters.includes(character));
  return group ? group[0] : DEFAULT_ASCII_WIDTH;
});

const SCRIPT_WIDTHS = [
  { lastCodeUnit: 0x00de, width: 0.8 }, // Latin-1 symbols and capitals
  { lastCodeUnit: 0x02ff, width: 0.65 }, // Other Latin letters
  { lastCodeUnit: 0x036f, width: 0 }, // Combining marks
  { lastCodeUnit: 0x03ab, width: 0.8 }, // Greek capitals
  { lastCodeUnit: 0x03ff, width: 0.65 }, // Greek lower case
  { lastCodeUnit: 0x042f, width: 0.85 }, // Cyrillic capitals
  { lastCodeUnit: 0x0b7f, width: 0.7 }, // Cyrillic lower case, Hebrew, Arabic, Devanagari
  { lastCodeUnit: 0x0dff, width: 1.1 }, // Tamil to Sinhala
  { lastCodeUnit: 0x0fff, width: 0.7 }, // Thai, Lao, Tibetan
  { lastCodeUnit: 0x1dff, width: 1.1 }, // Myanmar to Khmer
  { lastCodeUnit: 0x1fff, width: 0.7 }, // Vietnamese
  { lastCodeUnit: 0x2017, width: 1 }, // Spaces and dashes
  { lastCodeUnit: 0x201f, width: 0.45 }, // Quotation marks
  { lastCodeUnit: 0x2bff, width: 1.3 }, // Arrows and symbols
  { lastCodeUnit: 0xd7ff, width: 1 }, // Chinese, Japanese, Korean
  { lastCodeUnit: 0xdfff, width: 0.7 }, // Half of a surrogate pair, such as an emoji
  { lastCodeUnit: 0xffff, width: 1 }, // Full-width forms
];

/** What a line may leave unused where it breaks inside a word: about one wide character. */
const WORD_BREAK_WIDTH = 1;

/**
 * @param {string} text
 * @returns {number} The width of `text` on one line, in em.
 */
export function estimateTextWidth(text) {
  let width = 0;
  for (let index = 0; index < text.length; index += 1) {
    const codeUnit = text.charCodeAt(index);
    width += ASCII_WIDTHS[codeUnit] ?? getScriptWidth(codeUnit);
  }
  return width;
}

function getScriptWidth(codeUnit) {
  return SCRIPT_WIDTHS.find(({ lastCodeUnit }) => codeUnit <= lastCodeUnit).width;
}

const SPACE_WIDTH = estimateTextWidth(' ');

/**
 * Counts lines as a browser wraps them: at spaces, and inside a word that is wider than a line.
 *
 * @param {string} paragraph Text without `\n`.
 * @param {number} maxWidth In em, and greater than 1.
 * @returns {number}
 */
export function estimateLineCount(paragraph, maxWidth) {
  let lineCount = 0;
  let freeWidth = 0;
  for (const word of paragraph.split(' ')) {
    let wordWidth = estimateTextWidth(word);
    if (SPACE_WIDTH + wordWidth <= freeWidth) {
      freeWidth -= SPACE_WIDTH + wordWidth;
      continue;
    }
    while (wordWidth > maxWidth) {
      wordWidth -= maxWidth - WORD_BREAK_WIDTH;
      lineCount += 1;
    }
    lineCount += 1;
    freeWidth = maxWidth - wordWidth;
  }
  return lineCount;
}
