import {
  addCustomer,
  callApi,
  capture,
  createAccount,
  expect,
  getButton,
  pushChanges,
  test,
} from '../support';

test('Home', async ({ demoAccount, openDevice }) => {
  const { page, goOffline } = await openDevice({ account: demoAccount });
  await capture(page, 'home');

  await page.getByRole('searchbox').fill('har');
  await capture(page, 'home-search');

  await page.getByRole('searchbox').fill('zeppelin');
  await capture(page, 'home-search-no-match');

  await getButton(page, 'Clear search').tap();
  await goOffline();
  await expect(getButton(page, 'Offline')).toBeVisible();
  await capture(page, 'home-offline');
});

test('Home of a new workspace', async ({ account, backend, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice({ account });
  await capture(page, 'home-empty');

  await goOffline();
  await addCustomer(page, 'Northwind Bakery');
  await capture(page, 'home-offline-pending');

  const priya = await createAccount(backend, {
    name: 'Alder Street Dental',
    displayName: 'Priya Nair',
  });
  await callApi(priya, 'POST', '/invitations', { email: account.email, role: 'user' });
  await pushChanges(account, [
    { entityType: 'customer', newValues: { code: 'C001', name: 'Acorn' } },
  ]);
  await goOnline();
  await expect(getButton(page, '1 failed')).toBeVisible();
  await capture(page, 'home-failed-and-invited');
});
