import { createFormatContext } from '../../../test/createFormatContext';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
} from '../../../test/createTestWorkspace';
import { getLastPrintJob, readFacts, readRows, readTexts } from '../../../test/printSupport';
import { receiveRecords } from '../../../test/serverResponses';
import { MASTER_LIST_DEFINITIONS } from '../../entities';
import { deleteRecord } from '../deleteRecord';
import { buildListReport, exportListReport } from './listReport';
import { createReportOptions, listReportYears } from './reportRecords';

const TODAY = '2027-01-09';

/** By entity type: a record's values, and the row that they print as. */
const SAMPLE_ROWS = {
  customer: [
    { code: 'C1', name: 'Acorn', city: 'York', state: 'ME', phone: '555-0111' },
    ['C1', 'Acorn', '', '', 'York, ME', '555-0111', ''],
  ],
  customerCategory: [{ name: 'Retail' }, ['Retail', '', '0']],
  employee: [
    { code: 'E1', firstName: 'Ada', lastName: 'King', startDate: '2020-03-02', hourlyCost: 4250 },
    ['E1', 'Ada King', '', '', '', '2 Mar 2020', '£42.50'],
  ],
  employeeCategory: [{ name: 'Office' }, ['Office', '', '0']],
  activity: [
    { code: 'A1', name: 'Repair', defaultRateMinor: 0 },
    ['A1', 'Repair', '', '', '£0.00'],
  ],
  resource: [{ name: 'Hall', kind: 'Room', capacity: 1200 }, ['Hall', 'Room', '', '1,200']],
  holiday: [{ name: 'Fair', date: '2027-06-04' }, ['4 Jun 2027', 'Friday', 'Fair', 'No']],
  breakTime: [
    { name: 'Lunch', start: '12:00', end: '12:30', paid: true },
    ['Lunch', '12:00', '12:30', 'Yes'],
  ],
  paymentTerm: [
    { name: 'Net 30', daysDue: 30, discountPercent: 2, discountDays: 10 },
    ['Net 30', '30', '2%', '10'],
  ],
  taxCode: [{ code: 'STD', description: 'Standard', ratePercent: 20 }, ['STD', 'Standard', '20%']],
  raise: [
    { name: 'Night', appliesTo: 'evening', type: 'amount', value: 500, fromTime: '22:00' },
    ['Night', 'Evening', 'Amount', '22:00', '', '£5.00'],
  ],
  invoiceLayout: [
    { name: 'Plain', paperSize: 'A4', footerText: 'Thanks' },
    ['Plain', 'A4', '', '', 'Thanks', 'No'],
  ],
  color: [{ name: 'Azure', hex: '#1792FE' }, ['Azure', '#1792FE', '0']],
  image: [
    { name: 'Logo', width: 600, height: 150, sizeBytes: 2048 },
    ['Logo', '600', '150', '2 KB', '0'],
  ],
};

function buildHtml(client, entityType, options) {
  const reportOptions = { ...createReportOptions(entityType, TODAY), ...options };
  return buildListReport(client, reportOptions, createFormatContext(client)).html;
}

function readColumn(html, label) {
  const columnIndex = readTexts(html, 'th').indexOf(label);
  return readRows(html).map((row) => row[columnIndex]);
}

async function createRetailCustomer(client) {
  const color = await createRecord(client, 'color', { name: 'Azure', hex: '#1792FE' });
  const category = await createRecord(client, 'customerCategory', {
    name: 'Retail',
    colorId: color.id,
  });
  await createCustomer(client, { code: 'C002', name: 'Acorn Hardware', categoryId: category.id });
  return { color, category };
}

test.each(MASTER_LIST_DEFINITIONS)('prints a row of $entityType', async ({ entityType }) => {
  const [values, expectedRow] = SAMPLE_ROWS[entityType];
  const client = await createTestWorkspace();
  await receiveRecords(client, [{ entityType, ...values }]);

  expect(readRows(buildHtml(client, entityType))).toEqual([expectedRow]);
});

test('the heading has the count, filters, order, time and author', async () => {
  const client = await createTestWorkspace();
  await createCustomer(client, { active: false });
  await createRetailCustomer(client);

  expect(readFacts(buildHtml(client, 'customer'))).toEqual({
    Customers: '2 (1 inactive)',
    Filters: 'All categories · All colors',
    'Sorted by': 'Name, A–Z',
    Generated: '9 Jan 2027, 10:15 by Dana Whitfield',
  });
});

test('the heading names the chosen filters', async () => {
  const client = await createTestWorkspace();
  const { category } = await createRetailCustomer(client);

  const options = { categoryId: category.id, colorId: null, includesInactive: false };

  expect(readFacts(buildHtml(client, 'customer', options)).Filters).toBe(
    'Retail · No color · Active only',
  );
});

test('the color filter includes a customer that takes the color from its category', async () => {
  const client = await createTestWorkspace();
  await createCustomer(client);
  const { color } = await createRetailCustomer(client);

  expect(readRows(buildHtml(client, 'customer', { colorId: color.id }))).toEqual([
    ['C002', 'Acorn Hardware', 'Retail', 'Azure', '', '', ''],
  ]);
});

test.each([
  [true, ['Acorn Hardware', 'Northwind Bakery (inactive)']],
  [false, ['Acorn Hardware']],
])('includesInactive %s prints %j', async (includesInactive, expectedNames) => {
  const client = await createTestWorkspace();
  await createCustomer(client, { active: false });
  await createRetailCustomer(client);

  const html = buildHtml(client, 'customer', { includesInactive });

  expect(readColumn(html, 'Name')).toEqual(expectedNames);
});

test('a deleted record is not printed', async () => {
  const client = await createTestWorkspace();
  await deleteRecord(client, await createCustomer(client));
  await createRetailCustomer(client);

  expect(readColumn(buildHtml(client, 'customer'), 'Name')).toEqual(['Acorn Hardware']);
});

test('a category is printed with its number of customers', async () => {
  const client = await createTestWorkspace();
  await createRetailCustomer(client);

  expect(readRows(buildHtml(client, 'customerCategory'))).toEqual([['Retail', 'Azure', '1']]);
});

test('a tax rate of 9.975 keeps its precision', async () => {
  const client = await createTestWorkspace();
  await createRecord(client, 'taxCode', { code: 'QST', ratePercent: 9.975 });

  expect(readColumn(buildHtml(client, 'taxCode'), 'Rate')).toEqual(['9.975%']);
});

test('payment terms are ordered by their days', async () => {
  const client = await createTestWorkspace();
  await createRecord(client, 'paymentTerm', { name: 'Month', daysDue: 30 });
  await createRecord(client, 'paymentTerm', { name: 'Week', daysDue: 7 });

  expect(readColumn(buildHtml(client, 'paymentTerm'), 'Name')).toEqual(['Week', 'Month']);
});

describe('holidays', () => {
  const createHoliday = (client, name, date, recurringYearly = false) =>
    createRecord(client, 'holiday', { name, date, recurringYearly });

  test('a year has its own holidays and the yearly ones, in date order', async () => {
    const client = await createTestWorkspace();
    await createHoliday(client, 'Christmas', '2020-12-25', true);
    await createHoliday(client, 'Easter 2028', '2028-04-16');
    await createHoliday(client, 'Easter 2029', '2029-04-01');

    const html = buildHtml(client, 'holiday', { year: 2029 });

    expect(readTexts(html, 'h1')).toEqual(['Holidays 2029']);
    expect(readColumn(html, 'Name')).toEqual(['Easter 2029', 'Christmas']);
  });

  test.each([
    [2029, '28 Feb 2029'],
    [2032, '29 Feb 2032'],
  ])('in %s, a yearly leap day falls on %s', async (year, expectedDate) => {
    const client = await createTestWorkspace();
    await createHoliday(client, 'Leap day', '2028-02-29', true);

    expect(readColumn(buildHtml(client, 'holiday', { year }), 'Date')).toEqual([expectedDate]);
  });

  test('the offered years include that of an old holiday', async () => {
    const client = await createTestWorkspace();
    await createHoliday(client, 'Opening', '2019-05-01');

    expect(listReportYears(client, TODAY)).toEqual([
      2019, 2026, 2027, 2028, 2029, 2030, 2031, 2032,
    ]);
  });
});

test('an export prints on the paper size of the settings and saves a document', async () => {
  const client = await createTestWorkspace({ settings: { paperSize: 'Letter' } });
  await createCustomer(client);

  const options = createReportOptions('customer', TODAY);
  const pdf = await exportListReport(client, options, createFormatContext(client));

  expect(getLastPrintJob(client)).toMatchObject({ width: 612, height: 792 });
  expect(pdf).toMatchObject({ entityType: 'document', kind: 'report', title: 'Customer list' });
});
