import { expect, getButton, getDemoId, getField, pullWorkspace, test } from './support';

test('a layout previews its logo and text, and reaches the server', async ({
  openDevice,
  demoAccount,
}) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, /^Invoice layouts:/).tap();
  await getButton(page, 'Add invoice layout').tap();

  await getField(page, /^Name/).fill('Credit note');
  await getButton(page, /^Logo/).tap();
  await page.getByRole('radio', { name: /^Company logo/ }).tap();
  await getField(page, 'Footer text').fill('Refunds take five days.');

  const preview = getButton(page, 'Enlarge the preview');
  await expect(preview).toContainText('Refunds take five days.');
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 512);
  await getButton(page, 'Save').tap();
  await expect
    .poll(async () => (await pullWorkspace(demoAccount)).records)
    .toContainEqual(
      expect.objectContaining({
        name: 'Credit note',
        logoImageId: getDemoId('image', 'Company logo'),
        footerText: 'Refunds take five days.',
      }),
    );
});
