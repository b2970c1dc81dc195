// A form holds typed fields as text, and every other field as its stored value.
import { getEntityDefinition, getFieldKind } from './index';
import { getEmptyValue, normalizeValues } from './normalizeValues';

const TEXT_KINDS = ['text', 'suggestedText', 'multiline', 'code', 'email', 'phone', 'hex'];

/** Names of the `Formatters` functions that convert each numeric kind. */
const NUMBER_CONVERSIONS = {
  integer: { format: 'formatNumberInput', parse: 'parseInteger' },
  percent: { format: 'formatNumberInput', parse: 'parsePercent' },
  money: { format: 'formatMoneyInput', parse: 'parseMoney' },
};

function toFormValue(kind, value, formatters) {
  const conversion = NUMBER_CONVERSIONS[kind];
  if (conversion) return value === null ? '' : formatters[conversion.format](value);
  return value ?? (TEXT_KINDS.includes(kind) ? '' : getEmptyValue(kind));
}

/**
 * @param {string} entityType
 * @param {import('./types').RecordValues} values
 * @param {import('../utils/formatters').Formatters} formatters
 * @returns {import('./types').RecordValues} One entry for every field of `entityType`.
 */
export function toFormValues(entityType, values, formatters) {
  return Object.fromEntries(
    getEntityDefinition(entityType).fields.map((field) => [
      field.name,
      toFormValue(getFieldKind(field, values), values[field.name] ?? null, formatters),
    ]),
  );
}

/**
 * @param {string} entityType
 * @param {import('./types').RecordValues} formValues
 * @param {import('../utils/formatters').Formatters} formatters
 * @returns {{ values: import('./types').RecordValues, fieldErrors: import('./types').FieldErrors }}
 *   Normalized values. A number that cannot be parsed is null and has an error.
 */
export function parseFormValues(entityType, formValues, formatters) {
  const values = {};
  const fieldErrors = {};
  for (const field of getEntityDefinition(entityType).fields) {
    const formValue = formValues[field.name];
    const conversion = NUMBER_CONVERSIONS[getFieldKind(field, formValues)];
    const { value, error } = conversion
      ? formatters[conversion.parse](formValue)
      : { value: formValue };
    values[field.name] = value;
    if (error) fieldErrors[field.name] = error;
  }
  return { values: normalizeValues(entityType, values), fieldErrors };
}
