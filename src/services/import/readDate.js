import { isExists } from 'date-fns/isExists';

import { foldText } from '../../utils/text';

/** In English, Dutch and Portuguese, without accents. Any prefix of three or more letters matches. */
const MONTH_NAMES = [
  ['january', 'januari', 'janeiro'],
  ['february', 'februari', 'fevereiro'],
  ['march', 'maart', 'mrt', 'marco'],
  ['april', 'abril'],
  ['may', 'mei', 'maio'],
  ['june', 'juni', 'junho'],
  ['july', 'juli', 'julho'],
  ['august', 'augustus', 'agosto'],
  ['september', 'setembro'],
  ['october', 'oktober', 'outubro'],
  ['november', 'novembro'],
  ['december', 'dezembro'],
];
/** A two-digit year below this is in the 2000s. */
const CENTURY_PIVOT = 50;
const MAX_DATE_LENGTH = 60;

const WEEKDAY_PREFIX_PATTERN = /^[a-z-]+, */;
const LOCAL_TIME_SUFFIX_PATTERN = /[ t]\d{1,2}:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?$/;
/** At any other time, the date of an instant depends on the time zone of whoever exported it. */
const ZONED_MIDNIGHT_SUFFIX_PATTERN = /[ t]00:00(:00(\.0+)?)? ?(z|[+-]\d\d(:?\d\d)?)$/;
const FILLER_PATTERN = /(\d)(?:st|nd|rd|th)\b|\b(?:de|of)\b/g;
const COMPACT_DATE_PATTERN = /^((?:19|20)\d\d)(\d\d)(\d\d)$/;

function splitDate(text) {
  return foldText(text)
    .replace(WEEKDAY_PREFIX_PATTERN, '')
    .replace(ZONED_MIDNIGHT_SUFFIX_PATTERN, '')
    .replace(LOCAL_TIME_SUFFIX_PATTERN, '')
    .replace(FILLER_PATTERN, '$1')
    .replace(COMPACT_DATE_PATTERN, '$1-$2-$3')
    .split(/[-/., ]+/)
    .filter(Boolean);
}

/** Returns 1 to 12, or 0 when `word` names no month. */
function findMonthNumber(word) {
  if (word.length < 3) return 0;
  return MONTH_NAMES.findIndex((names) => names.some((name) => name.startsWith(word))) + 1;
}

/** A leading four-digit year or a month name fixes the order, whatever `dateOrder` says. */
function assignParts([first, second, third], dateOrder) {
  const partsByOrder = {
    dayFirst: { day: first, month: second, year: third },
    monthFirst: { month: first, day: second, year: third },
    yearFirst: { year: first, month: second, day: third },
  };
  if (/^\d{4}$/.test(first)) return partsByOrder.yearFirst;
  if (findMonthNumber(first)) return partsByOrder.monthFirst;
  if (findMonthNumber(second)) return partsByOrder.dayFirst;
  return partsByOrder[dateOrder];
}

function expandYear(year) {
  if (year.length === 4) return Number(year);
  return Number(year) + (Number(year) < CENTURY_PIVOT ? 2000 : 1900);
}

const padNumber = (number) => String(number).padStart(2, '0');

/**
 * @param {string} text
 * @param {NonNullable<import('./types').Answers['dateOrder']>} dateOrder
 * @returns {string | null} `YYYY-MM-DD`, or null when `text` is no existing date in that order.
 */
export function readDate(text, dateOrder) {
  const parts = text.length <= MAX_DATE_LENGTH ? splitDate(text) : [];
  if (parts.length !== 3) return null;
  const { year, month, day } = assignParts(parts, dateOrder);
  if (!/^([1-9]\d)?\d\d$/.test(year) || !/^\d\d?$/.test(day)) return null;

  const fullYear = expandYear(year);
  const monthNumber = /^\d\d?$/.test(month) ? Number(month) : findMonthNumber(month);
  if (!isExists(fullYear, monthNumber - 1, Number(day))) return null;
  return `${fullYear}-${padNumber(monthNumber)}-${padNumber(day)}`;
}
