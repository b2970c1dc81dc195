import { estimateLineCount, estimateTextWidth } from './textMetrics';

test.each([
  // Widths in em, from Helvetica's font metrics.
  ['Northwind Bakery', 7.835],
  ['WWWW', 3.776],
  ['(207) 555-0148', 6.837],
])('the estimate for "%s" is at most 10%% above its width in Helvetica', (text, width) => {
  expect(estimateTextWidth(text)).toBeGreaterThanOrEqual(width);
  expect(estimateTextWidth(text)).toBeLessThan(width * 1.1);
});

test('a Chinese character is one em wide', () => {
  expect(estimateTextWidth('東京商事')).toBe(4);
});

test('a combining accent has no width', () => {
  expect(estimateTextWidth('Nova\u0301k')).toBe(estimateTextWidth('Novak'));
});

test('words that fit share a line', () => {
  expect(estimateLineCount('東京 商事', 5)).toBe(1);
});

test('a word that does not fit moves to the next line whole', () => {
  expect(estimateLineCount('東京都 東京都 東京都', 5)).toBe(3);
});

test('a word that is wider than a line is broken', () => {
  expect(estimateLineCount('東'.repeat(25), 10)).toBe(3);
});

test('an empty paragraph takes one line', () => {
  expect(estimateLineCount('', 10)).toBe(1);
});
