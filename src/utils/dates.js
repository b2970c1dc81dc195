// A calendar date is `YYYY-MM-DD` and a time of day is `HH:MM`. Neither has a time zone.
import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/**
 * @param {Date | number} instant
 * @returns {string} The calendar date of `instant` in the device's time zone.
 */
export function toCalendarDate(instant) {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/**
 * @param {string} calendarDate
 * @returns {Date} The start of `calendarDate` in the device's time zone.
 */
export function parseCalendarDate(calendarDate) {
  return parseISO(calendarDate);
}

/**
 * @param {Date | number} instant
 * @returns {string} The time of day of `instant` in the device's time zone.
 */
export function toTimeOfDay(instant) {
  return lightFormat(instant, 'HH:mm');
}

/**
 * @param {string} timeOfDay
 * @returns {Date} That local time on a fixed day that has no daylight saving transition.
 */
export function parseTimeOfDay(timeOfDay) {
  return parseISO(`2001-01-10T${timeOfDay}`);
}

/**
 * @param {string} calendarDate
 * @param {number} dayCount
 * @returns {string}
 */
export function addCalendarDays(calendarDate, dayCount) {
  return toCalendarDate(addDays(parseCalendarDate(calendarDate), dayCount));
}

/**
 * @param {string} startDate
 * @param {string} endDate
 * @returns {number}
 */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseCalendarDate(endDate), parseCalendarDate(startDate));
}

/**
 * @param {string} startTime
 * @param {string} endTime
 * @returns {number}
 */
export function countMinutesBetween(startTime, endTime) {
  return differenceInMinutes(parseTimeOfDay(endTime), parseTimeOfDay(startTime));
}

/**
 * Returns the date on which `holiday` falls in `year`. A yearly 29 February falls on 28 February
 * in a common year.
 * @param {{ date: string, recurringYearly: boolean }} holiday
 * @param {number} year
 * @returns {string | null} Null for a one-time holiday of another year.
 */
export function getOccurrenceInYear({ date, recurringYearly }, year) {
  const storedDate = parseCalendarDate(date);
  const yearOffset = year - storedDate.getFullYear();
  if (yearOffset !== 0 && !recurringYearly) return null;
  return toCalendarDate(addYears(storedDate, yearOffset));
}

/**
 * @param {{ date: string, recurringYearly: boolean }} holiday
 * @param {string} today
 * @returns {string | null} The first occurrence on or after `today`, or null when there is none.
 */
export function getNextOccurrence(holiday, today) {
  if (!holiday.recurringYearly) return holiday.date >= today ? holiday.date : null;
  const year = parseCalendarDate(today).getFullYear();
  const occurrence = getOccurrenceInYear(holiday, year);
  return occurrence >= today ? occurrence : getOccurrenceInYear(holiday, year + 1);
}
