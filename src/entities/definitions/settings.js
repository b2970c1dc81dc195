import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const settings = {
  entityType: 'settings',
  icon: 'cog-outline',
  tint: TINTS.tools,
  fields: [
    { name: 'mode', kind: 'enum', options: ['centralized', 'decentralized'] },
    { name: 'defaultCustomerCategoryId', kind: 'reference', target: 'customerCategory' },
    { name: 'defaultCustomerColorId', kind: 'reference', target: 'color' },
    { name: 'defaultEmployeeCategoryId', kind: 'reference', target: 'employeeCategory' },
    { name: 'defaultEmployeeColorId', kind: 'reference', target: 'color' },
    {
      name: 'addressFormat',
      kind: 'enum',
      options: [
        'streetFirst',
        'streetFirstWithState',
        'postalCodeFirst',
        'postalCodeFirstWithState',
      ],
    },
    { name: 'imageQuality', kind: 'enum', options: ['low', 'medium', 'high'] },
    { name: 'historyMonths', kind: 'enum', options: [3, 6, 12, 24, null] },
    { name: 'language', kind: 'enum', options: [null, 'en', 'nl', 'pt'] },
    { name: 'paperSize', kind: 'enum', options: ['A4', 'Letter'] },
    { name: 'currencyCode', kind: 'text' },
  ],
  searchFields: [],
  getLabel: () => null,
};
