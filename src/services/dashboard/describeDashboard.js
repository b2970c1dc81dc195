import { getEntityTitle } from '../../entities/labels';

/** With more categories than this, the smallest ones share the last bar. */
const MAX_CATEGORY_BAR_COUNT = 8;
const METRIC_ENTITY_TYPES = ['customer', 'employee'];

/**
 * @typedef {object} ListCount
 * @property {string | null} entityType Null for all lists together.
 * @property {string} label
 * @property {string} countText
 * @property {number} addedCount
 * @property {string} addedText
 */

/**
 * A bar or a column. `ratio` is `count` divided by the largest count of its chart.
 * @typedef {{ key: string, label: string, count: number, countText: string, ratio: number }} ChartItem
 */

/**
 * `categoryId` is null for the customers without a category, and absent on the shared bar.
 * @typedef {ChartItem & { categoryId?: string | null, hex?: string }} CategoryBar
 */

/** @typedef {ChartItem & { shortLabel: string, narrowLabel: string }} ChangeColumn */
/** @typedef {{ record: import('../../entities/types').EntityRecord, date: string, dateText: string }} UpcomingHoliday */

/**
 * What the screen and the PDF both show.
 * @typedef {object} Dashboard
 * @property {boolean} isEmpty Whether no master list has a record.
 * @property {ListCount[]} metrics
 * @property {{ title: string, emptyText: string, items: CategoryBar[] }} categories
 * @property {{ title: string, summary: string, columns: ChangeColumn[] }} changes
 * @property {{ title: string, emptyText: string, items: UpcomingHoliday[] }} holidays
 * @property {{ title: string, items: ListCount[] }} lists
 */

const sumBy = (items, key) => items.reduce((sum, item) => sum + item[key], 0);

function addChartValues(items, { formatNumber }) {
  const maxCount = Math.max(1, ...items.map((item) => item.count));
  return items.map((item) => ({
    ...item,
    countText: formatNumber(item.count),
    ratio: item.count / maxCount,
  }));
}

function describeListCount({ entityType, count, addedCount }, { t, formatters }) {
  return {
    entityType,
    label: entityType ? getEntityTitle(entityType, t) : t('dashboard.allLists'),
    countText: formatters.formatNumber(count),
    addedCount,
    addedText: t(addedCount > 0 ? 'dashboard.added' : 'dashboard.noneAdded', { count: addedCount }),
  };
}

function describeCategoryBars({ categories, uncategorizedCount }, { t, formatters }) {
  const bars = categories.map(({ category, hex, count }) => ({
    key: category.id,
    categoryId: category.id,
    label: category.name,
    hex,
    count,
  }));
  if (bars.length > MAX_CATEGORY_BAR_COUNT) {
    const smallestBars = bars.splice(MAX_CATEGORY_BAR_COUNT - 1);
    const label = t('dashboard.categories.others', { count: smallestBars.length });
    bars.push({ key: 'others', label, count: sumBy(smallestBars, 'count') });
  }
  if (uncategorizedCount > 0) {
    const label = t('entities.customerCategory.none');
    bars.push({ key: 'none', categoryId: null, label, count: uncategorizedCount });
  }
  return addChartValues(bars, formatters);
}

function describeChangeColumns({ unit, periods, includesEarlierYears }, { t, formatters }) {
  const getLabels = (startDate, isOpenEnded) => {
    if (unit === 'month') {
      return {
        label: formatters.formatDate(startDate, 'monthYear'),
        shortLabel: formatters.formatDate(startDate, 'month'),
        narrowLabel: formatters.formatDate(startDate, 'monthInitial'),
      };
    }
    const year = formatters.formatDate(startDate, 'year');
    const label = isOpenEnded ? t('dashboard.changes.upToYear', { year }) : year;
    return { label, shortLabel: label, narrowLabel: label };
  };
  const columns = periods.map(({ startDate, count }, index) => ({
    key: startDate,
    count,
    ...getLabels(startDate, includesEarlierYears && index === 0),
  }));
  return addChartValues(columns, formatters);
}

/**
 * @param {import('./dashboardFigures').DashboardFigures} figures
 * @param {import('../audit/describeValue').TextContext} context
 * @returns {Dashboard}
 */
export function describeDashboard(figures, context) {
  const { t, formatters } = context;
  const { historyMonths, lists, changes, holidays } = figures;
  const total = {
    entityType: null,
    count: sumBy(lists, 'count'),
    addedCount: sumBy(lists, 'addedCount'),
  };
  const metricLists = lists.filter(({ entityType }) => METRIC_ENTITY_TYPES.includes(entityType));

  return {
    isEmpty: total.count === 0,
    metrics: [...metricLists, total].map((list) => describeListCount(list, context)),
    categories: {
      title: t('dashboard.categories.title'),
      emptyText: t('dashboard.categories.empty'),
      items: describeCategoryBars(figures, context),
    },
    changes: {
      title: t('dashboard.changes.title'),
      summary: historyMonths
        ? t('dashboard.changes.inMonths', { total: changes.totalCount, count: historyMonths })
        : t('dashboard.changes.inTotal', { total: changes.totalCount }),
      columns: describeChangeColumns(changes, context),
    },
    holidays: {
      title: t('dashboard.holidays.title'),
      emptyText: t('dashboard.holidays.empty'),
      items: holidays.map((item) => ({ ...item, dateText: formatters.formatDate(item.date) })),
    },
    lists: {
      title: t('dashboard.lists.title'),
      items: lists.map((list) => describeListCount(list, context)),
    },
  };
}
