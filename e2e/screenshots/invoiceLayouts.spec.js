import { capture, expect, getButton, getField, test } from '../support';

test('invoice layouts', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, /^Invoice layouts:/).tap();
  const row = getButton(page, /^Standard invoice/);
  await expect(row.locator('img')).toBeAttached();
  await capture(page, 'invoice-layouts');

  await row.tap();
  await capture(page, 'invoice-layout-editor');

  await getButton(page, 'Enlarge the preview').tap();
  await capture(page, 'invoice-layout-preview');
  await getButton(page.getByRole('dialog'), 'Close').tap();

  await getButton(page, /^Logo/).tap();
  await capture(page, 'invoice-layout-logo');
  await page.getByRole('radio', { name: /^Letterhead, black/ }).tap();

  await getField(page, 'Header text').fill(''.padEnd(2000, 'Harbor & Pine, Portland. '));
  await getField(page, 'Footer text').fill(''.padEnd(2000, 'Our general terms apply. '));
  await getButton(page, 'Enlarge the preview').tap();
  await capture(page, 'invoice-layout-long-text');
});

test('the first invoice layout', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await getButton(page, /^Invoice layouts:/).tap();
  await capture(page, 'invoice-layouts-empty');

  await getButton(page, 'Add invoice layout').tap();
  await capture(page, 'invoice-layout-new');
});
