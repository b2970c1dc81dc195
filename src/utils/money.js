import { data as currencies } from 'currency-codes';

import { parseNumber } from './numbers';

const DEFAULT_DECIMALS = 2;

// ISO 4217 minor units. Intl's fraction digits follow the device's CLDR version, so two devices
// could read one stored amount differently.
const DECIMALS_BY_CURRENCY_CODE = new Map(currencies.map(({ code, digits }) => [code, digits]));

/**
 * @param {string} currencyCode
 * @returns {number} The number of decimals in the currency's minor unit.
 */
export function getCurrencyDecimals(currencyCode) {
  return DECIMALS_BY_CURRENCY_CODE.get(currencyCode) ?? DEFAULT_DECIMALS;
}

/**
 * @param {string} text
 * @param {{ decimalSeparator: string, currencyCode: string }} options
 * @returns {import('./numbers').ParseResult} `value` is in minor units.
 */
export function parseMoney(text, { decimalSeparator, currencyCode }) {
  const decimals = getCurrencyDecimals(currencyCode);
  return parseNumber(text, { decimalSeparator, maxDecimals: decimals, exponent: decimals });
}

/**
 * @param {number} minorUnits
 * @param {string} currencyCode
 * @returns {number}
 */
export function toMajorUnits(minorUnits, currencyCode) {
  return minorUnits / 10 ** getCurrencyDecimals(currencyCode);
}

/**
 * @param {number} majorUnits
 * @param {string} currencyCode
 * @returns {number} Rounded to an integer.
 */
export function toMinorUnits(majorUnits, currencyCode) {
  return Math.round(majorUnits * 10 ** getCurrencyDecimals(currencyCode));
}

/**
 * Returns the text that `parseMoney` reads back as `minorUnits`, without symbol or digit grouping.
 * @param {number} minorUnits
 * @param {{ decimalSeparator: string, currencyCode: string }} options
 * @returns {string}
 */
export function formatMoneyInput(minorUnits, { decimalSeparator, currencyCode }) {
  return toMajorUnits(minorUnits, currencyCode)
    .toFixed(getCurrencyDecimals(currencyCode))
    .replace('.', decimalSeparator);
}
