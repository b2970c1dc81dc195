import { toPlainNumber } from '../../utils/numbers';

const DECIMAL_SEPARATORS = { point: '.', comma: ',' };
const MAX_NUMBER_LENGTH = 40;
const UNIT_PATTERN = /^([^\d.,+-]*)(.*?)([^\d.,]*)$/;
/** Dutch prices write "no cents" as in `45,-`. */
const NO_CENTS_PATTERN = /,-{1,2}$/;
/** A larger exponent means that a spreadsheet has dropped digits. */
const EXPONENT_PATTERN = /^[+-]?\d([.,]\d+)?e[+-]?0*\d$/i;

/** @typedef {import('./types').Answers} Answers */

/**
 * @param {string} text Such as `€ 12,50` or `21%`.
 * @returns {{ numberText: string, unit: string }} `unit` is whatever surrounds the number.
 */
export function splitUnit(text) {
  const match =
    text.length <= MAX_NUMBER_LENGTH && text.replace(NO_CENTS_PATTERN, ',00').match(UNIT_PATTERN);
  if (!match) return { numberText: '', unit: '' };
  const [, prefix, numberText, suffix] = match;
  return { numberText, unit: `${prefix}${suffix}`.trim() };
}

/**
 * @param {string} text Its unit is ignored.
 * @param {NonNullable<Answers['decimalMark']>} decimalMark
 * @returns {string | null} Such as `1234.5`, or null when `text` is no number with that mark.
 */
export function readNumber(text, decimalMark) {
  const { numberText } = splitUnit(text);
  if (EXPONENT_PATTERN.test(numberText)) return String(Number(numberText.replace(',', '.')));
  return toPlainNumber(numberText, DECIMAL_SEPARATORS[decimalMark]);
}

/**
 * @param {string} plainNumber From `readNumber`.
 * @returns {string} A hundred times `plainNumber`, without a rounding error.
 */
export function convertFractionToPercent(plainNumber) {
  return String(Number(`${plainNumber}e2`));
}

/**
 * @param {string} text
 * @param {NonNullable<Answers['percentScale']>} percentScale
 * @returns {string | null} The percentage. Only a bare number up to 1 can be a fraction.
 */
export function readPercent(text, percentScale) {
  const plainNumber = readNumber(text, 'point') ?? readNumber(text, 'comma');
  if (plainNumber === null || percentScale === 'percent') return plainNumber;
  const isFraction = splitUnit(text).unit === '' && Number(plainNumber) <= 1;
  return isFraction ? convertFractionToPercent(plainNumber) : null;
}
