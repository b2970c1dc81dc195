import fieldLimits from '../../api/generated/fieldLimits.json';
import { TINTS } from '../tints';

const MAX_RAISE_PERCENT = fieldLimits.raise.value.maxPercent;

function formatHours({ fromTime, toTime }, { t, formatters }) {
  if (fromTime && toTime) return formatters.formatTimeRange(fromTime, toTime);
  if (fromTime) return t('entities.raise.fromTime', { time: formatters.formatTime(fromTime) });
  return toTime && t('entities.raise.untilTime', { time: formatters.formatTime(toTime) });
}

/** @type {import('../types').EntityDefinition} */
export const raise = {
  entityType: 'raise',
  icon: 'trending-up',
  tint: TINTS.billing,
  fields: [
    { name: 'name', kind: 'text', section: 'basics' },
    { name: 'appliesTo', kind: 'enum', options: ['weekend', 'evening', 'holiday', 'custom'] },
    {
      name: 'type',
      kind: 'enum',
      options: ['percent', 'amount'],
      defaultValue: 'percent',
      section: 'surcharge',
    },
    { name: 'value', kind: 'percentOrMoney' },
    { name: 'fromTime', kind: 'time', section: 'hours' },
    { name: 'toTime', kind: 'time' },
  ],
  searchFields: ['name'],
  getLabel: (record) => record.name,
  getSummaryParts(record, context) {
    const { formatMoney, formatPercent } = context.formatters;
    return [
      `+${record.type === 'amount' ? formatMoney(record.value) : formatPercent(record.value)}`,
      context.t(`entities.raise.options.appliesTo.${record.appliesTo}`, {
        defaultValue: record.appliesTo,
      }),
      formatHours(record, context),
    ];
  },
  validateRules({ type, value }) {
    if (value === null) return {};
    if (type === 'amount') return Number.isInteger(value) ? {} : { value: { code: 'not_integer' } };
    if (value >= 0 && value <= MAX_RAISE_PERCENT) return {};
    return { value: { code: 'out_of_range', params: { minimum: 0, maximum: MAX_RAISE_PERCENT } } };
  },
};
