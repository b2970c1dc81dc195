import { getEntityDefinition, isActiveRecord } from '../entities';
import { getNextCode } from '../utils/codes';
import { sortByValue } from '../utils/sorting';
import { getRecord, getSettings, listRecords } from './queryRecords';

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */

/**
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @returns {string[]} Includes the codes of deleted records, so that those can still be restored.
 */
export function listUsedCodes(client, entityType) {
  const records = listRecords(client, entityType, { status: 'includingDeleted' });
  return records.map((record) => record.code);
}

/**
 * Returns the next free code.
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @returns {string | null} Null for a type whose codes are not numbered.
 */
export function suggestCode(client, entityType) {
  const { firstCode } = getEntityDefinition(entityType);
  if (!firstCode) return null;
  return getNextCode(listUsedCodes(client, entityType)) ?? firstCode;
}

/**
 * Returns the value that `field` has in a new record. An inactive default is not applied.
 * @param {WorkspaceClient} client
 * @param {import('../entities/types').FieldDefinition} field
 * @returns {string | boolean | null}
 */
export function getDefaultValue(client, { defaultSetting, defaultValue = null, target }) {
  const value = getSettings(client)?.[defaultSetting] ?? defaultValue;
  if (!target) return value;
  const record = getRecord(client, target, value);
  return record && isActiveRecord(record) ? value : null;
}

/**
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @returns {import('../entities/types').RecordValues} The values that a new record's form opens with.
 */
export function suggestNewValues(client, entityType) {
  return Object.fromEntries(
    getEntityDefinition(entityType).fields.map((field) => [
      field.name,
      field.kind === 'code' ? suggestCode(client, entityType) : getDefaultValue(client, field),
    ]),
  );
}

/**
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @param {string} fieldName
 * @returns {string[]} The field's distinct values, most used first.
 */
export function listValuesInUse(client, entityType, fieldName) {
  const countsByValue = new Map();
  for (const { [fieldName]: value } of listRecords(client, entityType)) {
    if (value) countsByValue.set(value, (countsByValue.get(value) ?? 0) + 1);
  }
  return sortByValue([...countsByValue.keys()], (value) => -countsByValue.get(value));
}
