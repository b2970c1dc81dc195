import { getEntityDefinition } from '../entities';
import { findMissingUnitField } from '../entities/unitFields';

/** @typedef {import('../entities/types').RecordValues} RecordValues */

function listFieldNames(entityType) {
  return [...getEntityDefinition(entityType).fields.map((field) => field.name), 'active'];
}

/**
 * Returns the editable fields of `record` that have a value.
 *
 * @param {string} entityType
 * @param {RecordValues} record
 * @returns {RecordValues}
 */
export function getFilledValues(entityType, record) {
  const values = {};
  for (const name of listFieldNames(entityType)) {
    if (record[name] !== null && record[name] !== undefined) values[name] = record[name];
  }
  return values;
}

/**
 * Returns the editable fields, `deleted` included, in which two versions of a record differ.
 *
 * @param {string} entityType
 * @param {RecordValues} oldRecord
 * @param {RecordValues} newRecord
 * @returns {{ oldValues: RecordValues, newValues: RecordValues }}
 */
export function diffValues(entityType, oldRecord, newRecord) {
  const oldValues = {};
  const newValues = {};
  for (const name of [...listFieldNames(entityType), 'deleted']) {
    const oldValue = oldRecord[name] ?? null;
    const newValue = newRecord[name] ?? null;
    if (oldValue === newValue) continue;
    oldValues[name] = oldValue;
    newValues[name] = newValue;
  }
  return { oldValues, newValues };
}

/**
 * Returns the fields that the user changed in a form. Leaving out the others keeps another
 * device's edits of them, except that a changed number is saved with the unit it was typed in.
 *
 * @param {string} entityType
 * @param {RecordValues} openedValues
 * @param {RecordValues} formValues
 * @returns {RecordValues}
 */
export function getEditedValues(entityType, openedValues, formValues) {
  const { newValues } = diffValues(entityType, openedValues, { ...openedValues, ...formValues });
  const unitFieldName = findMissingUnitField(entityType, newValues);
  return unitFieldName ? { ...newValues, [unitFieldName]: formValues[unitFieldName] } : newValues;
}
