import { TINTS } from '../tints';

/**
 * Quotes and invoices have the same fields. Other suite apps write them; this app only reads them.
 * @returns {import('../types').EntityDefinition}
 */
function defineRelatedRecord(entityType, icon) {
  return {
    entityType,
    icon,
    tint: TINTS.billing,
    fields: [
      { name: 'number', kind: 'text' },
      { name: 'customerId', kind: 'reference', target: 'customer' },
      { name: 'date', kind: 'date' },
      { name: 'totalMinor', kind: 'money' },
      { name: 'currencyCode', kind: 'text' },
      { name: 'status', kind: 'text' },
    ],
    searchFields: ['number'],
    rowValueField: 'totalMinor',
    getLabel: (record) => record.number,
    getSummaryParts: ({ date }, { formatters }) => [date && formatters.formatDate(date)],
  };
}

export const relatedQuote = defineRelatedRecord('relatedQuote', 'file-sign');
export const relatedInvoice = defineRelatedRecord('relatedInvoice', 'receipt-text-outline');
