import {
  addCustomer,
  callApi,
  expect,
  getButton,
  getField,
  openFromSettings,
  pullWorkspace,
  signIn,
  test,
} from './support';

const NEW_EMAIL = 'lena@saltmarsh.example';
const NEW_PASSWORD = 'kiln river ochre plum';

async function requestMail(page, buttonName, email) {
  await getField(page, 'E-mail').fill(email);
  await getButton(page, buttonName).tap();
  await getButton(page, 'Send link and code').tap();
  await expect(page.getByText('Check your e-mail')).toBeVisible();
}

async function savePassword(page) {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save password').tap();
}

async function createWorkspace(page) {
  await getField(page, 'Company name').fill('Saltmarsh Pottery');
  await getField(page, 'Your name').fill('Lena Okafor');
  await getButton(page, 'Create workspace').tap();
}

test('an account is created with the code from the mail', async ({ openDevice, readMail }) => {
  const { page } = await openDevice();
  await requestMail(page, 'Create account', NEW_EMAIL);

  await getField(page, 'Sign-in code').fill((await readMail(NEW_EMAIL)).code);
  await savePassword(page);
  await createWorkspace(page);

  await expect(getButton(page, 'Customers: 0 records')).toBeVisible();
});

test('an account is created with a link that starts the app', async ({ openDevice, readMail }) => {
  const { page } = await openDevice();
  await requestMail(page, 'Create account', NEW_EMAIL);

  await page.goto(`/?token=${(await readMail(NEW_EMAIL)).token}`);
  await savePassword(page);
  await createWorkspace(page);

  await expect(getButton(page, 'Customers: 0 records')).toBeVisible();
});

test('a magic link signs in the running app', async ({ account, openDevice, readMail }) => {
  const { page, receiveLink } = await openDevice();
  await getField(page, 'E-mail').fill(account.email);
  await getButton(page, 'E-mail me a magic link').tap();

  await receiveLink(`registra://sign-in?token=${(await readMail(account.email)).token}`);

  await expect(getButton(page, 'Synced')).toBeVisible();
});

test('a forgotten password is replaced', async ({ account, backend, openDevice, readMail }) => {
  const { page } = await openDevice();
  await requestMail(page, 'Forgot password?', account.email);

  await getField(page, 'Sign-in code').fill((await readMail(account.email)).code);
  await savePassword(page);

  await expect(getButton(page, 'Synced')).toBeVisible();
  const credentials = { email: account.email, password: NEW_PASSWORD };
  const { user } = await callApi(backend, 'POST', '/auth/login', credentials);
  expect(user.id).toBe(account.user.id);
});

test('a wrong password shows an inline error', async ({ account, openDevice }) => {
  const { page } = await openDevice();

  await signIn(page, { email: account.email, password: 'wrong password' });

  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
});

test('an unreachable server is named', async ({ account, backend, openDevice }) => {
  const { page } = await openDevice();
  await backend.server.stop();

  await signIn(page, { email: account.email, password: account.password });

  await expect(page.getByRole('alert')).toHaveText('Can’t reach the server');
});

test('a changed server address is used for sign-in', async ({ account, backend, openDevice }) => {
  const { page, goOffline } = await openDevice();
  // Only the device's default address goes offline: it is a proxy in front of `backend`.
  await goOffline();

  await getButton(page, /^Server:/).tap();
  await getField(page, 'Server address').fill(backend.serverUrl);
  await getButton(page, 'Use this server').tap();
  await signIn(page, account);

  await expect(page.getByRole('heading', { name: 'Harbor & Pine' })).toBeVisible();
});

test('a restart while offline keeps the session and its edits', async ({ account, openDevice }) => {
  const { page, goOffline } = await openDevice({ account });
  await goOffline();
  await addCustomer(page, 'Northwind Bakery');

  await page.reload();

  await expect(getButton(page, 'Customers: 1 record')).toBeVisible();
  await expect(page.getByText('1 change will sync when you’re back online')).toBeVisible();
});

test('pending edits sync once after an expired session', async ({ account, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice({ account });
  await goOffline();
  await addCustomer(page, 'Northwind Bakery');
  await addCustomer(page, 'Acorn Hardware');
  await callApi(account, 'POST', '/auth/password', { password: NEW_PASSWORD });
  await goOnline();
  await expect(page.getByText(/^2 changes are kept on this device/)).toBeVisible();

  await signIn(page, { ...account, password: NEW_PASSWORD });

  const { auditEntries } = await pullWorkspace(account);
  expect(auditEntries.filter(({ entityType }) => entityType === 'customer')).toMatchObject([
    { newValues: { name: 'Northwind Bakery' }, userName: 'Dana Whitfield' },
    { newValues: { name: 'Acorn Hardware' }, userName: 'Dana Whitfield' },
  ]);
});

test('sign-out ends the session on the server', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openFromSettings(page, 'Account');

  await getButton(page, 'Sign out').tap();
  await getButton(page.getByRole('alertdialog'), 'Sign out').tap();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => callApi(account, 'GET', '/sessions'))
    .toMatchObject({ sessions: [{ isCurrent: true }] });
});
