import { expect, getButton, swipe, test } from './support';

async function openRaiseEditor(page) {
  await getButton(page, /^Raises:/).tap();
  await getButton(page, 'Add raise').tap();
}

test('acceptance 12: help opens in the Raises editor while offline', async ({
  account,
  openDevice,
}) => {
  const { page, context, goOffline } = await openDevice({ account });
  await goOffline();
  // Also cuts the connection to the server of the app's own files.
  await context.setOffline(true);
  await openRaiseEditor(page);

  await getButton(page, 'Help: Applies to').tap();

  const sheet = page.getByRole('dialog', { name: 'Applies to' });
  await expect(sheet.getByText(/^When this raise is added to the normal rate/)).toBeVisible();
});

test('acceptance 12: choosing Dutch while offline translates help without a restart', async ({
  account,
  openDevice,
}) => {
  const { page, context, goOffline } = await openDevice({ account, locale: 'en-US' });
  await goOffline();
  await context.setOffline(true);
  await getButton(page, 'Settings').tap();

  await getButton(page, /^Language/).tap();
  await page.getByRole('radio', { name: 'Nederlands' }).tap();
  await getButton(page, 'Terug').tap();
  await getButton(page, /^Toeslagen:/).tap();
  await getButton(page, 'Toeslag toevoegen').tap();
  await getButton(page, 'Help: Geldt voor').tap();

  const sheet = page.getByRole('dialog', { name: 'Geldt voor' });
  await expect(sheet.getByText(/^Wanneer deze toeslag boven op het normale tarief/)).toBeVisible();
});

test('the "?" of a picker field opens only help and keeps the typed text', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await getButton(page, /^Customers:/).tap();
  await getButton(page, 'Add customer').tap();
  const nameField = page.getByRole('textbox', { name: /^Name/ });
  await nameField.fill('Saltmarsh Pottery');

  await getButton(page, /^Help: .*category/i).tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toContainText(['What it is']);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  await getButton(page.getByRole('dialog'), 'Close').tap();

  await expect(nameField).toHaveValue('Saltmarsh Pottery');
});

test('opening help from an empty required field shows no error', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await openRaiseEditor(page);
  await page.getByRole('textbox', { name: /^Name/ }).tap();

  await getButton(page, 'Help: Raise name').tap();
  await getButton(page.getByRole('dialog'), 'Close').tap();

  await expect(page.getByRole('textbox', { name: /^Name/ })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('dragging the help sheet down closes it', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openRaiseEditor(page);
  await getButton(page, 'Help: Applies to').tap();

  await swipe(page.getByRole('heading', { name: 'Applies to' }), { y: 200 });

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('a tap on the scrim closes the help sheet', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openRaiseEditor(page);
  await getButton(page, 'Help: Applies to').tap();

  await getButton(page, 'Dismiss').tap({ position: { x: 195, y: 20 } });

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('a search result on the Help screen leads to its screen', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await getButton(page, 'Browse all help').tap();
  await page.getByRole('searchbox', { name: 'Search help' }).fill('double time');
  await getButton(page, /^Raise value/).tap();

  await getButton(page, 'Go to screen').tap();

  await expect(page.getByRole('heading', { name: 'New raise' })).toBeVisible();
});
