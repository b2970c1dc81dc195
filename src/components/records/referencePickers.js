import { ColorPickerSheet } from '../colors/ColorPickerSheet';

/**
 * @typedef {object} PickerProps
 * @property {boolean} visible
 * @property {string} entityType The type of the records to choose from.
 * @property {string | null} value The selected id.
 * @property {(id: string | null) => void} onSelect The sheet calls `onDismiss` itself.
 * @property {() => void} onDismiss
 * @property {(initialValues?: object) => void} [onCreate] Closes the sheet and opens a new record's
 *   editor. Saving there selects the record.
 * @property {string} [title]
 * @property {string} [helpTopic]
 * @property {string | null} [defaultId] The default in Settings for this field.
 * @property {import('../../entities/types').EntityRecord} [draftRecord] The record being edited.
 */

/**
 * The entity types that have their own picker sheet. Any other type uses `RecordPickerSheet`.
 * @type {Record<string, import('react').ComponentType<PickerProps>>}
 */
export const PICKER_SHEETS_BY_ENTITY_TYPE = {
  color: ColorPickerSheet,
};
