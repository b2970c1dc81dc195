/**
 * @param {{ code?: string, params?: object }} error an `ApiError`, a field error or any other error
 * @param {import('i18next').TFunction} t
 * @returns {string} the text of `error.code`, or a general one
 */
export function getErrorMessage({ code, params }, t) {
  return t([`errors.${code}`, 'errors.unknown'], params);
}
