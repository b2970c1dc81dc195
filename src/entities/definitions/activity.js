import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const activity = {
  entityType: 'activity',
  icon: 'clipboard-check-outline',
  tint: TINTS.work,
  fields: [
    { name: 'code', kind: 'code', section: 'basics' },
    { name: 'name', kind: 'text' },
    { name: 'colorId', kind: 'reference', target: 'color' },
    { name: 'defaultRateMinor', kind: 'money', section: 'billing' },
    { name: 'taxCodeId', kind: 'reference', target: 'taxCode' },
  ],
  searchFields: ['code', 'name'],
  getLabel: (record) => record.name,
  getSummaryParts: ({ code, defaultRateMinor, taxCodeId }, { formatters, getReferenceLabel }) => [
    code,
    typeof defaultRateMinor === 'number' && formatters.formatMoney(defaultRateMinor),
    taxCodeId && getReferenceLabel('taxCode', taxCodeId),
  ],
};
