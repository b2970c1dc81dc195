import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const employee = {
  entityType: 'employee',
  icon: 'account-group-outline',
  tint: TINTS.people,
  hasInitials: true,
  firstCode: 'E001',
  fields: [
    { name: 'code', kind: 'code', section: 'basics' },
    { name: 'firstName', kind: 'text', autoCapitalize: 'words' },
    { name: 'lastName', kind: 'text', autoCapitalize: 'words' },
    {
      name: 'categoryId',
      kind: 'reference',
      target: 'employeeCategory',
      defaultSetting: 'defaultEmployeeCategoryId',
    },
    {
      name: 'colorId',
      kind: 'reference',
      target: 'color',
      defaultSetting: 'defaultEmployeeColorId',
    },
    { name: 'email', kind: 'email', section: 'contact' },
    { name: 'phone', kind: 'phone' },
    { name: 'hourlyCost', kind: 'money', section: 'employment' },
    { name: 'startDate', kind: 'date' },
  ],
  searchFields: ['code', 'firstName', 'lastName', 'email', 'phone'],
  matchFields: ['firstName', 'lastName'],
  getLabel: ({ firstName, lastName }) => `${firstName ?? ''} ${lastName ?? ''}`.trim(),
  getSummaryParts: ({ code, categoryId }, { getReferenceLabel }) => [
    code,
    categoryId && getReferenceLabel('employeeCategory', categoryId),
  ],
};
