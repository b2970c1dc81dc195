import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const taxCode = {
  entityType: 'taxCode',
  icon: 'percent-outline',
  tint: TINTS.billing,
  fields: [
    { name: 'code', kind: 'code' },
    { name: 'ratePercent', kind: 'percent' },
    { name: 'description', kind: 'text' },
  ],
  searchFields: ['code', 'description'],
  rowValueField: 'ratePercent',
  matchFields: ['description'],
  getLabel: (record) => record.code,
  getSummaryParts: (record) => [record.description],
};
