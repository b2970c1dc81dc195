import { endOfDay } from 'date-fns/endOfDay';

import { addCalendarDays, parseCalendarDate } from '../../utils/dates';
import { getHistoryWindowStart } from '../../utils/historyWindow';
import { getAuditedTypeTitle } from './describeValue';
import { createEntryMatcher } from './searchEntries';

/** @typedef {import('./describeValue').TextContext} TextContext */

/**
 * The last `count` days or months, all dates, or a range of calendar dates with an optional start.
 *
 * @typedef {{ type: 'days' | 'months', count: number } | { type: 'all' }
 *   | { type: 'custom', fromDate: string | null, toDate: string }} Period
 */

/**
 * What the user has chosen on the Audit trail screen.
 *
 * @typedef {object} AuditSelection
 * @property {string} query
 * @property {string | null} entityType
 * @property {{ id: string, name: string } | null} author
 * @property {Period} period
 * @property {boolean} isFlagged
 * @property {boolean} hasConflicts
 */

/** @type {AuditSelection} */
export const UNFILTERED_SELECTION = {
  query: '',
  entityType: null,
  author: null,
  period: { type: 'all' },
  isFlagged: false,
  hasConflicts: false,
};

/**
 * @param {number | null} historyMonths
 * @returns {Period}
 */
export function getHistoryWindowPeriod(historyMonths) {
  return historyMonths ? { type: 'months', count: historyMonths } : { type: 'all' };
}

/**
 * @param {Period} period
 * @param {string} today
 * @returns {{ fromDate: string | null, toDate: string | null }} Inclusive.
 */
export function getPeriodDates(period, today) {
  switch (period.type) {
    case 'days':
      return { fromDate: addCalendarDays(today, 1 - period.count), toDate: null };
    case 'months':
      return { fromDate: getHistoryWindowStart(period.count, today), toDate: null };
    case 'custom':
      return { fromDate: period.fromDate, toDate: period.toDate };
    default:
      return { fromDate: null, toDate: null };
  }
}

/**
 * @param {AuditSelection} selection
 * @param {string} today
 * @param {TextContext} context
 * @returns {import('../auditEntries').AuditFilter} Days start and end in the device's time zone.
 */
export function createAuditFilter(selection, today, context) {
  const { query, entityType, author, period, isFlagged, hasConflicts } = selection;
  const { fromDate, toDate } = getPeriodDates(period, today);
  return {
    entityType: entityType ?? undefined,
    userId: author?.id,
    from: fromDate ? parseCalendarDate(fromDate).toISOString() : undefined,
    to: toDate ? endOfDay(parseCalendarDate(toDate)).toISOString() : undefined,
    isFlagged,
    hasConflicts,
    predicate: query.trim() ? createEntryMatcher(query, context) : undefined,
  };
}

/**
 * @param {Period} period
 * @param {TextContext} context
 * @returns {string}
 */
export function describePeriod(period, { t, formatters }) {
  if (period.type === 'days' && period.count === 1) return t('audit.periods.today');
  if (period.type !== 'custom') return t(`audit.periods.${period.type}`, { count: period.count });
  const to = formatters.formatDate(period.toDate);
  if (period.fromDate === null) return t('audit.periods.until', { to });
  if (period.fromDate === period.toDate) return to;
  return t('audit.periods.between', { from: formatters.formatDate(period.fromDate), to });
}

/**
 * Names the dates of `period`, since "Last 7 days" would not stay true on paper.
 *
 * @param {Period} period
 * @param {string} today
 * @param {TextContext} context
 * @returns {string}
 */
export function describePeriodDates(period, today, context) {
  if (period.type === 'all') return describePeriod(period, context);
  const { fromDate, toDate } = getPeriodDates(period, today);
  return describePeriod({ type: 'custom', fromDate, toDate: toDate ?? today }, context);
}

function getWarningsKey({ isFlagged, hasConflicts }) {
  if (isFlagged) return hasConflicts ? 'flaggedConflicts' : 'flagged';
  return hasConflicts ? 'conflicts' : 'allEntries';
}

/**
 * Names each part of `selection`, for the filter chips and the heading of an export.
 *
 * @param {AuditSelection} selection
 * @param {TextContext} context
 * @returns {{ list: string, user: string, period: string, warnings: string }}
 */
export function describeSelection(selection, context) {
  const { t } = context;
  const { entityType, author, period } = selection;
  return {
    list: entityType ? getAuditedTypeTitle(entityType, t) : t('audit.filters.allLists'),
    user: author?.name ?? t('audit.filters.allUsers'),
    period: describePeriod(period, context),
    warnings: t(`audit.filters.${getWarningsKey(selection)}`),
  };
}
