import { capture, getButton, test } from '../support';

test('help sheet', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await getButton(page, /^Raises:/).tap();
  await getButton(page, 'Add raise').tap();

  await getButton(page, 'Help: Applies to').tap();
  await capture(page, 'help-sheet-field');

  await getButton(page, 'From').tap();
  await capture(page, 'help-sheet-related');

  await getButton(page.getByRole('dialog'), 'Close').tap();
  await getButton(page, 'Help: Raise form').tap();
  await capture(page, 'help-sheet-screen');
});

test('Help screen', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  const searchField = page.getByRole('searchbox', { name: 'Search help' });

  await getButton(page, 'Help: Home').tap();
  await capture(page, 'help-sheet-home');

  await getButton(page, 'Browse all help').tap();
  await capture(page, 'help-areas');

  await getButton(page, /^How Registra works/).tap();
  await capture(page, 'help-group');

  await searchField.fill('tax');
  await capture(page, 'help-search');

  await getButton(page, /^Tax codes/).tap();
  await capture(page, 'help-topic');

  await getButton(page.getByRole('dialog'), 'Close').tap();
  await searchField.fill('xylophone');
  await capture(page, 'help-no-match');
});
