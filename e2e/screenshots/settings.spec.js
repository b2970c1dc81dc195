import { addMember, capture, getButton, test } from '../support';

const SHEETS = {
  'settings-mode': /^Management mode/,
  'settings-history-window': /^History window/,
  'settings-image-quality': /^Image quality/,
  'settings-default-category': /^Customer category/,
  'settings-default-color': /^Employee color/,
  'settings-language': /^Language/,
  'settings-address-format': /^Address format/,
  'settings-paper-size': /^Paper size/,
};

test('settings', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, 'Settings').tap();
  await capture(page, 'settings');

  for (const [screenshotName, rowName] of Object.entries(SHEETS)) {
    await getButton(page, rowName).tap();
    await capture(page, screenshotName);
    await getButton(page.getByRole('dialog'), 'Close').tap();
  }

  await page.getByText(/^Last changed/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-end');
});

test('settings of an office user', async ({ openDevice, backend, demoAccount }) => {
  const account = await addMember(backend, demoAccount, { role: 'user' });
  const { page } = await openDevice({ account });
  await getButton(page, 'Settings').tap();
  await capture(page, 'settings-office-user');
});

test('settings of a new workspace on a device with another currency', async ({
  openDevice,
  account,
}) => {
  const { page } = await openDevice({ account, locale: 'en-GB' });
  await getButton(page, 'Settings').tap();
  await getButton(page, /^Customer color/).tap();
  await capture(page, 'settings-default-color-empty');

  await getButton(page.getByRole('dialog'), 'Close').tap();
  await page.getByText(/^Last changed/).scrollIntoViewIfNeeded();
  await capture(page, 'settings-other-currency');

  await getButton(page, 'Use GBP').tap();
  await capture(page, 'settings-adopt-currency');
});
