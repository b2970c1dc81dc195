import { expect, swipe, test } from './support';

async function openRaiseEditor(page) {
  await page.getByRole('button', { name: /^Raises:/ }).tap();
  await page.getByRole('button', { name: 'Add raise' }).tap();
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

  await page.getByRole('button', { name: 'Help: Applies to' }).tap();

  const sheet = page.getByRole('dialog', { name: 'Applies to' });
  await expect(sheet.getByText(/^When this raise is added to the normal rate/)).toBeVisible();
});

test('the "?" of a picker field opens only help and keeps the typed text', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await page.getByRole('button', { name: /^Customers:/ }).tap();
  await page.getByRole('button', { name: 'Add customer' }).tap();
  const nameField = page.getByRole('textbox', { name: /^Name/ });
  await nameField.fill('Saltmarsh Pottery');

  await page.getByRole('button', { name: /^Help: .*category/i }).tap();
  await expect(page.getByRole('dialog', { includeHidden: true })).toContainText(['What it is']);
  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(1);
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();

  await expect(nameField).toHaveValue('Saltmarsh Pottery');
});

test('opening help from an empty required field shows no error', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await openRaiseEditor(page);
  await page.getByRole('textbox', { name: /^Name/ }).tap();

  await page.getByRole('button', { name: 'Help: Raise name' }).tap();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();

  await expect(page.getByRole('textbox', { name: /^Name/ })).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('dragging the help sheet down closes it', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openRaiseEditor(page);
  await page.getByRole('button', { name: 'Help: Applies to' }).tap();

  await swipe(page.getByRole('heading', { name: 'Applies to' }), { y: 200 });

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('a tap on the scrim closes the help sheet', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openRaiseEditor(page);
  await page.getByRole('button', { name: 'Help: Applies to' }).tap();

  await page.getByRole('button', { name: 'Dismiss' }).tap({ position: { x: 195, y: 20 } });

  await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
});

test('a search result on the Help screen leads to its screen', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await page.getByRole('button', { name: 'Browse all help' }).tap();
  await page.getByRole('searchbox', { name: 'Search help' }).fill('double time');
  await page.getByRole('button', { name: /^Raise value/ }).tap();

  await page.getByRole('button', { name: 'Go to screen' }).tap();

  await expect(page.getByRole('heading', { name: 'New raise' })).toBeVisible();
});
