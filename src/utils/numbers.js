/** A double holds every decimal of at most this many digits exactly. */
const MAX_DIGIT_COUNT = 15;
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/;
const UNAMBIGUOUS_GROUP_SEPARATOR_PATTERN = /[\s'’]/;
// These match text whose decimal separator is "." and whose group separator is "," or a space.
const NUMBER_PATTERN = /^([+-]?)(\d*|[1-9]\d{0,2}(?:[, ]\d{2,3})*[, ]\d{3})(?:\.(\d*))?$/;
const SWAPPED_SEPARATOR_PATTERN = /^([+-]?)(\d*),(\d+)$/;

/** @typedef {{ value: number | null } | { error: import('../entities/types').FieldError }} ParseResult */

/** Rewrites `text` with ASCII digits, "." for `decimalSeparator` and "," for the other mark. */
function standardizeNumber(text, decimalSeparator) {
  return text.trim().replace(/\D/g, (character) => {
    if (character === decimalSeparator) return '.';
    if (character === '.') return ',';
    if (UNAMBIGUOUS_GROUP_SEPARATOR_PATTERN.test(character)) return ' ';
    if (ARABIC_DIGIT_PATTERN.test(character)) return String(character.charCodeAt(0) % 16);
    return character;
  });
}

function matchNumber(text, pattern) {
  const match = /\d/.test(text) && text.match(pattern);
  if (!match) return null;
  const [, sign, whole, fraction = ''] = match;
  return { sign, whole: whole.replace(/\D/g, ''), fraction: fraction.replace(/0+$/, '') };
}

/**
 * Reads `text` strictly in one notation: the other mark can only group digits.
 * @param {string} text
 * @param {string} decimalSeparator
 * @returns {string | null} Such as `1234.5`, or null when `text` is no number in that notation.
 */
export function toPlainNumber(text, decimalSeparator) {
  const reading = matchNumber(standardizeNumber(text, decimalSeparator), NUMBER_PATTERN);
  if (!reading) return null;
  const { sign, whole, fraction } = reading;
  return `${sign}${whole || '0'}${fraction && `.${fraction}`}`;
}

/**
 * Parses a typed number without floating-point arithmetic. The mark that is not `decimalSeparator`
 * groups digits; where it cannot (`42,50` in English) it is read as the decimal separator, and
 * where both readings are valid the result is an error.
 * @param {string} text
 * @param {object} options
 * @param {string} options.decimalSeparator
 * @param {number} options.maxDecimals
 * @param {number} [options.exponent] The power of ten that scales the result, as for minor units.
 * @returns {ParseResult} `value` is null for blank `text`.
 */
export function parseNumber(text, { decimalSeparator, maxDecimals, exponent = 0 }) {
  const standardText = standardizeNumber(text, decimalSeparator);
  if (standardText === '') return { value: null };

  const localeReading = matchNumber(standardText, NUMBER_PATTERN);
  const swappedReading = matchNumber(standardText, SWAPPED_SEPARATOR_PATTERN);
  if (localeReading && swappedReading && maxDecimals >= 3) {
    const fractional = standardText.replace(',', decimalSeparator);
    return {
      error: { code: 'ambiguous_number', params: { whole: localeReading.whole, fractional } },
    };
  }

  const reading = localeReading ?? swappedReading;
  if (maxDecimals === 0 && reading?.fraction !== '') return { error: { code: 'not_integer' } };
  if (!reading) {
    return { error: { code: 'invalid_number', params: { example: `12${decimalSeparator}50` } } };
  }
  const { sign, whole, fraction } = reading;
  if (fraction.length > maxDecimals) {
    return { error: { code: 'too_many_decimals', params: { count: maxDecimals } } };
  }
  if (whole.replace(/^0+/, '').length + maxDecimals > MAX_DIGIT_COUNT)
    return { error: { code: 'too_large' } };
  // Adding zero turns -0 into 0.
  return { value: Number(`${sign}0${whole}.${fraction}e${exponent}`) + 0 };
}

/**
 * Returns the text that `parseNumber` reads back as `value`, without digit grouping.
 * @param {number} value
 * @param {string} decimalSeparator
 * @returns {string}
 */
export function formatNumberInput(value, decimalSeparator) {
  return String(value).replace('.', decimalSeparator);
}
