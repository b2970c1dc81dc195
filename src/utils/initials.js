const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;

/**
 * Returns the first letter or digit of the first two words that have one, in upper case.
 * @param {string} name
 * @returns {string}
 */
export function getInitials(name) {
  return name
    .split(/\s+/)
    .flatMap((word) => word.match(LETTER_OR_DIGIT) ?? [])
    .slice(0, 2)
    .join('')
    .toUpperCase();
}
