import fieldLimits from '../api/generated/fieldLimits.json';
import validators from '../api/generated/validators.cjs';
import { getEntityDefinition, getFieldDefinition } from './index';
import { getEmptyValue } from './normalizeValues';

const ERROR_CODES_BY_KIND = {
  date: 'invalid_date',
  email: 'invalid_email',
  enum: 'invalid_option',
  hex: 'invalid_hex',
  integer: 'not_integer',
  money: 'not_integer',
  reference: 'reference_not_found',
  time: 'invalid_time',
};

/**
 * @param {string} entityType
 * @param {string} fieldName
 * @returns {boolean}
 */
export function isFieldRequired(entityType, fieldName) {
  return fieldLimits[entityType][fieldName].required;
}

function createRangeError({ minimum, maximum }, value) {
  if (maximum !== undefined) return { code: 'out_of_range', params: { minimum, maximum } };
  if (value > minimum) return { code: 'too_large' };
  return { code: minimum === 0 ? 'negative' : 'invalid_field' };
}

function createFieldError({ entityType, fieldName, keyword, value }) {
  const limits = fieldLimits[entityType][fieldName];
  if (value === null) return { code: 'required' };
  switch (keyword) {
    case 'maxLength':
      return { code: 'too_long', params: { maxLength: limits.maxLength } };
    case 'minimum':
    case 'maximum':
      return createRangeError(limits, value);
    case 'x-maxDecimals':
      return { code: 'too_many_decimals', params: { count: limits.maxDecimals } };
    default: {
      const { kind } = getFieldDefinition(entityType, fieldName);
      return { code: ERROR_CODES_BY_KIND[kind] ?? 'invalid_field' };
    }
  }
}

/**
 * Checks a whole record against the server's schema and the type's cross-field rules.
 * @param {string} entityType
 * @param {import('./types').RecordValues} record Normalized values. A missing key is an empty field.
 * @returns {import('./types').FieldErrors} One error per invalid field; empty when valid.
 */
export function validateFields(entityType, record) {
  const { fields, validateRules } = getEntityDefinition(entityType);
  const values = {};
  for (const { name, kind } of fields) {
    values[name] = record[name] === undefined ? getEmptyValue(kind) : record[name];
  }

  const fieldErrors = {};
  const validateSchema = validators[entityType];
  if (!validateSchema(values)) {
    for (const { instancePath, keyword } of validateSchema.errors) {
      const fieldName = instancePath.slice(1);
      fieldErrors[fieldName] ??= createFieldError({
        entityType,
        fieldName,
        keyword,
        value: values[fieldName],
      });
    }
  }
  return { ...fieldErrors, ...validateRules?.(values) };
}
