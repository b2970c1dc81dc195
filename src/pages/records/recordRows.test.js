import { act, screen } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { listTexts, renderList } from '../../../test/recordScreens';
import { rejectLastChange } from '../../../test/serverResponses';
import { getSettings } from '../../services/queryRecords';

jest.useFakeTimers();

let client;

beforeEach(async () => {
  client = await createTestWorkspace();
});

test.each([
  [
    'paymentTerm',
    '2% within 10 days, due in 30',
    { daysDue: 30, discountPercent: 2, discountDays: 10 },
  ],
  ['paymentTerm', 'Due immediately', { daysDue: 0 }],
  [
    'raise',
    '+25% · Evening · 18:00–22:00',
    { type: 'percent', value: 25, appliesTo: 'evening', fromTime: '18:00', toTime: '22:00' },
  ],
  ['raise', '+£12.50 · Weekend', { type: 'amount', value: 1250, appliesTo: 'weekend' }],
  ['breakTime', '12:00–13:15 · 1 h 15 min', { start: '12:00', end: '13:15' }],
  ['resource', 'Vehicle · Capacity 3', { kind: 'Vehicle', capacity: 3 }],
  ['holiday', 'Monday · in 9 days', { date: '2020-01-18', recurringYearly: true }],
  ['holiday', '8 Jan 2027 · past', { date: '2027-01-08' }],
])('a %s row reads "%s"', async (entityType, expectedSummary, values) => {
  await createRecord(client, entityType, { name: 'Example', ...values });

  renderList(client, entityType);

  expect(screen.getByText(expectedSummary)).toBeOnTheScreen();
});

test.each([
  ['holiday', 'Yearly', { date: '2020-01-18', recurringYearly: true }],
  ['breakTime', 'Paid', { start: '10:00', end: '10:15', paid: true }],
  ['breakTime', 'Unpaid', { start: '12:00', end: '12:30' }],
])('a %s row is marked %s', async (entityType, expectedTag, values) => {
  await createRecord(client, entityType, { name: 'Example', ...values });

  renderList(client, entityType);

  expect(screen.getByText(expectedTag)).toBeOnTheScreen();
});

test('a tax code row shows the exact rate', async () => {
  await createRecord(client, 'taxCode', { code: 'QST', ratePercent: 9.975 });

  renderList(client, 'taxCode');

  expect(screen.getByText('9.975%')).toBeOnTheScreen();
});

test('an activity row shows its rate and tax code', async () => {
  const taxCode = await createRecord(client, 'taxCode', { code: 'STD', ratePercent: 20 });
  await createRecord(client, 'activity', {
    code: 'INST',
    name: 'Installation',
    defaultRateMinor: 6500,
    taxCodeId: taxCode.id,
  });

  renderList(client, 'activity');

  expect(screen.getByText('INST · £65.00 · STD')).toBeOnTheScreen();
});

test('holidays are ordered by next occurrence, with past ones last', async () => {
  await createRecord(client, 'holiday', { name: 'Audit Day', date: '2026-06-01' });
  await createRecord(client, 'holiday', {
    name: 'Boxing Day',
    date: '2020-12-26',
    recurringYearly: true,
  });
  await createRecord(client, 'holiday', { name: 'Staff Day', date: '2027-05-03' });

  renderList(client, 'holiday');

  expect(listTexts(/ Day$/)).toEqual(['Staff Day', 'Boxing Day', 'Audit Day']);
});

test('a row with a failed change is marked', async () => {
  await createCustomer(client);
  renderList(client, 'customer');

  await act(() => rejectLastChange(client));

  expect(screen.getByText('Not synced')).toBeOnTheScreen();
});

describe('with a customer in a colored category', () => {
  let retail;

  beforeEach(async () => {
    const azure = await createRecord(client, 'color', { name: 'Azure', hex: '#1792FE' });
    retail = await createRecord(client, 'customerCategory', { name: 'Retail', colorId: azure.id });
    await createCustomer(client, { code: 'C001', name: 'Northwind Bakery', categoryId: retail.id });
  });

  test('the row shows initials, code, category and the category’s color', () => {
    renderList(client, 'customer');

    expect(screen.getByRole('button', { name: /Northwind/ })).toHaveTextContent(
      /^NB.*C001 · Retail.*Azure$/,
    );
  });

  test('the row follows a renamed category', async () => {
    renderList(client, 'customer');

    await act(() => updateRecord(client, retail, { name: 'Shops' }));

    expect(screen.getByText('C001 · Shops')).toBeOnTheScreen();
  });

  test('the category counts its customers, but not being the default', async () => {
    await updateRecord(client, getSettings(client), { defaultCustomerCategoryId: retail.id });

    renderList(client, 'customerCategory');

    expect(screen.getByText('1 customer')).toBeOnTheScreen();
  });
});
