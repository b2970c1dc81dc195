import { countChangesByPeriod } from './changeCounts';

const TODAY = '2027-01-09';

const toInstant = (localDateTime) => new Date(localDateTime).toISOString();

test('changes are counted by local calendar month', () => {
  const instants = ['2026-11-30T23:59', '2026-12-01T00:00', '2026-12-20T09:00'].map(toInstant);

  expect(countChangesByPeriod(instants, '2026-10-09', TODAY).periods).toEqual([
    { startDate: '2026-10-01', count: 0 },
    { startDate: '2026-11-01', count: 1 },
    { startDate: '2026-12-01', count: 2 },
    { startDate: '2027-01-01', count: 0 },
  ]);
});

test('the longest history window is counted by month', () => {
  expect(countChangesByPeriod([], '2025-01-09', TODAY).unit).toBe('month');
});

test('a change after today counts in the current month', () => {
  const { periods } = countChangesByPeriod([toInstant('2028-05-01T12:00')], '2026-10-09', TODAY);

  expect(periods.at(-1)).toEqual({ startDate: '2027-01-01', count: 1 });
});

test('all history covers at least 12 months', () => {
  expect(countChangesByPeriod([], null, TODAY).periods).toHaveLength(12);
});

test('a history of more than two years is counted by year', () => {
  const { unit, periods } = countChangesByPeriod([toInstant('2024-06-01T12:00')], null, TODAY);

  expect(unit).toBe('year');
  expect(periods.map(({ count }) => count)).toEqual([1, 0, 0, 0]);
});

test('the oldest years of a long history share the first period', () => {
  const changes = countChangesByPeriod([toInstant('1999-06-01T12:00')], null, TODAY);

  expect(changes.periods[0]).toEqual({ startDate: '2022-01-01', count: 1 });
  expect(changes.includesEarlierYears).toBe(true);
});
