import { activity } from './definitions/activity';
import { breakTime } from './definitions/breakTime';
import { customerCategory, employeeCategory } from './definitions/categories';
import { color } from './definitions/color';
import { customer } from './definitions/customer';
import { document } from './definitions/document';
import { employee } from './definitions/employee';
import { holiday } from './definitions/holiday';
import { image } from './definitions/image';
import { invoiceLayout } from './definitions/invoiceLayout';
import { paymentTerm } from './definitions/paymentTerm';
import { raise } from './definitions/raise';
import { relatedInvoice, relatedQuote } from './definitions/relatedRecords';
import { resource } from './definitions/resource';
import { settings } from './definitions/settings';
import { taxCode } from './definitions/taxCode';

/**
 * The entity types that have a master list.
 * @type {import('./types').EntityDefinition[]}
 */
export const MASTER_LIST_DEFINITIONS = [
  customer,
  customerCategory,
  employee,
  employeeCategory,
  activity,
  resource,
  holiday,
  breakTime,
  paymentTerm,
  taxCode,
  raise,
  invoiceLayout,
  color,
  image,
];

/** @type {import('./types').EntityDefinition[]} */
export const ENTITY_DEFINITIONS = [
  ...MASTER_LIST_DEFINITIONS,
  document,
  relatedQuote,
  relatedInvoice,
  settings,
];

const DEFINITIONS_BY_TYPE = new Map(
  ENTITY_DEFINITIONS.map((definition) => [definition.entityType, definition]),
);
const FIELD_MAPS_BY_TYPE = new Map(
  ENTITY_DEFINITIONS.map(({ entityType, fields }) => [
    entityType,
    new Map(fields.map((field) => [field.name, field])),
  ]),
);

/**
 * @param {string} entityType
 * @returns {import('./types').EntityDefinition | undefined} Undefined for an unknown `entityType`.
 */
export function getEntityDefinition(entityType) {
  return DEFINITIONS_BY_TYPE.get(entityType);
}

/**
 * @param {string} entityType
 * @param {string} fieldName
 * @returns {import('./types').FieldDefinition | undefined} Undefined for a shared or unknown field.
 */
export function getFieldDefinition(entityType, fieldName) {
  return FIELD_MAPS_BY_TYPE.get(entityType)?.get(fieldName);
}

/**
 * Returns the kind that `field` has in `record`, resolving `percentOrMoney`.
 * @param {import('./types').FieldDefinition} field
 * @param {import('./types').RecordValues} record
 * @returns {import('./types').FieldKind}
 */
export function getFieldKind(field, record) {
  if (field.kind !== 'percentOrMoney') return field.kind;
  return record.type === 'amount' ? 'money' : 'percent';
}

/**
 * @param {import('./types').EntityRecord} record
 * @returns {string} Empty for the settings record and for an unknown entity type.
 */
export function getRecordLabel(record) {
  return getEntityDefinition(record.entityType)?.getLabel(record) ?? '';
}

/**
 * @param {import('./types').EntityRecord} record
 * @returns {boolean} False for a deleted record, whatever its `active` field holds.
 */
export function isActiveRecord(record) {
  return record.active && !record.deleted;
}
