// A spreadsheet that expects another delimiter ignores the file's quoting, so a cell can also start
// after a delimiter or a line break inside a value.
const CELL_START = '(^|[,;\\t\\r\\n])';
// Text that already starts with an apostrophe gets one more, which makes the escaping reversible.
const FORMULA_START = `(?=['"]*[-=+@＝＋－＠])`;

const FORMULA_PATTERN = new RegExp(`${CELL_START}${FORMULA_START}`, 'g');
const ESCAPED_FORMULA_PATTERN = new RegExp(`${CELL_START}'${FORMULA_START}`, 'g');

/**
 * Inserts an apostrophe wherever a spreadsheet could start to evaluate `text`.
 * @param {string} text
 * @returns {string}
 */
export function escapeFormulas(text) {
  return text.replace(FORMULA_PATTERN, "$1'");
}

/**
 * Reverses `escapeFormulas`.
 * @param {string} text
 * @returns {string}
 */
export function unescapeFormulas(text) {
  return text.replace(ESCAPED_FORMULA_PATTERN, '$1');
}
