import { getSettings } from '../queryRecords';
import { saveRecords } from '../saveRecord';
import { createSettingsDraft } from '../settings';

/** @typedef {Partial<Record<import('./colorDefaults').DefaultColorSetting, boolean>>} DefaultChanges */

/** Turning a default off leaves the setting alone when it already holds another color. */
function getSettingsValues(settings, colorId, defaultChanges) {
  return Object.fromEntries(
    Object.entries(defaultChanges)
      .filter(([name, isDefault]) => isDefault !== (settings[name] === colorId))
      .map(([name, isDefault]) => [name, isDefault ? colorId : null]),
  );
}

/**
 * Saves a color and the settings that make it a default in one atomic write.
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {object} draft
 * @param {string} [draft.id] Omitted for a new color.
 * @param {import('../../entities/types').RecordValues} draft.values Only the fields that the user changed.
 * @param {DefaultChanges} [draft.defaultChanges] Only the switches that the user changed.
 * @returns {Promise<import('../../entities/types').EntityRecord>} The color. Rejects like
 *   `saveRecords`, or with an `AdminRequiredError`.
 */
export async function saveColor(
  client,
  { id = client.adapters.createUuid(), values, defaultChanges = {} },
) {
  const drafts = [{ entityType: 'color', id, values }];
  const settingsValues = getSettingsValues(getSettings(client), id, defaultChanges);
  if (Object.keys(settingsValues).length > 0) {
    drafts.push(createSettingsDraft(client, settingsValues));
  }
  const [color] = await saveRecords(client, drafts);
  return color;
}
