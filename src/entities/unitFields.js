// Some numbers mean nothing without another field: a raise's `value` needs its `type`, and an
// invoice's total needs its `currencyCode`.
import { getFieldDefinition } from './index';

const UNIT_FIELD_NAMES_BY_KIND = { percentOrMoney: 'type', money: 'currencyCode' };

/**
 * @param {string} entityType
 * @param {import('./types').RecordValues} values
 * @returns {string | undefined} The unit field that a number in `values` needs and `values` lacks.
 */
export function findMissingUnitField(entityType, values) {
  return Object.keys(values)
    .map((fieldName) => UNIT_FIELD_NAMES_BY_KIND[getFieldDefinition(entityType, fieldName)?.kind])
    .find((name) => name && !(name in values) && getFieldDefinition(entityType, name));
}
