import { getEntityDefinition, getFieldDefinition } from '../../entities';
import { getOccurrenceInYear, parseCalendarDate } from '../../utils/dates';
import { sortByValue } from '../../utils/sorting';
import { ANY_REFERENCE, findRecords } from '../findRecords';
import { listRecords } from '../queryRecords';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */

/**
 * @typedef {object} ReportOptions
 * @property {string} entityType
 * @property {string | null} categoryId
 * @property {string | null} colorId
 * @property {boolean} includesInactive
 * @property {number | null} year Null for every report but the holidays'.
 */

const FILTER_FIELD_NAMES = ['categoryId', 'colorId'];
const OFFERED_YEAR_OFFSETS = [-1, 0, 1, 2, 3, 4, 5];

const getYear = (calendarDate) => parseCalendarDate(calendarDate).getFullYear();

/**
 * @param {string} entityType
 * @param {string} today
 * @returns {ReportOptions} The options of the whole list.
 */
export function createReportOptions(entityType, today) {
  return {
    entityType,
    categoryId: ANY_REFERENCE,
    colorId: ANY_REFERENCE,
    includesInactive: true,
    year: entityType === 'holiday' ? getYear(today) : null,
  };
}

/**
 * @param {ReportOptions} options
 * @param {import('../../entities/types').FormatContext} context
 * @returns {{ field: import('../../entities/types').FieldDefinition, valueLabel: string }[]} The
 *   reference filters that the report has.
 */
export function describeReferenceFilters(options, { t, getReferenceLabel }) {
  const getValueLabel = ({ name, target }) => {
    if (options[name] === ANY_REFERENCE) return t(`entities.${target}.all`);
    if (options[name] === null) return t(`entities.${target}.none`);
    return getReferenceLabel(target, options[name]) ?? t('entities.values.unknownRecord');
  };
  return FILTER_FIELD_NAMES.map((fieldName) => getFieldDefinition(options.entityType, fieldName))
    .filter(Boolean)
    .map((field) => ({ field, valueLabel: getValueLabel(field) }));
}

/**
 * @param {WorkspaceClient} client
 * @param {string} today
 * @returns {number[]} The years around `today` and those of the holidays' dates, ascending.
 */
export function listReportYears(client, today) {
  const years = new Set([
    ...OFFERED_YEAR_OFFSETS.map((offset) => getYear(today) + offset),
    ...listRecords(client, 'holiday').map((holiday) => getYear(holiday.date)),
  ]);
  return [...years].sort((first, second) => first - second);
}

function listOccurrences(holidays, year) {
  const occurrences = holidays
    .map((holiday) => ({ ...holiday, date: getOccurrenceInYear(holiday, year) }))
    .filter((occurrence) => occurrence.date !== null);
  return sortByValue(occurrences, (occurrence) => occurrence.date);
}

/**
 * @param {WorkspaceClient} client
 * @param {ReportOptions} options
 * @returns {import('../../entities/types').EntityRecord[]} In print order. A holiday's `date` is
 *   the one in `options.year`.
 */
export function listReportRecords(client, options) {
  const { entityType, categoryId, colorId, includesInactive, year } = options;
  const status = includesInactive ? 'all' : 'active';
  const records = findRecords(client, entityType, { status, categoryId, colorId });
  if (year !== null) return listOccurrences(records, year);
  const { getSortValue } = getEntityDefinition(entityType);
  return getSortValue ? sortByValue(records, getSortValue) : records;
}
