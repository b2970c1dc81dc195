/**
 * @param {{ code?: string, params?: object }} error an `ApiError`, a field error or any other error
 * @param {import('i18next').TFunction} t
 * @returns {string} the text of `error.code`, or a general one
 */
export function getErrorMessage({ code, params }, t) {
  return t([`errors.${code}`, 'errors.unknown'], params);
}

/**
 * @param {{ code?: string, fieldErrors?: object }} error a `ValidationError`, a `FileError`, or the
 *   storage's own error
 * @param {import('i18next').TFunction} t
 * @returns {string} why a save outside a form failed
 */
export function getSaveErrorMessage(error, t) {
  const { code, params } = Object.values(error.fieldErrors ?? {})[0] ?? error;
  return t([`errors.${code}`, 'errors.storage_failed'], params);
}
