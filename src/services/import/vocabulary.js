import { DEFAULT_LANGUAGE, LOCALES } from '../../locales';
import { createI18n } from '../../locales/i18n';
import { foldText } from '../../utils/text';

const CURRENCY_SUFFIX_PATTERN = /\([A-Z]{3}\)$/;
const PUNCTUATION_PATTERN = /[^\p{L}\p{N}]/gu;

/** @returns {import('i18next').TFunction[]} One for each language: a file can be in any of them. */
export function createTranslators() {
  const i18n = createI18n(DEFAULT_LANGUAGE);
  return Object.keys(LOCALES).map((language) => i18n.getFixedT(language));
}

/**
 * @param {string} header
 * @returns {string} The same key for `Postal code`, `postalCode` and `POSTAL_CODE`.
 */
export function createHeaderKey(header) {
  return foldText(header.replace(CURRENCY_SUFFIX_PATTERN, ''))
    .replace('#', 'number')
    .replace(PUNCTUATION_PATTERN, '');
}

/**
 * @param {string} headerList Comma-separated column names.
 * @returns {string[]}
 */
export function createHeaderKeys(headerList) {
  return headerList.split(',').map(createHeaderKey);
}
