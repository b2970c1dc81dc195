import { getEntityDefinition, getRecordLabel } from './index';

// A newer server may send entity types, fields and enum values that have no translation. Each
// function then returns the raw name.

/** @typedef {import('./types').FormatContext['t']} Translate */

/**
 * @param {string} entityType
 * @param {Translate} t
 * @returns {string} The singular name, such as "Tax code".
 */
export function getEntityName(entityType, t) {
  return t(`entities.${entityType}.name`, { defaultValue: entityType });
}

/**
 * @param {string} entityType
 * @param {Translate} t
 * @returns {string} The title of the type's list, such as "Tax codes".
 */
export function getEntityTitle(entityType, t) {
  return t(`entities.${entityType}.title`, { defaultValue: entityType });
}

/**
 * @param {string} entityType
 * @param {string} fieldName
 * @param {Translate} t
 * @returns {string}
 */
export function getFieldLabel(entityType, fieldName, t) {
  return t([`entities.${entityType}.fields.${fieldName}`, `entities.sharedFields.${fieldName}`], {
    defaultValue: fieldName,
  });
}

/**
 * @param {string} entityType
 * @param {string} fieldName
 * @param {string | number | null} value One of the enum field's options.
 * @param {Translate} t
 * @returns {string}
 */
export function getOptionLabel(entityType, fieldName, value, t) {
  return t(`entities.${entityType}.options.${fieldName}.${value}`, { defaultValue: String(value) });
}

/**
 * @param {{ record: { entityType: string } }[]} references From records other than the settings.
 * @param {Translate} t
 * @returns {string} Such as "Used by 62 customers", or "Used by 70 records" for mixed types.
 */
export function getUsedByText(references, t) {
  if (references.length === 0) return t('records.inUse.usedBySettings');
  const { entityType } = references[0].record;
  const isSingleType = references.every(({ record }) => record.entityType === entityType);
  return t(isSingleType ? `entities.${entityType}.usedBy` : 'records.inUse.usedBy', {
    count: references.length,
  });
}

/**
 * @param {string} entityType
 * @param {import('./types').EntityRecord | undefined} record
 * @param {Translate} t
 * @returns {string} The record's label, or else the name of its type.
 */
export function getRecordTitle(entityType, record, t) {
  return (record && getRecordLabel(record)) || getEntityName(entityType, t);
}

/**
 * @param {import('./types').EntityRecord} record
 * @returns {{ name: string, hex?: string, code?: string }} A value of an audit entry's `recordLabels`.
 */
export function createAuditLabel(record) {
  const label = { name: getRecordLabel(record) };
  if (record.hex) label.hex = record.hex;
  if (record.code) label.code = record.code;
  return label;
}

/**
 * Labels every record that a reference field of `valueSets` points to.
 * @param {string} entityType
 * @param {import('./types').RecordValues[]} valueSets
 * @param {(entityType: string, id: string) => import('./types').EntityRecord | undefined} findRecord
 * @returns {Record<string, ReturnType<typeof createAuditLabel>>} By id.
 */
export function createReferenceLabels(entityType, valueSets, findRecord) {
  const labels = {};
  for (const field of getEntityDefinition(entityType).fields) {
    if (field.kind !== 'reference') continue;
    for (const values of valueSets) {
      const id = values[field.name];
      const target = id && findRecord(field.target, id);
      if (target) labels[id] = createAuditLabel(target);
    }
  }
  return labels;
}
