import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const color = {
  entityType: 'color',
  icon: 'palette-outline',
  tint: TINTS.appearance,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'hex', kind: 'hex' },
  ],
  searchFields: ['name', 'hex'],
  getLabel: (record) => record.name,
  getSummaryParts: (record) => [record.hex],
};
