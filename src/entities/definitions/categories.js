import { TINTS } from '../tints';

/**
 * @param {string} entityType
 * @param {string} memberType The entity type whose records the category groups.
 * @returns {import('../types').EntityDefinition}
 */
function defineCategory(entityType, memberType) {
  return {
    entityType,
    icon: 'tag-outline',
    tint: TINTS.people,
    fields: [
      { name: 'name', kind: 'text' },
      { name: 'colorId', kind: 'reference', target: 'color' },
    ],
    searchFields: ['name'],
    getLabel: (record) => record.name,
    getSummaryParts: (record, { t, getReferenceCount }) => [
      t(`entities.${memberType}.count`, { count: getReferenceCount(record) }),
    ],
  };
}

export const customerCategory = defineCategory('customerCategory', 'customer');
export const employeeCategory = defineCategory('employeeCategory', 'employee');
