import { getNextCode } from './codes';

test.each([
  [['C001', 'C248', 'C010'], 'C249'],
  [['C999'], 'C1000'],
  [['X900', 'c001', 'C002'], 'C003'],
  [['0042'], '0043'],
  [['1234567890123456789'], '1234567890123456790'],
  [['ALFKI', 'ANATR'], null],
  [[], null],
])('the code after %j is %s', (codes, expectedCode) => {
  expect(getNextCode(codes)).toBe(expectedCode);
});
