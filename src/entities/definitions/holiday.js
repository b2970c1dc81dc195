import { countDaysBetween, getNextOccurrence } from '../../utils/dates';
import { TINTS } from '../tints';

/** @type {import('../types').EntityDefinition} */
export const holiday = {
  entityType: 'holiday',
  icon: 'calendar-star-outline',
  tint: TINTS.work,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'date', kind: 'date' },
    { name: 'recurringYearly', kind: 'switch' },
  ],
  searchFields: ['name'],
  matchFields: ['name', 'date'],
  getLabel: (record) => record.name,
  /** Upcoming holidays come first, nearest first; past ones follow in date order. */
  getSortValue(record, today) {
    const nextDate = getNextOccurrence(record, today);
    return nextDate ? `0${nextDate}` : `1${record.date}`;
  },
  getSummaryParts(record, { t, formatters, today }) {
    const nextDate = getNextOccurrence(record, today);
    if (!nextDate) return [formatters.formatDate(record.date), t('entities.holiday.past')];
    const count = countDaysBetween(today, nextDate);
    return [
      formatters.formatDate(nextDate, 'weekday'),
      count === 0 ? t('entities.holiday.today') : t('entities.holiday.inDays', { count }),
    ];
  },
  getRowTag: ({ recurringYearly }, t) =>
    recurringYearly
      ? { label: t('entities.holiday.yearly'), icon: 'repeat', tone: 'primary' }
      : null,
};
