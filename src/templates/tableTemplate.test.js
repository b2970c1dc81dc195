import { createFrame, readPages, readRows, readTexts } from '../../test/printSupport';
import { renderTableDocument } from './tableTemplate';

const MARKUP = '"><script>alert(1)</script>';

function renderTexts(textRows, frame) {
  return renderTableDocument(createFrame(frame), {
    columns: [{ label: 'Code' }, { label: 'Name' }],
    rows: textRows.map((texts) => texts.map((text) => [{ text }])),
    emptyText: 'Nothing here',
  });
}

function createTextRows(length, getName = () => 'Acorn Hardware') {
  return Array.from({ length }, (_, index) => [`C${index}`, getName(index)]);
}

const countPages = (textRows, frame) => readPages(renderTexts(textRows, frame)).length;

test('every value is escaped', () => {
  const frame = createFrame({
    language: MARKUP,
    companyName: MARKUP,
    title: MARKUP,
    factRows: [[{ label: MARKUP, value: MARKUP }]],
    footerText: MARKUP,
    formatPageNumber: () => MARKUP,
  });

  const html = renderTableDocument(frame, {
    columns: [{ label: MARKUP }],
    rows: [[[{ text: MARKUP, hex: MARKUP }]]],
  });

  expect(html).not.toContain('<script');
  expect(readRows(html)).toEqual([['&quot;&gt;&lt;script&gt;alert(1)&lt;/script&gt;']]);
});

test('text in any script is kept', () => {
  const rows = [['Úklid', '東京商事 شركة الخليج 🍞']];

  expect(readRows(renderTexts(rows))).toEqual(rows);
});

test('every page has the column headers', () => {
  const pages = readPages(renderTexts(createTextRows(70)));

  expect(pages.map((page) => readTexts(page, 'th'))).toEqual(Array(3).fill(['Code', 'Name']));
});

test('every page has its number', () => {
  const pages = readPages(renderTexts(createTextRows(40)));

  expect(pages.map((page) => readTexts(page, 'p').at(-1))).toEqual(['Page 1 of 2', 'Page 2 of 2']);
});

test('only the first page has the heading', () => {
  const pages = readPages(renderTexts(createTextRows(40)));

  expect(pages.map((page) => readTexts(page, 'h1'))).toEqual([['Customer list'], []]);
});

test('a heading with long text leaves room for fewer rows', () => {
  const countFirstPageRows = (frame) =>
    readRows(readPages(renderTexts(createTextRows(40), frame))[0]).length;
  const factRows = [[{ label: 'Filters', value: 'W'.repeat(240) }]];

  expect(countFirstPageRows({ factRows })).toBeLessThan(countFirstPageRows());
});

test('Letter, which is shorter, takes more pages than A4', () => {
  const rows = createTextRows(1000);

  expect(countPages(rows, { paperSize: 'Letter' })).toBeGreaterThan(countPages(rows));
});

describe.each(['A4', 'Letter'])(
  '3,000 rows on %s, every tenth name 120 characters',
  (paperSize) => {
    const rows = createTextRows(3000, (index) => (index % 10 ? 'Acorn Hardware' : 'W'.repeat(120)));

    test('each row is printed once and whole', () => {
      expect(readRows(renderTexts(rows, { paperSize }))).toEqual(rows);
    });

    test('no page is blank', () => {
      const pages = readPages(renderTexts(rows, { paperSize }));

      expect(pages.map((page) => readRows(page).length)).not.toContain(0);
    });
  },
);

test.each([
  ['many lines', 'Line\n'.repeat(200)],
  ['one word', '🍞'.repeat(4000)],
])('a value of %s that is taller than a page continues on further pages', (_, text) => {
  const html = renderTexts([['C001', text]]);

  const names = readRows(html).map(([, name]) => name);
  expect(readPages(html).length).toBeGreaterThan(2);
  expect(names.flatMap((name) => [...name])).toEqual([...text]);
});

test('a table without rows says so', () => {
  expect(readRows(renderTexts([]))).toEqual([['Nothing here']]);
});
