import { getSettings } from '../queryRecords';
import { countReferences } from '../references';
import { DEFAULT_COLOR_SETTINGS } from './colorDefaults';

/**
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @returns {Map<string, number>} The number of records that have each color, by color id. It is 0
 *   for a color that only the settings refer to. An unused color has no entry.
 */
export function countColorUsage(client) {
  const counts = countReferences(client, 'color', { includeSettings: false });
  for (const settingName of DEFAULT_COLOR_SETTINGS) {
    const colorId = getSettings(client)?.[settingName];
    if (colorId && !counts.has(colorId)) counts.set(colorId, 0);
  }
  return counts;
}

/**
 * @param {number | undefined} count A color's entry in the result of `countColorUsage`.
 * @param {import('i18next').TFunction} t
 * @returns {string}
 */
export function formatUsageCount(count, t) {
  if (count === undefined) return t('colors.unused');
  return count === 0 ? t('entities.settings.title') : t('colors.usageCount', { count });
}
