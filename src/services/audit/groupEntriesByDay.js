import { countDaysBetween, toCalendarDate } from '../../utils/dates';

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */

const RECENT_DAY_KEYS = ['today', 'yesterday'];

function formatDayTitle(date, today, { t, formatters }) {
  const key = RECENT_DAY_KEYS[countDaysBetween(date, today)];
  return t(`audit.days.${key ?? 'earlier'}`, {
    weekday: formatters.formatDate(date, 'weekday'),
    date: formatters.formatDate(date, key ? 'monthDay' : 'medium'),
  });
}

/**
 * Groups consecutive entries that were made on the same day. The order is kept, so a change that
 * arrived late starts another group for its day.
 *
 * @param {TrailEntry[]} entries
 * @param {string} today
 * @param {import('./describeValue').TextContext} context
 * @returns {{ key: string, date: string, title: string, data: TrailEntry[] }[]}
 */
export function groupEntriesByDay(entries, today, context) {
  const groups = [];
  const groupCountsByDate = {};
  for (const entry of entries) {
    const date = toCalendarDate(Date.parse(entry.at));
    if (groups.at(-1)?.date !== date) {
      groupCountsByDate[date] = (groupCountsByDate[date] ?? 0) + 1;
      const key = `${date} ${groupCountsByDate[date]}`;
      groups.push({ key, date, title: formatDayTitle(date, today, context), data: [] });
    }
    groups.at(-1).data.push(entry);
  }
  return groups;
}
