import { capture, test } from '../support';

test('help sheet', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await page.getByRole('button', { name: /^Raises:/ }).tap();
  await page.getByRole('button', { name: 'Add raise' }).tap();

  await page.getByRole('button', { name: 'Help: Applies to' }).tap();
  await capture(page, 'help-sheet-field');

  await page.getByRole('button', { name: 'From', exact: true }).tap();
  await capture(page, 'help-sheet-related');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await page.getByRole('button', { name: 'Help: Raise form' }).tap();
  await capture(page, 'help-sheet-screen');
});

test('Help screen', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  const searchField = page.getByRole('searchbox', { name: 'Search help' });

  await page.getByRole('button', { name: 'Browse all help' }).tap();
  await capture(page, 'help-areas');

  await page.getByRole('button', { name: /^How Registra works/ }).tap();
  await capture(page, 'help-group');

  await searchField.fill('tax');
  await capture(page, 'help-search');

  await page.getByRole('button', { name: /^Tax codes/ }).tap();
  await capture(page, 'help-topic');

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).tap();
  await searchField.fill('xylophone');
  await capture(page, 'help-no-match');
});
