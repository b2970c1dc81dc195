import {
  addCustomer,
  addMember,
  callApi,
  capture,
  createAppToken,
  expect,
  getButton,
  getField,
  openFromSettings,
  test,
} from '../support';

async function closeSheet(page) {
  await getButton(page.getByRole('dialog'), 'Close').tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toBeHidden();
}

test('Team', async ({ demoAccount, openDevice }) => {
  await callApi(demoAccount, 'POST', '/invitations', {
    email: 'lena@harborpine.example',
    role: 'user',
  });
  const { page, goOffline } = await openDevice({ account: demoAccount });
  await openFromSettings(page, 'Team');
  await expect(page.getByText('Marcus Bell')).toBeVisible();
  await capture(page, 'team');

  await getButton(page, 'Invite a colleague').tap();
  await getField(page, 'E-mail').fill('sam@harborpine.example');
  await capture(page, 'team-invite');
  await getButton(page.getByRole('dialog'), 'Close').tap();
  await capture(page, 'team-invite-discard');
  await getButton(page, 'Discard').tap();

  await getButton(page, /^lena@/).tap();
  await capture(page, 'team-invitation');
  await closeSheet(page);

  await getButton(page, /^Marcus Bell/).tap();
  await capture(page, 'team-member');

  await getButton(page, 'Remove from workspace').tap();
  await capture(page, 'team-remove');

  await getButton(page, 'Cancel').tap();
  await goOffline();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await capture(page, 'team-offline');
});

test('a workspace of one', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openFromSettings(page, 'Team');
  await expect(page.getByText('It’s just you so far')).toBeVisible();
  await capture(page, 'team-alone');

  await getButton(page, /^Dana Whitfield/).tap();
  await capture(page, 'team-last-admin');

  await page.reload();
  await openFromSettings(page, 'Connected apps');
  await expect(page.getByText('No connected apps')).toBeVisible();
  await capture(page, 'team-apps-empty');
});

test('an office user', async ({ account, backend, openDevice }) => {
  const { page } = await openDevice({ account: await addMember(backend, account) });
  await openFromSettings(page, 'Team');
  await expect(page.getByText('2 members')).toBeVisible();
  await capture(page, 'team-office-user');

  await page.reload();
  await openFromSettings(page, 'Account');
  await getButton(page, 'Leave workspace').tap();
  await capture(page, 'team-leave');
});

test('Account', async ({ demoAccount, openDevice }) => {
  const { email, password } = demoAccount;
  await callApi(demoAccount, 'POST', '/auth/login', { email, password, deviceName: 'iPad Air' });
  const { page, goOffline } = await openDevice({ account: demoAccount });
  await callApi(demoAccount, 'POST', '/workspaces', {
    name: 'Whitfield Rentals',
    displayName: 'Dana Whitfield',
    currencyCode: 'USD',
  });
  await openFromSettings(page, 'Account');
  await expect(page.getByText('Whitfield Rentals')).toBeVisible();
  await capture(page, 'team-account');

  for (const [name, screenshotName] of [
    [/^Your name/, 'team-account-name'],
    [/^Password/, 'team-account-password'],
    [/^Company name/, 'team-account-rename'],
  ]) {
    await getButton(page, name).tap();
    await capture(page, screenshotName);
    await closeSheet(page);
  }

  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await capture(page, 'team-account-devices');

  await getButton(page, /^iPad Air/).tap();
  await capture(page, 'team-account-device');

  await goOffline();
  await page.reload();
  await addCustomer(page, 'Saltmarsh Pottery');
  await openFromSettings(page, 'Account');
  await expect(page.getByText('Account changes need a connection')).toBeVisible();
  await capture(page, 'team-account-offline');

  await getButton(page, 'Sign out').tap();
  await capture(page, 'team-sign-out');
});

test('Connected apps', async ({ demoAccount, openDevice }) => {
  await createAppToken(demoAccount, { name: 'webshop', access: 'readWrite' });
  const { page } = await openDevice({ account: demoAccount });
  await openFromSettings(page, 'Connected apps');
  await expect(page.getByText('webshop')).toBeVisible();
  await capture(page, 'team-apps');

  await getButton(page, /^invoicing/).tap();
  await capture(page, 'team-app');

  await getButton(page, 'Revoke access').tap();
  await capture(page, 'team-app-revoke');

  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Connect an app').tap();
  await getField(page, 'App name').fill('timesheets');
  await page.getByRole('radio', { name: /^Read and write/ }).tap();
  await capture(page, 'team-app-connect');

  await getButton(page, 'Create token').tap();
  await expect(page.getByText(/^rga_/)).toBeVisible();
  await capture(page, 'team-app-token');
});

test('Account without a password', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });
  await page.route('**/account', async (route) => {
    const response = await route.fetch();
    const account = await response.json();
    const user = { ...account.user, hasPassword: false };
    await route.fulfill({ response, json: { ...account, user } });
  });
  await openFromSettings(page, 'Account');
  await getButton(page, /^Password.*Not set/).tap();
  await capture(page, 'team-account-first-password');

  await getField(page, 'New password').fill('kiln river ochre');
  await getButton(page, 'Save password').tap();
  await expect(page.getByRole('alert')).toContainText('Forgot password?');
  await capture(page, 'team-account-first-password-refused');
});

test('a member list that loads slowly, then fails', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  const membersRoute = new Promise((resolve) => page.route('**/members', resolve));
  await openFromSettings(page, 'Team');
  await capture(page, 'team-loading');

  await (
    await membersRoute
  ).fulfill({
    status: 500,
    json: { error: { code: 'internal_error', message: 'Simulated failure' } },
  });
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'team-failed');
});
