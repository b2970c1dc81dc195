import { MASTER_LIST_DEFINITIONS } from '../../entities';
import { getNextOccurrence, parseCalendarDate } from '../../utils/dates';
import { getHistoryWindowStart } from '../../utils/historyWindow';
import { sortByValue } from '../../utils/sorting';
import { getSettings, listRecords } from '../queryRecords';
import { getRecordColor } from '../recordColor';
import { countChangesByPeriod } from './changeCounts';

const UPCOMING_HOLIDAY_COUNT = 3;

/** @typedef {import('../../entities/types').EntityRecord} EntityRecord */

/**
 * @typedef {object} DashboardFigures
 * @property {number | null} historyMonths
 * @property {{ entityType: string, count: number, addedCount: number }[]} lists `addedCount` is the
 *   part of `count` that was created in the history window.
 * @property {{ category: EntityRecord, hex?: string, count: number }[]} categories Those that have
 *   customers, largest first.
 * @property {number} uncategorizedCount
 * @property {import('./changeCounts').ChangeCounts} changes Each record once, at its last change.
 * @property {{ record: EntityRecord, date: string }[]} holidays The next active ones.
 */

function countCustomersByCategory(client, customers) {
  const countsById = new Map();
  for (const { categoryId } of customers) {
    countsById.set(categoryId, (countsById.get(categoryId) ?? 0) + 1);
  }
  const categories = listRecords(client, 'customerCategory')
    .filter((category) => countsById.has(category.id))
    .map((category) => ({
      category,
      hex: getRecordColor(client, category)?.hex,
      count: countsById.get(category.id),
    }));
  return {
    categories: sortByValue(categories, ({ count }) => -count),
    uncategorizedCount: countsById.get(null) ?? 0,
  };
}

function listUpcomingHolidays(client, today) {
  const holidays = listRecords(client, 'holiday', { status: 'active' })
    .map((record) => ({ record, date: getNextOccurrence(record, today) }))
    .filter(({ date }) => date !== null);
  return sortByValue(holidays, ({ date }) => date).slice(0, UPCOMING_HOLIDAY_COUNT);
}

/**
 * Computes the dashboard from the records in memory. It never reads the audit trail, so its cost
 * does not grow with the history.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {string} today
 * @returns {DashboardFigures}
 */
export function computeDashboardFigures(client, today) {
  const { historyMonths } = getSettings(client);
  const windowStart = getHistoryWindowStart(historyMonths, today);
  const startInstant = windowStart && parseCalendarDate(windowStart).toISOString();
  const isInWindow = (instant) => startInstant === null || instant >= startInstant;

  const changeInstants = [];
  const tables = MASTER_LIST_DEFINITIONS.map(({ entityType }) => {
    const table = { entityType, records: [], addedCount: 0 };
    for (const record of listRecords(client, entityType, { status: 'includingDeleted' })) {
      if (isInWindow(record.updatedAt)) changeInstants.push(record.updatedAt);
      if (record.deleted) continue;
      table.records.push(record);
      if (isInWindow(record.createdAt)) table.addedCount += 1;
    }
    return table;
  });
  const customers = tables.find(({ entityType }) => entityType === 'customer').records;

  return {
    historyMonths,
    lists: tables.map(({ entityType, records, addedCount }) => ({
      entityType,
      count: records.length,
      addedCount,
    })),
    ...countCustomersByCategory(client, customers),
    changes: countChangesByPeriod(changeInstants, windowStart, today),
    holidays: listUpcomingHolidays(client, today),
  };
}
