import { createSearchMatcher, createSearchText, createSortKey, normalizeCode } from './text';

test.each([
  ['úklid', 'Úklid Novák'],
  ['NOVAK', 'Úklid Novák'],
  ['novak uklid', 'Úklid Novák'],
  ['soren', 'Søren'],
  ['lodz', 'Łódź'],
  ['giessen', 'Gießen'],
  ['dakovo', 'Đakovo'],
  ['istanbul', 'İSTANBUL'],
  ['isik', 'Işık'],
  ['ΟΔΟΣ', 'Οδός'],
  ['οδοσ', 'ΟΔΟΣ'],
  ['елка', 'Ёлка'],
  ["o'brien", 'O’Brien'],
  ['2075550142', '(207) 555-0142'],
  ['207-555-0142', '2075550142'],
  ['2075550142', '(207) 555-0142 Ext. 12'],
])('the query "%s" finds "%s"', (query, value) => {
  expect(createSearchMatcher(query)(createSearchText([null, value]))).toBe(true);
});

test('a query needs all of its words', () => {
  expect(createSearchMatcher('acorn york')(createSearchText(['Acorn', 'Leeds']))).toBe(false);
});

test.each([
  ['Éclair', 'Eden'],
  ['Ebony', 'Éclair'],
  ['C2', 'C10'],
  ['C009', 'C10'],
  ['apple', 'Banana'],
  ['24 Hours', 'Acorn'],
  ['Østby', 'Pine'],
])('"%s" sorts before "%s"', (first, second) => {
  expect(createSortKey(first) < createSortKey(second)).toBe(true);
});

test('codes are equal after trimming, composition and lower-casing', () => {
  expect(normalizeCode(' E\u0301001 ')).toBe('é001');
});

test('the digits of a payment term are not joined like a phone number', () => {
  expect(createSearchMatcher('net 21')(createSearchText(['2/10 net 30']))).toBe(false);
});
