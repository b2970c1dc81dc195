import { getHistoryWindowStart } from './historyWindow';

test.each([
  [12, '2027-01-09', '2026-01-09'],
  [3, '2027-05-31', '2027-02-28'],
  [null, '2027-01-09', null],
])('a window of %s months that ends on %s starts on %s', (historyMonths, today, expected) => {
  expect(getHistoryWindowStart(historyMonths, today)).toBe(expected);
});
