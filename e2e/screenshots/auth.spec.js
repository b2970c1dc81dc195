import {
  addCustomer,
  addMember,
  callApi,
  capture,
  createUser,
  expect,
  getButton,
  getField,
  signIn,
  test,
} from '../support';

test('sign-in', async ({ account, openDevice }) => {
  const { page, goOffline, receiveLink } = await openDevice();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await capture(page, 'auth-sign-in-empty');

  await getField(page, 'E-mail').fill('dana@harborpine.example');
  await getField(page, 'Password').fill('wrong password');
  await capture(page, 'auth-sign-in');

  await getButton(page, 'Sign in').tap();
  await receiveLink('registra://sign-in?token=expired');
  await expect(page.getByRole('alert')).toHaveCount(2);
  await capture(page, 'auth-sign-in-errors');

  await page.reload();
  await goOffline();
  await signIn(page, { ...account, workspace: null });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'auth-sign-in-unreachable');

  await getButton(page, /^Server:/).tap();
  await capture(page, 'auth-server');
});

test('an expired session', async ({ account, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice({ account });
  await goOffline();
  await addCustomer(page, 'Northwind Bakery');
  await callApi(account, 'POST', '/auth/password', { password: 'kiln river ochre plum' });
  await goOnline();
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await capture(page, 'auth-session-expired');
});

test('a new account', async ({ openDevice, readMail }) => {
  const { page } = await openDevice();
  await getButton(page, 'Forgot password?').tap();
  await capture(page, 'auth-forgot-password');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Create account').tap();
  await getField(page, 'E-mail').fill('dana@harborpine.example');
  await capture(page, 'auth-create-account');

  await getButton(page, 'Send link and code').tap();
  const { code } = await readMail('dana@harborpine.example');
  await getField(page, 'Sign-in code').fill(code.slice(0, 4));
  await capture(page, 'auth-check-mail');

  await getField(page, 'Sign-in code').fill(code === '482913' ? '482914' : '482913');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'auth-wrong-code');

  await getField(page, 'Sign-in code').fill(code);
  await getField(page, 'New password').fill('harbor-pine-demo');
  await capture(page, 'auth-set-password');

  await getButton(page, 'Save password').tap();
  await getField(page, 'Your name').fill('Dana Whitfield');
  await getField(page, 'Company name').fill('Harbor & Pine');
  await capture(page, 'auth-workspace-setup');
});

test('a locale without a currency', async ({ backend, openDevice }) => {
  const { page } = await openDevice({ account: await createUser(backend), locale: 'en' });
  await getButton(page, 'Create workspace').tap();
  await capture(page, 'auth-workspace-setup-errors');

  await getButton(page, /^Currency/).tap();
  await capture(page, 'auth-currency');
});

test('the first sync', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice();
  const firstPull = new Promise((resolve) => page.route('**/sync/pull*', resolve));
  await signIn(page, { ...demoAccount, workspace: null });
  await expect(page.getByText('Getting your lists')).toBeVisible();
  await capture(page, 'auth-first-sync');

  await (await firstPull).abort();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await capture(page, 'auth-first-sync-offline');
});

test('an invitation', async ({ account, backend, openDevice }) => {
  const marcus = await createUser(backend);
  await callApi(account, 'POST', '/invitations', { email: marcus.email, role: 'user' });
  const { page } = await openDevice({ account: marcus });
  await expect(getButton(page, 'Accept')).toBeVisible();
  await capture(page, 'auth-invitations');

  await getButton(page, 'Accept').tap();
  await getField(page, 'Your name').fill('Marcus Bell');
  await capture(page, 'auth-accept-invitation');
});

test('a removed member', async ({ account, backend, openDevice }) => {
  const marcus = await addMember(backend, account);
  const syncedDevice = await openDevice({ account: marcus });
  const { page, goOffline, goOnline } = await openDevice({ account: marcus });
  await goOffline();
  await addCustomer(page, 'Northwind Bakery');

  await callApi(account, 'DELETE', `/members/${marcus.user.id}`);
  await expect(getButton(syncedDevice.page, 'Continue')).toBeVisible();
  await capture(syncedDevice.page, 'auth-access-lost');

  await goOnline();
  await expect(getButton(page, 'Share 1 change')).toBeVisible();
  await capture(page, 'auth-access-lost-unsynced');

  await getButton(page, 'Remove from this device').tap();
  await capture(page, 'auth-access-lost-confirm');
});
