import { isSameDay } from 'date-fns/isSameDay';
import { isSameISOWeek } from 'date-fns/isSameISOWeek';
import { isSameYear } from 'date-fns/isSameYear';
import { lightFormat } from 'date-fns/lightFormat';

import { parseCalendarDate } from './dates';

/**
 * @param {string} instant
 * @param {string} today
 * @returns {import('./formatters').InstantStyle} The shortest style that is unambiguous.
 */
export function getRecentInstantStyle(instant, today) {
  if (isSameDay(instant, parseCalendarDate(today))) return 'time';
  return isSameYear(instant, parseCalendarDate(today)) ? 'monthDay' : 'medium';
}

function getPeriodKey(instant, startOfToday) {
  // Another device's clock can be ahead of this one's.
  if (new Date(instant) >= startOfToday) return 'today';
  return isSameISOWeek(instant, startOfToday) ? 'thisWeek' : lightFormat(instant, 'yyyy-MM');
}

/**
 * @template {{ createdAt: string }} Item
 * @param {Item[]} items Newest first.
 * @param {string} today
 * @returns {{ key: 'today' | 'thisWeek' | string, data: Item[] }[]} Older items are keyed `YYYY-MM`.
 */
export function groupByCreationPeriod(items, today) {
  const startOfToday = parseCalendarDate(today);
  const groups = [];
  for (const item of items) {
    const key = getPeriodKey(item.createdAt, startOfToday);
    if (groups.at(-1)?.key !== key) groups.push({ key, data: [] });
    groups.at(-1).data.push(item);
  }
  return groups;
}
