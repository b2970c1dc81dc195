const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
const NUMBER_PATTERN = /0*(\d+)/g;
/** An extension such as "ext. 2" may follow only a longer number, which excludes "2/10 net 30". */
const PHONE_NUMBER_PATTERN = /^[+(]*\d+[\s()./-](?:[\d\s()./-]*|[\d\s()./-]{4,}[a-z]+\.? ?\d+)$/i;
const SURROGATE_OR_NUL_PATTERN = /[\ud800-\udbff][\udc00-\udfff]|[\0\ud800-\udfff]/g;

/** Characters that have no Unicode decomposition to a base letter. */
const BASE_CHARACTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ŋ: 'n',
  ŧ: 't',
  ə: 'e',
  ς: 'σ',
  ґ: 'г',
  '‘': "'",
  '’': "'",
};
const BASE_CHARACTER_PATTERN = new RegExp(`[${Object.keys(BASE_CHARACTERS).join('')}]`, 'g');

/**
 * Lower-cases `text` and removes its diacritics.
 * @param {string} text
 * @returns {string}
 */
export function foldText(text) {
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARK_PATTERN, '')
    .replace(BASE_CHARACTER_PATTERN, (character) => BASE_CHARACTERS[character]);
}

/**
 * Trims `text` and removes NUL and lone surrogates, which the server rejects.
 * @param {string} text
 * @returns {string}
 */
export function sanitizeText(text) {
  return text
    .replace(SURROGATE_OR_NUL_PATTERN, (match) => (match.length === 2 ? match : ''))
    .trim();
}

/**
 * Returns the form in which the server compares codes for uniqueness.
 * @param {string} code
 * @returns {string}
 */
export function normalizeCode(code) {
  return code.trim().normalize('NFC').toLowerCase();
}

/** Prefixes `digits` with their count, so that a longer number compares greater. */
function encodeNumber(_match, digits) {
  return `0${String.fromCharCode(digits.length)}${digits}`;
}

/**
 * Returns a key that orders naturally under `<`: É with E, and C2 before C10.
 * @param {string} text
 * @returns {string}
 */
export function createSortKey(text) {
  return foldText(text).replace(NUMBER_PATTERN, encodeNumber);
}

/** Returns the digits of `text` if it is a punctuated phone number, else null. */
function extractPhoneDigits(text) {
  return PHONE_NUMBER_PATTERN.test(text) ? text.replace(/\D/g, '') : null;
}

/**
 * Returns the text that a search matcher tests. Empty values are skipped.
 * @param {Array<string | number | null | undefined>} values
 * @returns {string}
 */
export function createSearchText(values) {
  const parts = [];
  for (const value of values) {
    if (value === null || value === undefined) continue;
    const text = String(value);
    const phoneDigits = extractPhoneDigits(text);
    parts.push(phoneDigits ? `${text} ${phoneDigits}` : text);
  }
  return foldText(parts.join(' '));
}

/**
 * Returns a predicate that accepts a search text containing every word of `query`, in any order.
 * A phone number matches whatever its punctuation.
 * @param {string} query
 * @returns {(searchText: string) => boolean}
 */
export function createSearchMatcher(query) {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  const phoneDigits = words.map(extractPhoneDigits);
  // This runs once per record per keystroke: an indexed loop allocates nothing.
  return (searchText) => {
    for (let index = 0; index < words.length; index += 1) {
      if (searchText.includes(words[index])) continue;
      if (phoneDigits[index] === null || !searchText.includes(phoneDigits[index])) return false;
    }
    return true;
  };
}
