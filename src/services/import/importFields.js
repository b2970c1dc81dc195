import { getEntityDefinition, getFieldDefinition } from '../../entities';
import { isFieldRequired } from '../../entities/validateFields';

/** @typedef {import('../../entities/types').FieldDefinition} FieldDefinition */
/** @typedef {import('./types').Table} Table */

/** @type {FieldDefinition[]} */
const STATUS_FIELDS = [
  { name: 'active', kind: 'switch' },
  { name: 'deleted', kind: 'switch' },
];

/**
 * @param {string} entityType
 * @returns {boolean} False for a type whose records hold a file, which a CSV row cannot.
 */
export function isImportable(entityType) {
  return !getFieldDefinition(entityType, 'fileKey');
}

/**
 * @param {string} entityType
 * @returns {FieldDefinition[]} The fields that a CSV column can hold.
 */
export function listCsvFields(entityType) {
  const { fields } = getEntityDefinition(entityType);
  return [...fields.filter((field) => field.kind !== 'fileKey'), ...STATUS_FIELDS];
}

/**
 * @param {string} entityType
 * @returns {string[]} The fields by which a row without a code matches a record.
 */
export function getMatchFieldNames(entityType) {
  return getEntityDefinition(entityType).matchFields ?? ['name'];
}

/**
 * @param {Table} table
 * @returns {import('./types').MappedColumn[]} The used columns, in the order of their fields.
 */
export function listMappedColumns({ entityType, columns }) {
  return listCsvFields(entityType).flatMap((field) => {
    const column = columns.find(({ fieldName }) => fieldName === field.name);
    return column ? [{ ...column, field }] : [];
  });
}

const isMapped = ({ columns }, name) => columns.some(({ fieldName }) => fieldName === name);

/**
 * @param {Table} table
 * @returns {boolean} Whether the used columns say which record a row is.
 */
export function canIdentifyRows(table) {
  return (
    isMapped(table, 'code') ||
    getMatchFieldNames(table.entityType).every((name) => isMapped(table, name))
  );
}

/**
 * @param {Table} table
 * @returns {string[]} The fields without a column that a new record needs.
 */
export function listMissingFieldNames(table) {
  const { entityType } = table;
  const hasDefault = ({ kind, defaultValue, defaultSetting }) =>
    kind === 'code' ? canIdentifyRows(table) : Boolean(defaultValue ?? defaultSetting);
  const names = getEntityDefinition(entityType)
    .fields.filter((field) => isFieldRequired(entityType, field.name) && !hasDefault(field))
    .map((field) => field.name)
    .filter((name) => !isMapped(table, name));
  // Codes are generated as soon as the missing name has a column.
  const isNameMissing = getMatchFieldNames(entityType).some((name) => names.includes(name));
  return isNameMissing ? names.filter((name) => name !== 'code') : names;
}
