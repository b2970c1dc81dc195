import { getFieldDefinition, getFieldKind } from './index';
import { getOptionLabel } from './labels';

/**
 * Formats one field for display: a name for a reference, never an id.
 * @param {import('./types').RecordValues & { entityType: string }} record Besides the field, a
 *   raise's `value` needs `type`, and an amount in another currency needs `currencyCode`.
 * @param {string} fieldName
 * @param {import('./types').FormatContext} context
 * @returns {string} Empty for an empty field.
 */
export function formatFieldValue(record, fieldName, { t, formatters, getReferenceLabel }) {
  const value = record[fieldName] ?? null;
  const field = getFieldDefinition(record.entityType, fieldName);
  if (value === null && !field?.options?.includes(null)) return '';
  if (typeof value === 'boolean') return t(value ? 'common.yes' : 'common.no');

  switch (field && getFieldKind(field, record)) {
    case 'enum':
      return getOptionLabel(record.entityType, fieldName, value, t);
    case 'reference':
      return getReferenceLabel(field.target, value) ?? t('entities.values.unknownRecord');
    case 'integer':
      return formatters.formatNumber(value);
    case 'percent':
      return formatters.formatPercent(value);
    case 'money':
      return formatters.formatMoney(value, record.currencyCode);
    case 'date':
      return formatters.formatDate(value);
    case 'time':
      return formatters.formatTime(value);
    case 'fileSize':
      return formatters.formatFileSize(value);
    case 'fileKey':
      return t('entities.values.storedFile');
    default:
      return String(value);
  }
}
