import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const invoiceLayout = {
  entityType: 'invoiceLayout',
  icon: 'invoice-text-outline',
  tint: TINTS.billing,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'paperSize', kind: 'enum', options: ['A4', 'Letter'], defaultSetting: 'paperSize' },
    { name: 'logoImageId', kind: 'reference', target: 'image' },
    { name: 'headerText', kind: 'multiline' },
    { name: 'footerText', kind: 'multiline' },
    { name: 'showTaxBreakdown', kind: 'switch' },
  ],
  searchFields: ['name'],
  getLabel: (record) => record.name,
  getSummaryParts: ({ paperSize, showTaxBreakdown }, { t }) => [
    paperSize,
    showTaxBreakdown && t('entities.invoiceLayout.withTaxBreakdown'),
  ],
};
