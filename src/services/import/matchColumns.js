import { getFieldLabel } from '../../entities/labels';
import { ALIASES_BY_TYPE, SHARED_ALIASES } from './headerAliases';
import { listCsvFields } from './importFields';
import { createHeaderKey, createHeaderKeys, createTranslators } from './vocabulary';

/** @typedef {import('./types').Column} Column */

/**
 * Lists every known header of `entityType`, best first: the app's labels in each language, then
 * the fields' API names and other programs' names.
 * @param {string} entityType
 * @returns {{ fieldName: string, headerKey: string }[]}
 */
export function listKnownHeaders(entityType) {
  const translators = createTranslators();
  const listLabelKeys = (name) =>
    translators.map((t) => createHeaderKey(getFieldLabel(entityType, name, t)));
  const listAliasKeys = (name) =>
    [name, ...(ALIASES_BY_TYPE[entityType]?.[name] ?? []), ...(SHARED_ALIASES[name] ?? [])].flatMap(
      createHeaderKeys,
    );

  return [listLabelKeys, listAliasKeys].flatMap((listKeys) =>
    listCsvFields(entityType).flatMap(({ name }) =>
      listKeys(name).map((headerKey) => ({ fieldName: name, headerKey })),
    ),
  );
}

/**
 * Gives each field the column with its best header. A column with values beats an empty one.
 * @param {string} entityType
 * @param {Column[]} columns
 * @returns {Column[]}
 */
export function matchColumns(entityType, columns) {
  const knownHeaders = listKnownHeaders(entityType);
  const fieldNamesByColumn = new Map();
  const matchedFieldNames = new Set();

  for (const candidates of [columns.filter(({ samples }) => samples.length > 0), columns]) {
    for (const { fieldName, headerKey } of knownHeaders) {
      if (matchedFieldNames.has(fieldName)) continue;
      const column = candidates.find(
        (candidate) => candidate.headerKey === headerKey && !fieldNamesByColumn.has(candidate),
      );
      if (!column) continue;
      fieldNamesByColumn.set(column, fieldName);
      matchedFieldNames.add(fieldName);
    }
  }
  return columns.map((column) => ({
    ...column,
    fieldName: fieldNamesByColumn.get(column) ?? null,
  }));
}

/**
 * Maps `targetColumn` to `fieldName`. The column that had this field becomes unused.
 * @param {import('./types').Table} table
 * @param {Column} targetColumn
 * @param {string | null} fieldName
 * @returns {import('./types').Table}
 */
export function assignField(table, targetColumn, fieldName) {
  const columns = table.columns.map((column) => {
    if (column === targetColumn) return { ...column, fieldName };
    return column.fieldName === fieldName ? { ...column, fieldName: null } : column;
  });
  return { ...table, columns };
}
