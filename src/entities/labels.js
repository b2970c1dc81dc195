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
