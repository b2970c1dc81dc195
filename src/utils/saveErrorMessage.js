/**
 * Explains why a save on this device failed, where no form field can show the reason.
 * @param {Error & { code?: string, fieldErrors?: import('../entities/types').FieldErrors }} error
 * @param {import('i18next').TFunction} t
 * @returns {string} An error without a known code is taken to be the storage's.
 */
export function getSaveErrorMessage(error, t) {
  const { code, params } = Object.values(error.fieldErrors ?? {})[0] ?? error;
  return t([`errors.${code}`, 'errors.storage_failed'], params);
}
