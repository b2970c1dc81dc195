import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { eachYearOfInterval } from 'date-fns/eachYearOfInterval';
import { subMonths } from 'date-fns/subMonths';

import { parseCalendarDate, toCalendarDate } from '../../utils/dates';

/** The longest history window, 24 months, touches this many calendar months. */
const MAX_MONTH_COUNT = 25;
const MAX_YEAR_COUNT = 6;
/** Without a history window, a young workspace still gets a chart of this many months. */
const MIN_MONTH_COUNT = 12;

/**
 * @typedef {object} ChangeCounts
 * @property {'month' | 'year'} unit
 * @property {{ startDate: string, count: number }[]} periods Oldest first, up to the current one.
 * @property {boolean} includesEarlierYears Whether the first period also holds all before it.
 * @property {number} totalCount
 */

function findChartStart(instants, today) {
  const latestStart = subMonths(parseCalendarDate(today), MIN_MONTH_COUNT - 1).toISOString();
  return new Date(
    instants.reduce((earliest, instant) => (instant < earliest ? instant : earliest), latestStart),
  );
}

/**
 * Counts `instants` by local calendar month, or by year when there would be too many months.
 *
 * @param {string[]} instants RFC 3339 UTC, none before `windowStart`.
 * @param {string | null} windowStart A calendar date; null for all history.
 * @param {string} today
 * @returns {ChangeCounts}
 */
export function countChangesByPeriod(instants, windowStart, today) {
  const start = windowStart ? parseCalendarDate(windowStart) : findChartStart(instants, today);
  const end = parseCalendarDate(today);
  const unit = differenceInCalendarMonths(end, start) < MAX_MONTH_COUNT ? 'month' : 'year';
  const periodStarts =
    unit === 'month'
      ? eachMonthOfInterval({ start, end })
      : eachYearOfInterval({ start, end }).slice(-MAX_YEAR_COUNT);

  // Instants are compared as text, which is much faster than parsing each.
  const startInstants = periodStarts.map((date) => date.toISOString());
  const periods = periodStarts.map((date) => ({ startDate: toCalendarDate(date), count: 0 }));
  for (const instant of instants) {
    let index = periods.length - 1;
    while (index > 0 && instant < startInstants[index]) index -= 1;
    periods[index].count += 1;
  }
  return {
    unit,
    periods,
    includesEarlierYears: start < periodStarts[0],
    totalCount: instants.length,
  };
}
