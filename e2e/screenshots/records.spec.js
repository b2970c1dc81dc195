import { capture, expect, getButton, getField, pushChanges, swipe, test } from '../support';

const LONG_PRESS_DURATION_MS = 800;

const openList = (page, title) => getButton(page, new RegExp(`^${title}:`)).tap();

const LISTS = [
  { name: 'customers', title: 'Customers', rowName: /^Acorn Hardware/ },
  { name: 'customer-categories', title: 'Customer categories', rowName: /^Retail/ },
  { name: 'employees', title: 'Employees', rowName: /E0\d\d/ },
  { name: 'employee-categories', title: 'Employee categories', rowName: /^Office/ },
  { name: 'activities', title: 'Activities', rowName: /^Carpentry/ },
  { name: 'resources', title: 'Resources', rowName: /^Box truck/ },
  { name: 'holidays', title: 'Holidays', rowName: /Independence Day/ },
  { name: 'break-times', title: 'Break times', rowName: /^Lunch/ },
  { name: 'payment-terms', title: 'Payment terms', rowName: /^2\/10 net 30/ },
  { name: 'tax-codes', title: 'Tax codes', rowName: /^ME-STD/ },
  { name: 'raises', title: 'Raises', rowName: /^Night call-out/ },
];

test('every list and editor', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });

  for (const { name, title, rowName } of LISTS) {
    await openList(page, title);
    await capture(page, `records-${name}`);
    await getButton(page, rowName).first().click({ delay: LONG_PRESS_DURATION_MS });
    await getButton(page, 'Edit').tap();
    await capture(page, `records-${name}-editor`);
    await getButton(page, 'Close').tap();
    await getButton(page, 'Back').tap();
  }
});

test('filters, search and row actions', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });
  await openList(page, 'Customers');

  await getButton(page, /^Acorn Hardware/).click({ delay: LONG_PRESS_DURATION_MS });
  await capture(page, 'records-row-menu');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Category').tap();
  await capture(page, 'records-category-filter');
  await page.getByRole('radio', { name: /^Retail/ }).tap();
  await getButton(page, 'Color').tap();
  await capture(page, 'records-color-filter');
  await page.getByRole('radio', { name: /^Azure/ }).tap();
  await capture(page, 'records-filtered');
  await page.getByRole('searchbox').fill('zeppelin');
  await capture(page, 'records-no-matches');

  await getButton(page, 'Customer categories').tap();
  await swipe(getButton(page, /^Hospitality/), { x: -160 });
  await capture(page, 'records-swipe');
  await getButton(page, 'Delete').tap();
  await capture(page, 'records-in-use');
  await getButton(page, /^Show all \d+/).tap();
  await capture(page, 'records-referrers');
});

test('a new customer', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });
  await openList(page, 'Customers');
  await getButton(page, 'Add customer').tap();

  await getField(page, 'Code (required)').fill('c001');
  await getField(page, 'Name (required)').fill('Saltmarsh Pottery');
  await getButton(page, 'Save').tap();
  await capture(page, 'records-editor-error');
  await getButton(page, /^Payment term:/).tap();
  await capture(page, 'records-picker');
  await page.getByRole('searchbox').fill('Net 21');
  await capture(page, 'records-picker-no-matches');
  await getButton(page, 'Close').tap();
  await capture(page, 'records-editor-end');
  await getButton(page, 'Close').tap();
  await capture(page, 'records-discard');
});

test('empty, deleted and inactive records', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openList(page, 'Break times');
  await capture(page, 'records-empty');

  await pushChanges(account, [
    {
      entityType: 'breakTime',
      sourceApp: 'planning',
      newValues: { name: 'Lunch', start: '12:00', end: '12:30', active: false },
    },
  ]);
  await getButton(page, /^Lunch/).tap();
  await capture(page, 'records-editor-notices');
  await getButton(page, 'Delete').tap();
  await capture(page, 'records-undo');
  await expect(getButton(page, 'Undo')).toBeHidden();
  await getButton(page, 'Status').tap();
  await capture(page, 'records-status-filter');
  await page.getByRole('radio', { name: /^Deleted/ }).tap();
  await swipe(getButton(page, /^Lunch/), { x: -160 });
  await capture(page, 'records-deleted');
});

test('a failed change', async ({ account, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice({ account });
  await goOffline();
  await openList(page, 'Employees');
  await getButton(page, 'Add employee').tap();
  await getField(page, 'First name (required)').fill('Maximiliana Wilhelmina');
  await getField(page, 'Last name (required)').fill('van der Westhuizen-Featherstonehaugh');
  await getButton(page, 'Save').tap();
  await pushChanges(account, [
    { entityType: 'employee', newValues: { code: 'E001', firstName: 'Ana', lastName: 'Silva' } },
  ]);
  await goOnline();

  await expect(page.getByText('Not synced')).toBeVisible();
  await capture(page, 'records-failed-row');
  await getButton(page, /^Maximiliana/).tap();
  await capture(page, 'records-failed-editor');
});
