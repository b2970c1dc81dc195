import { getHistoryWindowStart } from '../utils/historyWindow';
import { sortByValue } from '../utils/sorting';
import { getSettings, listRecords } from './queryRecords';

/** Other apps store any status, and only this one of each type is shown. */
const SHOWN_STATUSES = { relatedQuote: 'approved', relatedInvoice: 'sent' };

/**
 * @typedef {object} RelatedGroup
 * @property {'relatedQuote' | 'relatedInvoice'} entityType
 * @property {import('../entities/types').EntityRecord[]} records Newest first.
 * @property {{ currencyCode: string, totalMinor: number }[]} totals One for each currency.
 */

function sumByCurrency(records, defaultCurrencyCode) {
  const totals = new Map();
  for (const record of records) {
    const currencyCode = record.currencyCode ?? defaultCurrencyCode;
    totals.set(currencyCode, (totals.get(currencyCode) ?? 0) + record.totalMinor);
  }
  return [...totals].map(([currencyCode, totalMinor]) => ({ currencyCode, totalMinor }));
}

/**
 * Lists a customer's approved quotes and sent invoices within the history window.
 *
 * @param {import('./workspaceClient').WorkspaceClient} client
 * @param {string} customerId
 * @param {string} today
 * @returns {{ groups: RelatedGroup[], shownCount: number, hiddenCount: number }} No group is empty. `hiddenCount` are older than the window.
 */
export function listRelatedRecords(client, customerId, today) {
  const { historyMonths, currencyCode } = getSettings(client);
  const startDate = getHistoryWindowStart(historyMonths, today);
  const result = { groups: [], shownCount: 0, hiddenCount: 0 };

  for (const [entityType, status] of Object.entries(SHOWN_STATUSES)) {
    const candidates = listRecords(client, entityType).filter(
      (record) => record.customerId === customerId && record.status === status,
    );
    const records = sortByValue(candidates, (record) => record.date)
      .filter((record) => startDate === null || record.date >= startDate)
      .reverse();
    result.shownCount += records.length;
    result.hiddenCount += candidates.length - records.length;
    if (records.length > 0) {
      result.groups.push({ entityType, records, totals: sumByCurrency(records, currencyCode) });
    }
  }
  return result;
}
