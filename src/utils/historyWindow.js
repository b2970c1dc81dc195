import { subMonths } from 'date-fns/subMonths';

import { parseCalendarDate, toCalendarDate } from './dates';

/**
 * @param {number | null} historyMonths
 * @param {string} today
 * @returns {string | null} The first calendar date of the history window; null for all history.
 */
export function getHistoryWindowStart(historyMonths, today) {
  if (historyMonths === null) return null;
  return toCalendarDate(subMonths(parseCalendarDate(today), historyMonths));
}
