import fieldLimits from '../../../api/generated/fieldLimits.json';
import { getFieldDefinition } from '../../../entities';

/**
 * Describes the limits that validate an entity field.
 * @param {string} entityType
 * @param {string} fieldName
 * @param {import('./topics').TopicContext} context
 * @returns {string[]} Empty for a topic that is not about a field of a form.
 */
export function describeFieldLimits(entityType, fieldName, { t, formatters: { formatNumber } }) {
  const field = getFieldDefinition(entityType, fieldName);
  // A switch and a setting always have a value, and nothing is typed into them.
  if (!field || field.kind === 'switch' || entityType === 'settings') return [];

  const { required, maxLength, minimum, maximum, maxDecimals } = fieldLimits[entityType][fieldName];
  const rules = [t(required ? 'help.rules.required' : 'help.rules.optional')];
  if (maxLength !== undefined) {
    rules.push(t('help.rules.maxLength', { maxLength: formatNumber(maxLength) }));
  }
  if (maximum !== undefined) {
    rules.push(
      t('help.rules.range', { minimum: formatNumber(minimum), maximum: formatNumber(maximum) }),
    );
  } else if (minimum === 0) {
    rules.push(t('help.rules.notNegative'));
  }
  if (maxDecimals !== undefined) rules.push(t('help.rules.maxDecimals', { maxDecimals }));
  return rules;
}
