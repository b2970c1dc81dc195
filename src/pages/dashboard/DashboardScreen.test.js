import { act, screen } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  openTestClient,
} from '../../../test/createTestWorkspace';
import { failNextPrint } from '../../../test/printSupport';
import { pressButton, pressElement } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { receiveRecords } from '../../../test/serverResponses';
import { getRecord } from '../../services/queryRecords';

/** Renders the dashboard with an azure retail customer and a customer without a category. */
async function renderWithCustomers(workspaceOptions) {
  const client = await createTestWorkspace(workspaceOptions);
  const { id: colorId } = await createRecord(client, 'color', { name: 'Azure', hex: '#1792FE' });
  const category = await createRecord(client, 'customerCategory', { name: 'Retail', colorId });
  await createCustomer(client, { categoryId: category.id });
  await createCustomer(client, { code: 'C002', name: 'Ashby Roofing' });
  return { client, ...renderScreen('Dashboard', { client }) };
}

test('a skeleton shows until the records have loaded', async () => {
  const client = await openTestClient(await createTestWorkspace());

  renderScreen('Dashboard', { client });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(await screen.findByText('Nothing to count yet')).toBeOnTheScreen();
});

test('an empty workspace gets an empty state and no export', async () => {
  renderScreen('Dashboard', { client: await createTestWorkspace() });

  expect(screen.getByRole('heading', { name: 'Nothing to count yet' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('the header names the history window', async () => {
  await renderWithCustomers({ settings: { historyMonths: 6 } });

  expect(screen.getByText('Last 6 months')).toBeOnTheScreen();
});

test('the total follows a new record', async () => {
  const { client } = await renderWithCustomers();

  await act(() => createRecord(client, 'taxCode', { code: 'STD', ratePercent: 20 }));

  expect(screen.getByRole('button', { name: 'All lists: 5, +5 added' })).toBeOnTheScreen();
});

test.each([
  ['Customers: 2, +2 added', 'customer'],
  ['Tax codes: 0, None added', 'taxCode'],
])('the figure "%s" opens its list', async (name, entityType) => {
  const { navigation } = await renderWithCustomers();

  await pressElement(screen.getAllByRole('button', { name })[0]);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RecordList',
    params: { entityType },
  });
});

test("a bar has its category's color", async () => {
  await renderWithCustomers();

  expect(screen.getAllByTestId('category-bar')[0]).toHaveStyle({ backgroundColor: '#1792FE' });
});

test.each([
  ['Retail: 1 customer', 'Northwind Bakery'],
  ['No category: 1 customer', 'Ashby Roofing'],
])('the bar "%s" opens a list of only %s', async (barName, customerName) => {
  await renderWithCustomers();

  await pressButton(barName);

  expect(screen.getByText(/Northwind Bakery|Ashby Roofing/)).toHaveTextContent(customerName);
});

test('a screen reader gets the count of each month', async () => {
  await renderWithCustomers();

  expect(screen.getByLabelText('December 2026: 0 records')).toBeOnTheScreen();
  expect(screen.getByLabelText('January 2027: 4 records')).toBeOnTheScreen();
});

test('a long history is charted by year', async () => {
  const client = await createTestWorkspace({ settings: { historyMonths: null } });
  await receiveRecords(client, [
    { entityType: 'resource', name: 'Van', updatedAt: '2015-06-01T12:00:00.000Z' },
  ]);

  renderScreen('Dashboard', { client });

  expect(screen.getByLabelText('≤ 2022: 1 record')).toBeOnTheScreen();
});

test('the number of changed records opens the audit trail for an admin', async () => {
  const { navigation } = await renderWithCustomers();

  await pressButton('4 in 12 months');

  expect(navigation.getCurrentRoute().name).toBe('AuditTrail');
});

test('the number of changed records is plain text for an office user', async () => {
  await renderWithCustomers({ role: 'user' });

  expect(screen.getByText('4 in 12 months')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '4 in 12 months' })).toBeNull();
});

test('an upcoming holiday shows its weekday and the days left', async () => {
  const client = await createTestWorkspace();
  await createRecord(client, 'holiday', { name: 'Founders’ Day', date: '2027-01-18' });

  renderScreen('Dashboard', { client });

  expect(screen.getByText('Monday · in 9 days')).toBeOnTheScreen();
});

test('without upcoming holidays, the card offers to add one', async () => {
  const { navigation } = await renderWithCustomers();

  await pressButton('Add holiday');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RecordEditor',
    params: { entityType: 'holiday' },
  });
});

test('Export PDF opens the saved dashboard', async () => {
  const { client, navigation } = await renderWithCustomers();

  await pressButton('Export PDF');

  await screen.findByRole('button', { name: 'Share', disabled: false });
  const { id } = navigation.getCurrentRoute().params;
  expect(getRecord(client, 'document', id).kind).toBe('dashboard');
});

test('a failed export says so', async () => {
  const { client } = await renderWithCustomers();
  failNextPrint(client);

  await pressButton('Export PDF');

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the PDF. Try again.');
});
