import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const employeeCategory = {
  entityType: 'employeeCategory',
  icon: 'tag-outline',
  tint: TINTS.people,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'colorId', kind: 'reference', target: 'color' },
  ],
  searchFields: ['name'],
  getLabel: (record) => record.name,
  getSummaryParts: (record, { t, getReferenceCount }) => [
    t('entities.employee.count', { count: getReferenceCount(record) }),
  ],
};
