import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const paymentTerm = {
  entityType: 'paymentTerm',
  icon: 'credit-card-clock-outline',
  tint: TINTS.billing,
  fields: [
    { name: 'name', kind: 'text', section: 'basics' },
    { name: 'daysDue', kind: 'integer' },
    { name: 'discountPercent', kind: 'percent', section: 'discount', isHalfWidth: true },
    { name: 'discountDays', kind: 'integer', isHalfWidth: true },
  ],
  searchFields: ['name'],
  getLabel: (record) => record.name,
  getSortValue: (record) => record.daysDue,
  getSummaryParts({ daysDue, discountPercent, discountDays }, { t, formatters }) {
    const dueText =
      daysDue === 0
        ? t('entities.paymentTerm.dueOnReceipt')
        : t('entities.paymentTerm.dueInDays', { count: daysDue });
    if (!discountPercent) return [dueText];
    const percent = formatters.formatPercent(discountPercent);
    if (typeof discountDays !== 'number')
      return [t('entities.paymentTerm.discount', { percent }), dueText];
    return [t('entities.paymentTerm.discountAndDue', { percent, count: discountDays, daysDue })];
  },
  validateRules: ({ daysDue, discountDays }) =>
    daysDue !== null && discountDays !== null && discountDays > daysDue
      ? { discountDays: { code: 'discount_after_due' } }
      : {},
};
