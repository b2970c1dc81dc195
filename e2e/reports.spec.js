import { expect, getButton, pushChanges, test } from './support';
import { readViewedPdf, setPaperSize } from './support/pdfSteps';

const CUSTOMER_HEADERS = 'Code Name Category Color City Phone Payment term';
const THREE_NAMES = ['Northwind Bakery', 'Acorn Hardware', 'Birch & Barley <Inn>'];
const LONG_NAME_SEEDS = [
  'Northwind Wholesale and Marine Warehouse Company ',
  'W',
  'Межрегиональное объединение машиностроителей ',
  '株式会社東京国際貿易センター',
  'شركة الخليج للتجارة والمقاولات ',
  'บริษัทไทยอุตสาหกรรม',
  'சென்னை வர்த்தக நிறுவனம் ',
];
const PAPER_NAMES = { A4: 'A4', Letter: 'letter' };

const getCode = (index) => `C${String(index + 1).padStart(4, '0')}`;

function pushRecords(account, entityType, records) {
  return pushChanges(
    account,
    records.map((newValues) => ({ entityType, newValues })),
  );
}

function pushCustomers(account, names) {
  const customers = names.map((name, index) => ({
    code: getCode(index),
    name,
    city: 'Portland',
    phone: '(207) 555-0111',
  }));
  return pushRecords(account, 'customer', customers);
}

async function generateReport(page, name) {
  await getButton(page.getByRole('group', { name }), 'Generate PDF').tap();
  return readViewedPdf(page);
}

async function readFromDocuments(page, title) {
  await getButton(page, 'Documents').tap();
  await getButton(page, new RegExp(`^${title}`)).tap();
  return readViewedPdf(page);
}

for (const [paperSize, paperName] of Object.entries(PAPER_NAMES)) {
  test(`acceptance 7: the customer list opens as a PDF on ${paperSize} and is in Documents on both devices`, async ({
    openDevice,
    account,
  }) => {
    await pushCustomers(account, THREE_NAMES);
    await setPaperSize(account, paperSize);
    const { page } = await openDevice({ account });
    const { page: otherPage } = await openDevice({ account });

    await getButton(page, 'Reports').tap();
    await expect(page.getByText('3 customers · will be saved to Documents')).toBeVisible();
    const pdf = await generateReport(page, 'Customer list');

    expect(pdf.paperName).toBe(paperName);
    expect(pdf.pageTexts).toHaveLength(1);
    expect(pdf.pageTexts[0]).toContain('Harbor & Pine Customer list');
    expect(pdf.pageTexts[0]).toContain('by Dana Whitfield');
    expect(pdf.pageTexts[0]).toMatch(
      /C0002 Acorn Hardware .* C0003 Birch & Barley <Inn> .* C0001 Northwind Bakery/,
    );
    await getButton(page, 'Back').tap();
    await expect(page.getByRole('heading', { name: 'Reports' })).toBeVisible();
    await getButton(page, 'Back').tap();
    expect(await readFromDocuments(page, 'Customer list')).toEqual(pdf);
    expect(await readFromDocuments(otherPage, 'Customer list')).toEqual(pdf);
  });

  test(`3,000 customers print on ${paperSize} with each row once and whole, and no blank page`, async ({
    openDevice,
    account,
  }) => {
    test.slow();
    const names = Array.from({ length: 3000 }, (_, index) => {
      if (index % 10 > 0) return `${index} Harbor Supply`;
      const seed = LONG_NAME_SEEDS[(index / 10) % LONG_NAME_SEEDS.length];
      return `${`${index} `.padEnd(116, seed)} END`;
    });
    await pushCustomers(account, names);
    await setPaperSize(account, paperSize);
    const { page } = await openDevice({ account });

    await getButton(page, 'Reports').tap();
    const { pageTexts, ...pdf } = await generateReport(page, 'Customer list');

    expect(pdf.paperName).toBe(paperName);
    expect(pageTexts.join(' ').match(/C\d{4}/g)).toEqual(names.map((_, index) => getCode(index)));
    for (const [index, text] of pageTexts.entries()) {
      expect(text).toContain(CUSTOMER_HEADERS);
      expect(text).toContain(`Page ${index + 1} of ${pageTexts.length}`);
      // A long name has a code that ends in 1, and must end on the page where it starts.
      expect(text.match(/END/g)?.length).toBe(text.match(/C\d{3}1/g)?.length);
    }
  });
}

test('a report made offline reaches the other device after reconnecting', async ({
  openDevice,
  account,
}) => {
  await pushRecords(account, 'taxCode', [
    { code: 'QST', description: 'Quebec', ratePercent: 9.975 },
  ]);
  const { page, goOffline, goOnline } = await openDevice({ account });
  const { page: otherPage } = await openDevice({ account });
  await goOffline();

  await getButton(page, 'Reports').tap();
  await getButton(page, /^Tax codes/).tap();
  await generateReport(page, 'Tax codes');
  await goOnline();

  const { pageTexts } = await readFromDocuments(otherPage, 'Tax codes');
  expect(pageTexts[0]).toContain('QST Quebec 9.975%');
});

test('the last report scrolls its button into view when it expands', async ({
  openDevice,
  demoAccount,
}) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, 'Reports').tap();

  await getButton(page, /^Images/).tap();

  const button = getButton(page.getByRole('group', { name: 'Images' }), 'Generate PDF');
  await expect(button).toBeInViewport({ ratio: 1 });
});

test('the audit trail exports its matching entries with both times and the time zone', async ({
  openDevice,
  account,
}) => {
  await pushCustomers(account, ['Acorn Hardware']);
  await pushChanges(account, [
    {
      entityType: 'customer',
      newValues: { code: 'N1', name: 'Northwind Bakery' },
      at: '2020-03-02T15:04:05.000Z',
    },
  ]);
  const { page } = await openDevice({ account });
  await getButton(page, 'Audit trail').tap();
  await page.getByRole('searchbox', { name: 'Search records and values' }).fill('northwind');

  await getButton(page, 'More actions').tap();
  await getButton(page, /^Export as PDF/).tap();
  await getButton(page, 'Generate PDF').tap();

  const [text] = (await readViewedPdf(page)).pageTexts;
  expect(text).toContain('Time zone America/New_York');
  expect(text).toMatch(/Mar 2, 2020 10:04:05 AM \w+ \d+, \d{4} [\d:]+ [AP]M Dana Whitfield/);
  expect(text).toContain('Name: Northwind Bakery');
  expect(text).not.toContain('Acorn');
});
