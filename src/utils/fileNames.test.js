import { convertFileNameToTitle, createFileName, getMimeType } from './fileNames';

test.each([
  [{ name: 'Survey.PDF', mimeType: 'application/octet-stream' }, 'application/pdf'],
  [{ name: 'scan', mimeType: 'image/jpeg' }, 'image/jpeg'],
  [{ name: null, mimeType: null }, 'application/octet-stream'],
])('the type of %j is %s', (file, expectedType) => {
  expect(getMimeType(file)).toBe(expectedType);
});

test.each(['Survey v1.2.pdf', 'Prices.xlsx', 'Call.mp3', 'Plan.unknownext'])(
  '%s is shared under its original name',
  (name) => {
    const mimeType = getMimeType({ name, mimeType: null });

    expect(createFileName({ title: convertFileNameToTitle(name, mimeType), mimeType })).toBe(name);
  },
);

test.each([
  ['Offer 1/2: "final" [old]?', 'Offer 1 2 final old.pdf'],
  ['../../notes', 'notes.pdf'],
  ['Úklid Novák 契約', 'Úklid Novák 契約.pdf'],
  ['???', '_.pdf'],
  ['😀'.repeat(100), `${'😀'.repeat(60)}.pdf`],
])('the title %s gives a safe file name', (title, expectedName) => {
  expect(createFileName({ title, mimeType: 'application/pdf' })).toBe(expectedName);
});
