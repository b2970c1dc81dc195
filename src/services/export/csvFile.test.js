import { createCsvText } from './csvFile';

const createLine = async (cell) =>
  (await createCsvText([[cell]], { decimalSeparator: '.' })).slice(1, -2);

test.each([
  ['=1+1', "'=1+1"],
  ['+31 20', "'+31 20"],
  ['-2+3', "'-2+3"],
  ['@SUM(A1)', "'@SUM(A1)"],
  ['＝1+1', "'＝1+1"],
  ['\t=1+1', "'=1+1"],
  ["'=1+1", "''=1+1"],
])('the formula %j is written as text', async (cell, expectedLine) => {
  expect(await createLine(cell)).toBe(expectedLine);
});

test.each([
  ['a;=1+1', "a;'=1+1"],
  ['a\n=1+1', `"a\n'=1+1"`],
])('%j is no formula under another delimiter either', async (cell, expectedLine) => {
  expect(await createLine(cell)).toBe(expectedLine);
});

test.each(["'s-Hertogenbosch", 'jo@holm.example', '555-0142'])(
  '%s is written as it is',
  async (cell) => {
    expect(await createLine(cell)).toBe(cell);
  },
);
