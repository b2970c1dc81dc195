import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createNamesCsv, readCsv } from '../../../test/importSupport';
import { createTable, NO_HEADER_INDEX } from './createTable';
import { pickImportFile } from './readTable';

const readCustomers = (content, options) => readCsv('customer', content, options);
const listCells = ({ dataRows }) => dataRows.map(({ cells }) => cells);
const listLines = ({ dataRows }) => dataRows.map(({ line }) => line);

describe('dialects', () => {
  test.each([
    ['commas', 'Code,Name\n1,Acorn\n2,Birch\n'],
    ['semicolons', 'Code;Name\n1;Acorn\n2;Birch\n'],
    ['tabs', 'Code\tName\n1\tAcorn\n2\tBirch\n'],
    ['a byte order mark before a quote', '\ufeff"Code","Name"\n"1","Acorn"\n"2","Birch"'],
    ['CR line endings', 'Code,Name\r1,Acorn\r2,Birch'],
    ['mixed line endings', 'Code,Name\r\n1,Acorn\n2,Birch\r\n'],
    ['empty rows', '\nCode,Name\n\n1,Acorn\n,\n  \n2,Birch\n\n'],
    ['a line of dashes', 'Code,Name\n----,-----\n1,Acorn\n2,Birch'],
    ['an Excel separator line', 'sep=;\nCode;Name\n1;Acorn\n2;Birch'],
    ['a title with commas', 'Customers, all, by name\nCode;Name\n1;Acorn\n2;Birch'],
    ['a detail row that names a field', 'Company,Harbor & Pine\nCode,Name\n1,Acorn\n2,Birch'],
    ['spaces before quotes', 'Code, Name\n1, "Acorn"\n2, "Birch" '],
    ['cells that Excel must keep as text', 'Code,Name\n="1",Acorn\n"=""2""",Birch'],
  ])('a file with %s gives the same cells', async (_description, content) => {
    expect(listCells(await readCustomers(content))).toEqual([
      ['1', 'Acorn'],
      ['2', 'Birch'],
    ]);
  });

  test('a single column keeps its commas', async () => {
    expect(listCells(await readCustomers('Name\nHolm, Berg\nAcorn'))).toEqual([
      ['Holm, Berg'],
      ['Acorn'],
    ]);
  });

  test('decimal commas do not hide semicolons below unknown headers', async () => {
    expect(listCells(await readCustomers('Vare;Pris\nSag, stor;1,5\nHammer;2,5'))).toEqual([
      ['Sag, stor', '1,5'],
      ['Hammer', '2,5'],
    ]);
  });
});

describe('line numbers', () => {
  test('count titles, empty lines and line breaks in cells', async () => {
    const table = await readCustomers('Report\n\nName,Notes\nAcorn,"a\nb"\n\nBirch,');

    expect(listLines(table)).toEqual([4, 7]);
  });

  test('stay right across chunks', async () => {
    const row = `Acorn,"${'a'.repeat(50)}\n""b"""\n`;

    const { dataRows } = await readCustomers(`Name,Notes\n${row.repeat(10_000)}`);

    expect(dataRows).toHaveLength(10_000);
    expect(dataRows.at(-1)).toEqual({ line: 20_000, cells: ['Acorn', `${'a'.repeat(50)}\n"b"`] });
  });
});

test('without a header, the first row is data', async () => {
  const table = await readCustomers('1,Acorn\n2,Birch');

  expect(listLines(await createTable({ ...table, headerIndex: NO_HEADER_INDEX }))).toEqual([1, 2]);
});

describe('encodings', () => {
  const TEXT = 'Code;Name;City\r\nK7;Köhler & Söhne;Gießen';
  const WINDOWS_BYTES = Buffer.from(TEXT, 'latin1');
  const UTF16_BYTES = Buffer.from(`\ufeff${TEXT}`, 'utf16le');

  test.each([
    ['windows-1252', WINDOWS_BYTES],
    ['utf-16', UTF16_BYTES],
  ])('%s text is intact once it is chosen', async (encoding, bytes) => {
    expect(listCells(await readCustomers(bytes, { encoding }))).toEqual([
      ['K7', 'Köhler & Söhne', 'Gießen'],
    ]);
  });

  test('Windows-1252 has the euro sign and curly quotes', async () => {
    const bytes = Buffer.from('Name\nJo\x92s \x80 Shop', 'latin1');

    expect(listCells(await readCustomers(bytes, { encoding: 'windows-1252' }))).toEqual([
      ['Jo’s € Shop'],
    ]);
  });

  test.each([
    ['Windows-1252', 'utf-8', WINDOWS_BYTES],
    ['Windows-1252', 'utf-16', WINDOWS_BYTES],
    ['UTF-16', 'utf-8', UTF16_BYTES],
    ['UTF-16', 'windows-1252', UTF16_BYTES],
    ['UTF-16 without a byte order mark', 'utf-8', Buffer.from('Name\nAcorn', 'utf16le')],
    ['big-endian UTF-16', 'utf-16', Buffer.from(UTF16_BYTES).swap16()],
  ])('%s is refused as %s', async (_description, encoding, bytes) => {
    await expect(readCustomers(bytes, { encoding })).rejects.toMatchObject({
      code: 'wrong_encoding',
    });
  });
});

describe('refusals', () => {
  test.each([
    ['an .xlsx file', 'spreadsheet', 'Customers.XLSX', 'any content'],
    ['an .xlsx file named .csv', 'spreadsheet', 'list.csv', 'PK\x03\x04content'],
    ['a PDF', 'not_csv', 'list.pdf', '%PDF-1.7\n1 0 obj'],
    ['an empty file', 'no_rows', 'list.csv', ''],
    ['a header alone', 'no_rows', 'list.csv', 'Code,Name\n'],
    ['501 columns', 'too_many_columns', 'list.csv', `${'a,'.repeat(500)}Name\n1`],
  ])('%s is refused with %s', async (_description, code, name, content) => {
    await expect(readCustomers(content, { name })).rejects.toMatchObject({ code });
  });

  test.each(['"Birch', '"Big" Joe'])(
    'the stray quote in %s is reported with its line',
    async (name) => {
      await expect(
        readCustomers(`Code,Name\n1,Acorn\n2,${name}\n3,"Cove"\n`),
      ).rejects.toMatchObject({
        code: 'stray_quote',
        params: { line: 3 },
      });
    },
  );
});

describe('limits', () => {
  const MEGABYTE = 1024 * 1024;

  function pickFileOfSize(sizeBytes) {
    const adapters = createFakeAdapters();
    adapters.documentPicker.nextFile = { name: 'list.csv', content: Buffer.alloc(sizeBytes) };
    return pickImportFile(adapters);
  }

  test('100,000 rows are read', async () => {
    expect((await readCustomers(createNamesCsv(100_000))).dataRows).toHaveLength(100_000);
  });

  test('100,001 rows are refused', async () => {
    await expect(readCustomers(createNamesCsv(100_001))).rejects.toMatchObject({
      code: 'too_many_rows',
    });
  });

  test('a file of 20 MB is read', async () => {
    expect((await pickFileOfSize(20 * MEGABYTE)).bytes.length).toBe(20 * MEGABYTE);
  });

  test('a file over 20 MB is refused', async () => {
    await expect(pickFileOfSize(20 * MEGABYTE + 1)).rejects.toMatchObject({
      code: 'file_too_large',
    });
  });
});
