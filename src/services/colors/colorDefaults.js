/** @typedef {'defaultCustomerColorId' | 'defaultEmployeeColorId'} DefaultColorSetting */

/** @type {DefaultColorSetting[]} */
export const DEFAULT_COLOR_SETTINGS = ['defaultCustomerColorId', 'defaultEmployeeColorId'];

/**
 * @param {import('../../entities/types').EntityRecord | null} settings
 * @param {string} colorId
 * @returns {DefaultColorSetting[]} The settings whose value is `colorId`.
 */
export function findDefaultSettings(settings, colorId) {
  return DEFAULT_COLOR_SETTINGS.filter((name) => settings?.[name] === colorId);
}
