import { addCalendarDays, getNextOccurrence, getOccurrenceInYear } from './dates';

const LEAP_DAY = { date: '2028-02-29', recurringYearly: true };

test('a yearly 29 February falls on 28 February in a common year', () => {
  expect(getOccurrenceInYear(LEAP_DAY, 2029)).toBe('2029-02-28');
});

test('a yearly 29 February keeps its date in a leap year', () => {
  expect(getOccurrenceInYear(LEAP_DAY, 2032)).toBe('2032-02-29');
});

test('a one-time holiday does not occur in another year', () => {
  expect(getOccurrenceInYear({ date: '2027-05-03', recurringYearly: false }, 2028)).toBeNull();
});

test.each([
  [{ date: '2020-01-01', recurringYearly: true }, '2028-01-01'],
  [{ date: '2020-01-09', recurringYearly: true }, '2027-01-09'],
  [{ date: '2027-01-08', recurringYearly: false }, null],
])('on 2027-01-09 the next occurrence of %j is %s', (holiday, expectedDate) => {
  expect(getNextOccurrence(holiday, '2027-01-09')).toBe(expectedDate);
});

test('adding days crosses the end of a month', () => {
  expect(addCalendarDays('2027-01-09', 30)).toBe('2027-02-08');
});
