import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const resource = {
  entityType: 'resource',
  icon: 'toolbox-outline',
  tint: TINTS.work,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'kind', kind: 'suggestedText' },
    { name: 'capacity', kind: 'integer' },
    { name: 'colorId', kind: 'reference', target: 'color' },
  ],
  searchFields: ['name', 'kind'],
  getLabel: (record) => record.name,
  getSummaryParts: ({ kind, capacity }, { t, formatters }) => [
    kind,
    typeof capacity === 'number' &&
      t('entities.resource.capacity', { capacity: formatters.formatNumber(capacity) }),
  ],
};
