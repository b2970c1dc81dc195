import { TEXT_CONTEXT } from '../../../test/auditSupport';
import { groupEntriesByDay } from './groupEntriesByDay';

function groupDates(dates) {
  const entries = dates.map((date) => ({ at: new Date(`${date}T12:00`).toISOString() }));
  return groupEntriesByDay(entries, '2027-01-09', TEXT_CONTEXT);
}

test('each day has a title and its entries', () => {
  const groups = groupDates(['2027-01-09', '2027-01-09', '2027-01-08', '2026-12-24']);

  expect(groups.map(({ title, data }) => [title, data.length])).toEqual([
    ['Today · Saturday, 9 Jan', 2],
    ['Yesterday · Friday, 8 Jan', 1],
    ['Thursday, 24 Dec 2026', 1],
  ]);
});

test('a day that a late arrival splits gets groups with distinct keys', () => {
  const groups = groupDates(['2027-01-09', '2027-01-02', '2027-01-09']);

  expect(new Set(groups.map((group) => group.key)).size).toBe(3);
});
