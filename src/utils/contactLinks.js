/** The trunk prefix that is written, but not dialed, in "+44 (0)113 496 0000". */
const TRUNK_PREFIX_PATTERN = /^(\+\d+\s*)\(0\)/;
/** The first number in the text, without an extension or a note after it. */
const PHONE_NUMBER_PATTERN = /\+?\d[\d\s()./–-]*/;

/**
 * @param {string} phone As typed.
 * @returns {string | null} A `tel:` URL, or `null` when `phone` holds no number.
 */
export function createPhoneUrl(phone) {
  const number = phone.match(PHONE_NUMBER_PATTERN)?.[0].replace(TRUNK_PREFIX_PATTERN, '$1');
  return number ? `tel:${number.replace(/[^\d+]/g, '')}` : null;
}

/**
 * @param {string} email
 * @returns {string} A `mailto:` URL, in which a "?" or "&" of the address cannot add a header.
 */
export function createMailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
