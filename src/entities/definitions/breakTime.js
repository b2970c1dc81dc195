import { countMinutesBetween } from '../../utils/dates';
import { TINTS } from '../tints';

function formatDuration(minuteCount, t) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) return t('entities.breakTime.minutes', { minutes });
  if (minutes === 0) return t('entities.breakTime.hours', { hours });
  return t('entities.breakTime.hoursAndMinutes', { hours, minutes });
}

/** @type {import('../types').EntityDefinition} */
export const breakTime = {
  entityType: 'breakTime',
  icon: 'coffee-outline',
  tint: TINTS.work,
  fields: [
    { name: 'name', kind: 'text' },
    { name: 'start', kind: 'time' },
    { name: 'end', kind: 'time' },
    { name: 'paid', kind: 'switch' },
  ],
  searchFields: ['name'],
  getLabel: (record) => record.name,
  getSortValue: (record) => record.start,
  getSummaryParts: ({ start, end }, { t, formatters }) => [
    formatters.formatTimeRange(start, end),
    formatDuration(countMinutesBetween(start, end), t),
  ],
  getRowTag: ({ paid }, t) =>
    paid
      ? { label: t('entities.breakTime.paid'), tone: 'success' }
      : { label: t('entities.breakTime.unpaid') },
  validateRules: ({ start, end }) =>
    start && end && end <= start ? { end: { code: 'end_before_start' } } : {},
};
