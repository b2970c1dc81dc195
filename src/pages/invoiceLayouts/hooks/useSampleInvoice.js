import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { addCalendarDays } from '../../../utils/dates';
import { toMinorUnits } from '../../../utils/money';

const DAYS_DUE = 30;
/** In major units, and chosen so that every tax amount is whole in any currency. */
const SAMPLE_LINES = [
  { name: 'work', quantity: 8, unitPrice: 75, ratePercent: 20 },
  { name: 'materials', quantity: 5, unitPrice: 40, ratePercent: 5 },
].map((line) => {
  const amount = line.quantity * line.unitPrice;
  return { ...line, amount, taxAmount: (amount * line.ratePercent) / 100 };
});
const SUBTOTAL = SAMPLE_LINES.reduce((sum, line) => sum + line.amount, 0);
const TAX_TOTAL = SAMPLE_LINES.reduce((sum, line) => sum + line.taxAmount, 0);

/** @typedef {{ label: string, value: string }} LabeledValue */

/**
 * Returns the text of the invoice that a preview shows, in the workspace's currency.
 * @param {boolean} showTaxBreakdown
 * @returns {{ details: LabeledValue[], lines: string[][], subtotals: LabeledValue[], total: LabeledValue }}
 */
export function useSampleInvoice(showTaxBreakdown) {
  const { t } = useTranslation();
  const { currencyCode, formatDate, formatMoney, formatNumber, formatPercent } = useFormatters();
  const today = useToday();
  const formatAmount = (amount) => formatMoney(toMinorUnits(amount, currencyCode));

  const taxRows = showTaxBreakdown
    ? SAMPLE_LINES.map(({ ratePercent, amount, taxAmount }) => ({
        label: t('invoiceLayouts.sample.taxAtRate', {
          rate: formatPercent(ratePercent),
          amount: formatAmount(amount),
        }),
        value: formatAmount(taxAmount),
      }))
    : [{ label: t('invoiceLayouts.sample.tax'), value: formatAmount(TAX_TOTAL) }];

  return {
    details: [
      { label: t('invoiceLayouts.sample.number'), value: `${formatDate(today, 'year')}-001` },
      { label: t('invoiceLayouts.sample.date'), value: formatDate(today) },
      {
        label: t('invoiceLayouts.sample.due'),
        value: formatDate(addCalendarDays(today, DAYS_DUE)),
      },
    ],
    lines: SAMPLE_LINES.map(({ name, quantity, unitPrice, amount }) => [
      t(`invoiceLayouts.sample.lines.${name}`),
      formatNumber(quantity),
      formatAmount(unitPrice),
      formatAmount(amount),
    ]),
    subtotals: [
      { label: t('invoiceLayouts.sample.subtotal'), value: formatAmount(SUBTOTAL) },
      ...taxRows,
    ],
    total: { label: t('invoiceLayouts.sample.total'), value: formatAmount(SUBTOTAL + TAX_TOTAL) },
  };
}
