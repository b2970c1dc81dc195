import { readFile } from 'node:fs/promises';

import {
  addCustomer,
  addMember,
  callApi,
  createAccount,
  expect,
  getButton,
  getField,
  openFromSettings,
  pullWorkspace,
  test,
} from './support';

const MARCUS_EMAIL = 'marcus@harborpine.example';

async function inviteColleague(page, email) {
  await openFromSettings(page, 'Team');
  await getButton(page, 'Invite a colleague').tap();
  await getField(page, 'E-mail').fill(email);
  await getButton(page, 'Send invitation').tap();
}

async function acceptInvitation(page, displayName) {
  await getButton(page, 'Accept').tap();
  await getField(page, 'Your name').fill(displayName);
  await getButton(page, 'Join workspace').tap();
}

/** Returns the device of a member who was removed while it held one unsynced customer. */
async function openRemovedDevice({ account, backend, openDevice }) {
  const marcus = await addMember(backend, account, { email: MARCUS_EMAIL });
  const device = await openDevice({ account: marcus });
  await device.goOffline();
  await addCustomer(device.page, 'Northwind Bakery');
  await callApi(account, 'DELETE', `/members/${marcus.user.id}`);
  await device.goOnline();
  await expect(device.page.getByText('You’re no longer a member')).toBeVisible();
  return device;
}

test('a colleague is invited, audited under their name and removed', async ({
  account,
  openDevice,
  readMail,
}) => {
  const { page: danaPage } = await openDevice({ account });
  const { page: marcusPage } = await openDevice();

  await test.step('Dana invites Marcus', async () => {
    await inviteColleague(danaPage, MARCUS_EMAIL);
    expect((await readMail(MARCUS_EMAIL)).text).toContain('Harbor & Pine');
  });

  await test.step('Marcus joins and adds a customer', async () => {
    await getField(marcusPage, 'E-mail').fill(MARCUS_EMAIL);
    await getButton(marcusPage, 'E-mail me a magic link').tap();
    await getField(marcusPage, 'Sign-in code').fill((await readMail(MARCUS_EMAIL)).code);
    await acceptInvitation(marcusPage, 'Marcus Bell');
    await addCustomer(marcusPage, 'Northwind Bakery');
  });

  await test.step('Dana sees the change under his name', async () => {
    await danaPage.reload();
    await getButton(danaPage, 'Audit trail').tap();
    await expect(getButton(danaPage, /Northwind Bakery/)).toContainText('Marcus Bell');
  });

  await test.step('Dana removes Marcus', async () => {
    await getButton(danaPage, 'Back').tap();
    await openFromSettings(danaPage, 'Team');
    await getButton(danaPage, /^Marcus Bell/).tap();
    await getButton(danaPage, 'Remove from workspace').tap();
    await getButton(danaPage, 'Remove').tap();
    await expect(marcusPage.getByText('You’re no longer a member')).toBeVisible();
  });
});

test('a removed member shares unsynced changes', async ({ account, backend, openDevice }) => {
  const { page } = await openRemovedDevice({ account, backend, openDevice });
  const download = page.waitForEvent('download');

  await getButton(page, 'Share 1 change').tap();

  expect(await readFile(await (await download).path(), 'utf8')).toContain('Name: Northwind Bakery');
});

test('a removed member stays locked out after an offline restart', async ({
  account,
  backend,
  openDevice,
}) => {
  const { page, goOffline } = await openRemovedDevice({ account, backend, openDevice });

  await goOffline();
  await page.reload();

  await expect(page.getByText('You’re no longer a member')).toBeVisible();
});

test('a cleared workspace stays gone after a restart', async ({ account, backend, openDevice }) => {
  const { page } = await openRemovedDevice({ account, backend, openDevice });

  await getButton(page, 'Remove from this device').tap();
  await getButton(page, 'Remove').tap();
  await expect(page.getByText('Set up your workspace')).toBeVisible();
  await page.reload();

  await expect(page.getByText('Set up your workspace')).toBeVisible();
});

test('a member who is invited again syncs the kept changes', async ({
  account,
  backend,
  openDevice,
}) => {
  const { page } = await openRemovedDevice({ account, backend, openDevice });
  await callApi(account, 'POST', '/invitations', { email: MARCUS_EMAIL, role: 'user' });
  await page.reload();
  await expect(page.getByText('You’re no longer a member')).toBeVisible();

  await acceptInvitation(page, 'Marcus Bell');

  await expect(getButton(page, 'Synced')).toBeVisible();
  const { records } = await pullWorkspace(account);
  expect(records).toContainEqual(expect.objectContaining({ name: 'Northwind Bakery' }));
});

test('a user with a workspace joins another and switches back', async ({
  account,
  backend,
  openDevice,
}) => {
  const priya = await createAccount(backend, { name: 'Alder Street Dental' });
  await callApi(priya, 'POST', '/invitations', { email: account.email, role: 'user' });
  const { page } = await openDevice({ account });
  await addCustomer(page, 'Northwind Bakery');

  await acceptInvitation(page, 'Dana W.');
  await expect(getButton(page, 'Customers: 0 records')).toBeVisible();
  await openFromSettings(page, 'Account');
  await getButton(page, /^Harbor & Pine/).tap();

  await expect(getButton(page, 'Customers: 1 record')).toBeVisible();
});

test('a device that is signed out from another opens Sign-in', async ({ account, openDevice }) => {
  const lostDevice = await openDevice({ account });
  const { page } = await openDevice({ account });
  await callApi(account, 'POST', '/auth/logout');
  await openFromSettings(page, 'Account');

  await getButton(page, /Last used/).tap();
  await getButton(page, 'Sign out this device').tap();

  await expect(lostDevice.page.getByText('Your session has ended')).toBeVisible();
});

test('a renamed workspace reaches a colleague', async ({ account, backend, openDevice }) => {
  const marcusDevice = await openDevice({ account: await addMember(backend, account) });
  const { page } = await openDevice({ account });
  await openFromSettings(page, 'Account');

  await getButton(page, /^Company name/).tap();
  await getField(page, 'Company name').fill('Harbor & Oak');
  await getButton(page, 'Save').tap();

  await expect(marcusDevice.page.getByRole('heading', { name: 'Harbor & Oak' })).toBeVisible();
});

test('an app token works until it is revoked', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openFromSettings(page, 'Connected apps');
  await getButton(page, 'Connect an app').tap();
  await getField(page, 'App name').fill('invoicing');
  await getButton(page, 'Create token').tap();
  const app = { serverUrl: account.serverUrl, token: await page.getByText(/^rga_/).textContent() };
  expect((await pullWorkspace(app)).records).toMatchObject([{ entityType: 'settings' }]);

  await getButton(page, 'Done').tap();
  await getButton(page, /^invoicing/).tap();
  await getButton(page, 'Revoke access').tap();
  await getButton(page, 'Revoke').tap();

  await expect(page.getByText('No connected apps')).toBeVisible();
  await expect(pullWorkspace(app)).rejects.toMatchObject({ status: 401 });
});
