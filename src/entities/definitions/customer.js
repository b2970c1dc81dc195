import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const customer = {
  entityType: 'customer',
  icon: 'storefront-outline',
  tint: TINTS.people,
  hasInitials: true,
  firstCode: 'C001',
  fields: [
    { name: 'code', kind: 'code', section: 'basics' },
    { name: 'name', kind: 'text', autoCapitalize: 'words' },
    {
      name: 'categoryId',
      kind: 'reference',
      target: 'customerCategory',
      defaultSetting: 'defaultCustomerCategoryId',
    },
    {
      name: 'colorId',
      kind: 'reference',
      target: 'color',
      defaultSetting: 'defaultCustomerColorId',
    },
    { name: 'street', kind: 'text', autoCapitalize: 'words', section: 'address' },
    { name: 'city', kind: 'text', autoCapitalize: 'words', isHalfWidth: true },
    { name: 'state', kind: 'text', autoCapitalize: 'words', isHalfWidth: true },
    { name: 'postalCode', kind: 'text', autoCapitalize: 'characters', isHalfWidth: true },
    { name: 'country', kind: 'text', autoCapitalize: 'words', isHalfWidth: true },
    { name: 'contactName', kind: 'text', autoCapitalize: 'words', section: 'contact' },
    { name: 'email', kind: 'email' },
    { name: 'phone', kind: 'phone' },
    { name: 'taxCodeId', kind: 'reference', target: 'taxCode', section: 'billing' },
    { name: 'paymentTermId', kind: 'reference', target: 'paymentTerm' },
    { name: 'vatNumber', kind: 'text', autoCapitalize: 'characters' },
    { name: 'notes', kind: 'multiline', section: 'other' },
  ],
  searchFields: ['code', 'name', 'city', 'contactName', 'email', 'phone'],
  getLabel: (record) => record.name,
  getSummaryParts: ({ code, categoryId }, { getReferenceLabel }) => [
    code,
    categoryId && getReferenceLabel('customerCategory', categoryId),
  ],
};
