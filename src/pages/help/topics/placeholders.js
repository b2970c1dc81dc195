import { toMinorUnits } from '../../../utils/money';
import { getLimit } from './limits';

const PLACEHOLDER_PATTERN = /\{\{(money|percent|number|date|time|limit):([^}]+)\}\}/g;

const FORMAT_BY_KIND = {
  money: (majorUnits, { formatMoney, currencyCode }) =>
    formatMoney(toMinorUnits(Number(majorUnits), currencyCode)),
  percent: (percent, { formatPercent }) => formatPercent(Number(percent)),
  number: (value, { formatNumber }) => formatNumber(Number(value)),
  date: (calendarDate, { formatDate }) => formatDate(calendarDate),
  time: (time, { formatTime }) => formatTime(time),
  limit: (path, { formatNumber }) => formatNumber(getLimit(path)),
};

/**
 * Replaces placeholders such as `{{money:40}}`, `{{time:19:00}}` and
 * `{{limit:taxCode.ratePercent.maximum}}`. They hold their own value, which i18next's
 * interpolation cannot express.
 * @param {string} text
 * @param {import('../../../utils/formatters').Formatters} formatters
 * @returns {string}
 */
export function formatPlaceholders(text, formatters) {
  return text.replace(PLACEHOLDER_PATTERN, (_match, kind, value) =>
    FORMAT_BY_KIND[kind](value, formatters),
  );
}
