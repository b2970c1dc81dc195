import { getRecentInstantStyle, groupByCreationPeriod } from './dateGroups';

const SATURDAY = '2027-01-09';

test.each([
  ['2027-01-09T08:00', 'time'],
  ['2027-01-07T08:00', 'monthDay'],
  ['2026-11-12T08:00', 'medium'],
])('%s is shown in the style %s', (instant, expectedStyle) => {
  expect(getRecentInstantStyle(instant, SATURDAY)).toBe(expectedStyle);
});

test('groups by today, this week from Monday, and then by month', () => {
  const dates = [
    '2027-01-10',
    '2027-01-09',
    '2027-01-04',
    '2027-01-03',
    '2026-12-31',
    '2026-12-01',
  ];
  const items = dates.map((date) => ({ createdAt: `${date}T12:00` }));

  const groups = groupByCreationPeriod(items, SATURDAY);

  expect(groups.map(({ key, data }) => [key, data.length])).toEqual([
    ['today', 2],
    ['thisWeek', 1],
    ['2027-01', 1],
    ['2026-12', 2],
  ]);
});
