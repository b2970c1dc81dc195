import { TEXT_CONTEXT } from '../../../test/auditSupport';
import {
  createCustomer,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { receiveRecords } from '../../../test/serverResponses';
import { computeDashboardFigures } from './dashboardFigures';
import { describeDashboard } from './describeDashboard';

const TODAY = '2027-01-09';
const BEFORE_WINDOW = '2025-06-15T12:00:00.000Z';

function receiveList(client, entityType, records) {
  return receiveRecords(
    client,
    records.map((values) => ({ entityType, ...values })),
  );
}

function receiveCustomers(client, customers) {
  const records = customers.map((values, index) => ({
    code: `C${index}`,
    name: 'Acorn',
    ...values,
  }));
  return receiveList(client, 'customer', records);
}

test('a list counts inactive records but not deleted ones', async () => {
  const client = await createTestWorkspace();
  await receiveCustomers(client, [{}, { active: false }, { deleted: true }]);

  expect(computeDashboardFigures(client, TODAY).lists[0]).toEqual({
    entityType: 'customer',
    count: 2,
    addedCount: 2,
  });
});

test.each([
  [12, { addedCount: 1, changedCount: 2 }],
  [null, { addedCount: 3, changedCount: 3 }],
])('a history window of %s months counts %j', async (historyMonths, expectedCounts) => {
  const client = await createTestWorkspace({ settings: { historyMonths } });
  await receiveCustomers(client, [
    {},
    { createdAt: BEFORE_WINDOW },
    { createdAt: BEFORE_WINDOW, updatedAt: BEFORE_WINDOW },
  ]);

  const { lists, changes } = computeDashboardFigures(client, TODAY);

  expect({ addedCount: lists[0].addedCount, changedCount: changes.totalCount }).toEqual(
    expectedCounts,
  );
});

test('a record that is edited twice is one changed record', async () => {
  const client = await createTestWorkspace();
  const customer = await createCustomer(client);
  await updateRecord(client, customer, { city: 'Leeds' });
  await updateRecord(client, customer, { city: 'York' });

  expect(computeDashboardFigures(client, TODAY).changes.totalCount).toBe(1);
});

test('a deletion counts as a change', async () => {
  const client = await createTestWorkspace();
  await receiveCustomers(client, [{ createdAt: BEFORE_WINDOW, deleted: true }]);

  expect(computeDashboardFigures(client, TODAY).changes.totalCount).toBe(1);
});

test('categories with customers come largest first, in their colors', async () => {
  const client = await createTestWorkspace();
  const [azure] = await receiveList(client, 'color', [{ name: 'Azure', hex: '#1792FE' }]);
  const [health, retail] = await receiveList(client, 'customerCategory', [
    { name: 'Health' },
    { name: 'Retail', colorId: azure.id },
    { name: 'Unused' },
  ]);
  const categoryIds = [retail.id, retail.id, health.id, null];
  await receiveCustomers(
    client,
    categoryIds.map((categoryId) => ({ categoryId })),
  );

  expect(computeDashboardFigures(client, TODAY)).toMatchObject({
    categories: [
      { category: { name: 'Retail' }, hex: '#1792FE', count: 2 },
      { category: { name: 'Health' }, hex: undefined, count: 1 },
    ],
    uncategorizedCount: 1,
  });
});

test('the smallest of more than eight categories share a bar', async () => {
  const client = await createTestWorkspace();
  const categories = await receiveList(
    client,
    'customerCategory',
    Array(10).fill({ name: 'Trade' }),
  );
  await receiveCustomers(
    client,
    categories.map(({ id }) => ({ categoryId: id })),
  );

  const dashboard = describeDashboard(computeDashboardFigures(client, TODAY), TEXT_CONTEXT);

  expect(dashboard.categories.items).toHaveLength(8);
  expect(dashboard.categories.items.at(-1)).toMatchObject({ label: '3 others', count: 3 });
});

test('the upcoming holidays are the next three active ones, from today', async () => {
  const client = await createTestWorkspace();
  await receiveList(client, 'holiday', [
    { name: 'Past', date: '2027-01-08' },
    { name: 'Today', date: '2027-01-09' },
    { name: 'Inactive', date: '2027-01-10', active: false },
    { name: 'Leap day', date: '2024-02-29', recurringYearly: true },
    { name: 'New Year', date: '2020-01-01', recurringYearly: true },
    { name: 'Jubilee', date: '2030-06-01' },
  ]);

  const { holidays } = computeDashboardFigures(client, TODAY);

  expect(holidays.map(({ record, date }) => [record.name, date])).toEqual([
    ['Today', '2027-01-09'],
    ['Leap day', '2027-02-28'],
    ['New Year', '2028-01-01'],
  ]);
});
