import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { createPdfDocument, PRINT_TIMEOUT_MS } from './createPdfDocument';
import { loadRecordFile } from './recordFiles';

const REPORT = {
  html: '<p>Northwind</p>',
  paperSize: 'A4',
  title: 'Customer list',
  kind: 'report',
};

afterEach(() => jest.useRealTimers());

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])('%s is printed at %i × %i points', async (paperSize, width, height) => {
  const client = await createTestWorkspace();

  await createPdfDocument(client, { ...REPORT, paperSize });

  expect(client.adapters.printer.printJobs).toEqual([{ html: REPORT.html, width, height }]);
});

test('the PDF is saved as a document while offline', async () => {
  const client = await createTestWorkspace();

  const document = await createPdfDocument(client, REPORT);

  expect(document).toMatchObject({
    title: 'Customer list',
    kind: 'report',
    mimeType: 'application/pdf',
  });
  const uri = await loadRecordFile(client, document);
  expect(client.adapters.files.readText(uri)).toBe('%PDF <p>Northwind</p>');
});

test('a second print waits until a hanging one times out', async () => {
  const client = await createTestWorkspace();
  jest.useFakeTimers();
  const printToFile = jest
    .spyOn(client.adapters.printer, 'printToFile')
    .mockReturnValueOnce(new Promise(() => {}));

  const results = Promise.allSettled([
    createPdfDocument(client, REPORT),
    createPdfDocument(client, REPORT),
  ]);
  await jest.advanceTimersByTimeAsync(PRINT_TIMEOUT_MS - 1);
  expect(printToFile).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(1);

  expect(await results).toMatchObject([
    { reason: { code: 'print_timeout' } },
    { status: 'fulfilled' },
  ]);
});

test("the printer's error is reported as print_failed", async () => {
  const client = await createTestWorkspace();
  jest.spyOn(client.adapters.printer, 'printToFile').mockRejectedValue(new Error('No WebView'));

  await expect(createPdfDocument(client, REPORT)).rejects.toMatchObject({ code: 'print_failed' });
});
