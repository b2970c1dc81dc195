import { KILOBYTE, MEGABYTE } from './byteUnits';
import { formatMoneyInput, getCurrencyDecimals, parseMoney, toMajorUnits } from './money';
import { formatNumberInput, parseNumber } from './numbers';

const PERCENT_DECIMALS = 4;

const DATE_STYLES = {
  medium: { year: 'numeric', month: 'short', day: 'numeric' },
  long: { weekday: 'long', year: 'numeric', month: 'long', day: 'numeric' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { year: 'numeric', month: 'long' },
  month: { month: 'short' },
  monthInitial: { month: 'narrow' },
  weekday: { weekday: 'long' },
  year: { year: 'numeric' },
};

/** @typedef {keyof typeof DATE_STYLES} DateStyle */
/** @typedef {DateStyle | 'time' | 'timeWithSeconds' | 'dateTime' | 'dateTimeWithSeconds'} InstantStyle */
/** @typedef {string | number | Date} Instant RFC 3339 text, epoch milliseconds or a Date. */
/** @typedef {ReturnType<typeof createFormatters>} Formatters */

/** Constructing an Intl formatter is slow on Hermes, so each is built once, on first use. */
function memoize(createValue) {
  const valuesByKey = new Map();
  return (key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, createValue(key));
    return valuesByKey.get(key);
  };
}

function createNumberFormatters(deviceLocale, currencyCode) {
  const createFormat = (options) => new Intl.NumberFormat(deviceLocale.languageTag, options);
  const getNumberFormat = memoize((maximumFractionDigits) =>
    createFormat({ maximumFractionDigits }),
  );
  const getPercentFormat = memoize(() =>
    createFormat({ style: 'percent', maximumFractionDigits: PERCENT_DECIMALS }),
  );
  const getMoneyFormat = memoize((currency) => {
    const decimals = getCurrencyDecimals(currency);
    return createFormat({
      style: 'currency',
      currency,
      minimumFractionDigits: decimals,
      maximumFractionDigits: decimals,
    });
  });
  const decimalSeparator = deviceLocale.decimalSeparator ?? getNumberFormat(1).format(0.5)[1];

  return {
    currencyCode,
    decimalSeparator,
    /** @type {(value: number) => string} */
    formatNumber: (value) => getNumberFormat(PERCENT_DECIMALS).format(value),
    /** @type {(percent: number) => string} */
    formatPercent: (percent) => getPercentFormat().format(percent / 100),
    /** @type {(minorUnits: number, amountCurrencyCode?: string | null) => string} */
    formatMoney(minorUnits, amountCurrencyCode) {
      const currency = amountCurrencyCode ?? currencyCode;
      return getMoneyFormat(currency).format(toMajorUnits(minorUnits, currency));
    },
    /** @type {(currency?: string) => string} */
    getCurrencySymbol: (currency = currencyCode) =>
      getMoneyFormat(currency)
        .format(0)
        .replace(/\p{Nd}(.\p{Nd}+)?/u, '')
        .trim(),
    /** @type {(byteCount: number) => string} */
    formatFileSize: (byteCount) =>
      byteCount < MEGABYTE
        ? `${getNumberFormat(0).format(Math.ceil(byteCount / KILOBYTE))} KB`
        : `${getNumberFormat(1).format(byteCount / MEGABYTE)} MB`,
    /** @type {(value: number) => string} */
    formatNumberInput: (value) => formatNumberInput(value, decimalSeparator),
    /** @type {(minorUnits: number) => string} */
    formatMoneyInput: (minorUnits) =>
      formatMoneyInput(minorUnits, { decimalSeparator, currencyCode }),
    /** @type {(text: string) => import('./numbers').ParseResult} */
    parseInteger: (text) => parseNumber(text, { decimalSeparator, maxDecimals: 0 }),
    /** @type {(text: string) => import('./numbers').ParseResult} */
    parsePercent: (text) => parseNumber(text, { decimalSeparator, maxDecimals: PERCENT_DECIMALS }),
    /** @type {(text: string) => import('./numbers').ParseResult} */
    parseMoney: (text) => parseMoney(text, { decimalSeparator, currencyCode }),
  };
}

function getTimeStyle(uses24hourClock) {
  if (uses24hourClock) return { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  // `uses24hourClock` is null when the device does not report it; the locale then decides.
  return {
    hour: 'numeric',
    minute: '2-digit',
    ...(uses24hourClock === false && { hourCycle: 'h12' }),
  };
}

function createDateFormatters(deviceLocale, language) {
  const { languageTag, languageCode, regionCode, timeZone, uses24hourClock } = deviceLocale;
  // Month and weekday names follow the app's language; their order follows the device's region.
  const locale =
    language === languageCode ? languageTag : [language, regionCode].filter(Boolean).join('-');
  const timeStyle = getTimeStyle(uses24hourClock);
  const styles = {
    ...DATE_STYLES,
    time: timeStyle,
    timeWithSeconds: { ...timeStyle, second: '2-digit' },
    dateTime: { ...DATE_STYLES.medium, ...timeStyle },
    dateTimeWithSeconds: { ...DATE_STYLES.medium, ...timeStyle, second: '2-digit' },
  };
  const getUtcFormat = memoize(
    (style) => new Intl.DateTimeFormat(locale, { ...styles[style], timeZone: 'UTC' }),
  );
  const getZonedFormat = memoize(
    (style) => new Intl.DateTimeFormat(locale, { ...styles[style], ...(timeZone && { timeZone }) }),
  );

  /** @type {(timeOfDay: string) => string} */
  const formatTime = (timeOfDay) =>
    getUtcFormat('time').format(new Date(`1970-01-01T${timeOfDay}:00Z`));

  return {
    formatTime,
    /** @type {(startTime: string, endTime: string) => string} */
    formatTimeRange: (startTime, endTime) => `${formatTime(startTime)}–${formatTime(endTime)}`,
    /** @type {(calendarDate: string, style?: DateStyle) => string} */
    formatDate: (calendarDate, style = 'medium') =>
      getUtcFormat(style).format(new Date(`${calendarDate}T00:00:00Z`)),
    /** @type {(instant: Instant, style?: InstantStyle) => string} */
    formatInstant: (instant, style = 'dateTime') => getZonedFormat(style).format(new Date(instant)),
    /** @type {() => string} The IANA name of the zone that `formatInstant` uses. */
    getTimeZone: () => getZonedFormat('time').resolvedOptions().timeZone,
  };
}

/**
 * Creates the functions that format and parse numbers, amounts, dates and times.
 * @param {object} options
 * @param {object} options.deviceLocale The value of the locale adapter's `useDeviceLocale`.
 * @param {string} options.language The app's language.
 * @param {string} options.currencyCode The currency that stored amounts are in.
 */
export function createFormatters({ deviceLocale, language, currencyCode }) {
  return {
    ...createNumberFormatters(deviceLocale, currencyCode),
    ...createDateFormatters(deviceLocale, language),
  };
}
