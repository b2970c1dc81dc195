import { getEntityDefinition, getFieldDefinition } from '../../entities';
import { formatFieldValue } from '../../entities/formatFieldValue';
import { getEntityName, getEntityTitle, getFieldLabel } from '../../entities/labels';

/** The entity types of the entries that the server writes. They have no records or definitions. */
export const ACCOUNT_ENTITY_TYPES = ['workspace', 'member', 'appToken'];
const ACCOUNT_ENUM_FIELD_NAMES = ['role', 'access'];

/** @typedef {Pick<import('../../entities/types').FormatContext, 't' | 'formatters'>} TextContext */
/** @typedef {import('../auditEntries').TrailEntry['recordLabels']} RecordLabels */

/**
 * @typedef {object} DescribedValue
 * @property {string} text "Not set" for an empty value.
 * @property {boolean} isEmpty
 * @property {string} [hex] Set for a color, which is shown as a chip.
 */

const isAccountType = (entityType) => ACCOUNT_ENTITY_TYPES.includes(entityType);

/**
 * @param {string} entityType
 * @param {TextContext['t']} t
 * @returns {string} The singular name of any type in the trail.
 */
export function getAuditedTypeName(entityType, t) {
  return isAccountType(entityType)
    ? t(`audit.accountTypes.${entityType}.name`)
    : getEntityName(entityType, t);
}

/**
 * @param {string} entityType
 * @param {TextContext['t']} t
 * @returns {string} The plural title of any type in the trail.
 */
export function getAuditedTypeTitle(entityType, t) {
  return isAccountType(entityType)
    ? t(`audit.accountTypes.${entityType}.title`)
    : getEntityTitle(entityType, t);
}

/**
 * @param {string} entityType
 * @param {string} fieldName
 * @param {TextContext['t']} t
 * @returns {string}
 */
export function getAuditedFieldLabel(entityType, fieldName, t) {
  return isAccountType(entityType)
    ? t(`audit.accountFields.${fieldName}`, { defaultValue: fieldName })
    : getFieldLabel(entityType, fieldName, t);
}

/**
 * @param {string} entityType
 * @param {string[]} fieldNames
 * @returns {string[]} In editor order, followed by the fields that the definition lacks.
 */
export function sortFieldNames(entityType, fieldNames) {
  const definedNames = getEntityDefinition(entityType)?.fields.map((field) => field.name) ?? [];
  const orderedNames = new Set([...definedNames, 'name', ...fieldNames]);
  return [...orderedNames].filter((name) => fieldNames.includes(name));
}

/**
 * @param {import('../../entities/types').RecordValues & { entityType: string }} record
 * @param {string} fieldName
 * @param {RecordLabels} recordLabels
 * @param {TextContext} context
 * @returns {DescribedValue}
 */
export function describeValue(record, fieldName, recordLabels, { t, formatters }) {
  const value = record[fieldName];
  const kind = getFieldDefinition(record.entityType, fieldName)?.kind;

  // A newer server's reference field has no definition here, but its target has a label.
  const hasLabel = (!kind || kind === 'reference') && Object.hasOwn(recordLabels, value);
  if (hasLabel) {
    const { name, hex } = recordLabels[value];
    return { text: name, isEmpty: false, hex };
  }
  if (isAccountType(record.entityType) && ACCOUNT_ENUM_FIELD_NAMES.includes(fieldName) && value) {
    const optionKey = `audit.accountOptions.${fieldName}.${value}`;
    return { text: t(optionKey, { defaultValue: value }), isEmpty: false };
  }

  const text = formatFieldValue(record, fieldName, {
    t,
    formatters,
    getReferenceLabel: () => undefined,
  });
  if (!text) return { text: t('common.notSet'), isEmpty: true };
  return { text, isEmpty: false, hex: kind === 'hex' ? value : undefined };
}
