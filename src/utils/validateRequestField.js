/**
 * @typedef {object} TextLimits an entry of `fieldLimits.json`
 * @property {boolean} required
 * @property {number} [minLength]
 * @property {number} [maxLength]
 * @property {string} [pattern]
 */

/**
 * Checks one text field of a request against the server's limits.
 * @param {string} text
 * @param {TextLimits} limits
 * @param {string} [patternErrorCode]
 * @returns {{ code: string, params?: object } | null} null when `text` is valid
 */
export function validateRequestField(text, limits, patternErrorCode = 'invalid_field') {
  const { required, minLength, maxLength, pattern } = limits;
  // The server counts code points, not UTF-16 code units.
  const length = [...text].length;

  if (length === 0) return required ? { code: 'required' } : null;
  if (length < minLength) return { code: 'too_short', params: { minLength } };
  if (length > maxLength) return { code: 'too_long', params: { maxLength } };
  if (pattern && !new RegExp(pattern).test(text)) return { code: patternErrorCode };
  return null;
}
