const HEX_DIGIT_COUNT = 6;
const SHORT_HEX_DIGIT_COUNT = 3;
const NON_HEX_CHARACTER_PATTERN = /[^0-9A-Fa-f]/u;

/**
 * @typedef {{ code: 'empty' }
 *   | { code: 'invalidCharacter', character: string }
 *   | { code: 'tooFewDigits' | 'tooManyDigits', count: number }} HexError
 */

/**
 * Parses a typed or pasted color: with or without `#`, in any case, with spaces, or three digits.
 * @param {string} text
 * @returns {{ hex: string, error?: undefined } | { hex?: undefined, error: HexError }} `hex` is `#RRGGBB`.
 */
export function parseHexInput(text) {
  const digits = text.replace(/\s/g, '').replace(/^#/, '');
  const [character] = digits.match(NON_HEX_CHARACTER_PATTERN) ?? [];
  if (character) return { error: { code: 'invalidCharacter', character } };

  const count = digits.length;
  if (count === 0) return { error: { code: 'empty' } };
  if (count === SHORT_HEX_DIGIT_COUNT) return parseHexInput(digits.replace(/./g, '$&$&'));
  if (count < HEX_DIGIT_COUNT) return { error: { code: 'tooFewDigits', count } };
  if (count > HEX_DIGIT_COUNT) return { error: { code: 'tooManyDigits', count } };
  return { hex: `#${digits.toUpperCase()}` };
}
