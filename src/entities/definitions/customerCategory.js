import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const customerCategory = {
  entityType: 'customerCategory',
  icon: 'tag-outline',
  tint: TINTS.people,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'colorId', kind: 'reference', target: 'color' },
  ],
  searchFields: ['name'],
  getLabel: (record) => record.name,
  getSummaryParts: (record, { t, getReferenceCount }) => [
    t('entities.customer.count', { count: getReferenceCount(record) }),
  ],
};
