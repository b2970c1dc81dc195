import { parseHexInput } from '../utils/hexInput';
import { sanitizeText } from '../utils/text';
import { getFieldDefinition } from './index';

/**
 * @param {import('./types').FieldKind | undefined} kind
 * @returns {false | null} What a field of `kind` stores when it has no value.
 */
export function getEmptyValue(kind) {
  return kind === 'switch' ? false : null;
}

function normalizeValue(kind, value) {
  if (value === undefined || value === null) return getEmptyValue(kind);
  if (typeof value !== 'string') return value;
  const text = sanitizeText(value);
  if (text === '') return null;
  return kind === 'hex' ? (parseHexInput(text).hex ?? text) : text;
}

/**
 * Returns `values` in the form in which they are compared and stored, with the same keys.
 * @param {string} entityType
 * @param {import('./types').RecordValues} values
 * @returns {import('./types').RecordValues}
 */
export function normalizeValues(entityType, values) {
  const normalizedValues = {};
  for (const name of Object.keys(values)) {
    normalizedValues[name] = normalizeValue(
      getFieldDefinition(entityType, name)?.kind,
      values[name],
    );
  }
  return normalizedValues;
}
