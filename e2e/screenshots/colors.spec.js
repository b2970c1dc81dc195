import { addMember, capture, expect, getButton, pushChanges, swipe, test } from '../support';

async function openColors(openDevice, account) {
  const { page } = await openDevice({ account });
  await getButton(page, /^Colors:/).tap();
  return page;
}

test('color list', async ({ openDevice, demoAccount }) => {
  const page = await openColors(openDevice, demoAccount);
  await capture(page, 'colors-list');

  await getButton(page, /^Sort order/).tap();
  await getButton(page, 'In use').tap();
  await capture(page, 'colors-list-by-hue');

  await page.getByRole('searchbox', { name: 'Search name or hex' }).fill('mauve');
  await capture(page, 'colors-list-no-matches');

  await getButton(page, 'Show all records').tap();
  await swipe(getButton(page, /^Azure/), { x: -160 });
  await capture(page, 'colors-list-swipe');

  await getButton(page, 'Delete').tap();
  await capture(page, 'colors-in-use');

  await getButton(page, 'Replace with…').tap();
  await page.getByRole('radio', { name: 'Teal' }).tap();
  await capture(page, 'colors-replace');

  await getButton(page, /^Move \d+ records/).tap();
  await expect(getButton(page, 'Delete Azure')).toBeVisible();
  await capture(page, 'colors-replace-result');

  await getButton(page, 'Delete Azure').tap();
  await getButton(page, 'Deleted').tap();
  await capture(page, 'colors-list-deleted');
});

test('color editor', async ({ openDevice, demoAccount }) => {
  const page = await openColors(openDevice, demoAccount);
  const hexField = page.getByRole('textbox', { name: 'Hex' });
  await getButton(page, 'Add color').tap();
  await capture(page, 'colors-editor-new');

  await page.getByRole('switch', { name: 'New customers' }).tap();
  await page.getByRole('textbox', { name: 'Name' }).fill('Sea glass');
  await hexField.fill('#12A08F');
  await capture(page, 'colors-editor-similar');

  await page.getByRole('textbox', { name: 'Name' }).fill('');
  await page.getByRole('radio', { name: 'Orchid' }).tap();
  await hexField.fill('#B750CG');
  await capture(page, 'colors-editor-invalid');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Discard').tap();
  await page.getByText('Azure', { exact: true }).tap();
  await getButton(page, 'Delete').scrollIntoViewIfNeeded();
  await capture(page, 'colors-editor-usage');

  await getButton(page, /^Where it’s used/).tap();
  await capture(page, 'colors-referrers');
});

test('color picker', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, /^Customers:/).tap();
  await getButton(page, 'Add customer').tap();
  await page.getByRole('textbox', { name: 'Name (required)' }).fill('Saltmarsh Pottery');
  await getButton(page, /^Color:/).tap();
  await page.getByRole('radio', { name: 'Teal' }).tap();
  await capture(page, 'colors-picker');

  await page.getByRole('radio', { name: 'No color' }).tap();
  await capture(page, 'colors-picker-no-color');

  await page.getByRole('searchbox', { name: 'Search name or hex' }).fill('Mauve');
  await capture(page, 'colors-picker-no-matches');
});

test('empty color list', async ({ openDevice, account }) => {
  const page = await openColors(openDevice, account);
  await capture(page, 'colors-empty');

  await getButton(page, 'Use a starter palette').tap();
  await capture(page, 'colors-starter-palette');
});

test('a default color with a long name, for an office user', async ({
  openDevice,
  backend,
  account,
}) => {
  const name = 'Key accounts that are invoiced quarterly through the head office';
  const [{ entityId }] = await pushChanges(account, [
    { entityType: 'color', newValues: { name, hex: '#FFEB3B' } },
    { entityType: 'color', newValues: { name: `${name} (old)`, hex: '#FFEC40' } },
  ]);
  await pushChanges(account, [
    {
      entityType: 'settings',
      entityId: account.workspace.id,
      action: 'update',
      newValues: { defaultCustomerColorId: entityId, defaultEmployeeColorId: entityId },
    },
  ]);
  const page = await openColors(openDevice, await addMember(backend, account, { role: 'user' }));
  await capture(page, 'colors-list-long-name');

  await page.getByText(name, { exact: true }).tap();
  await capture(page, 'colors-editor-office-user');

  await getButton(page, 'Replace with…').tap();
  await capture(page, 'colors-replace-office-user');
});

test('replacing the color of 10,000 customers', async ({ openDevice, account }) => {
  test.slow();
  const [{ entityId: colorId }] = await pushChanges(account, [
    { entityType: 'color', newValues: { name: 'Lagoon', hex: '#17B4D3' } },
    { entityType: 'color', newValues: { name: 'Teal', hex: '#0F9B8E' } },
  ]);
  for (let offset = 0; offset < 10_000; offset += 1000) {
    const changes = Array.from({ length: 1000 }, (_, index) => ({
      entityType: 'customer',
      newValues: { code: `C${offset + index}`, name: `Customer ${offset + index}`, colorId },
    }));
    await pushChanges(account, changes);
  }
  const page = await openColors(openDevice, account);
  await page.getByText('Lagoon', { exact: true }).tap();
  await getButton(page, 'Replace with…').tap();
  await page.getByRole('dialog').getByRole('radio', { name: 'Teal' }).tap();

  await getButton(page, 'Move 10,000 records').tap();
  await capture(page, 'colors-replace-progress');

  await expect(page.getByText('10,000 records moved to Teal')).toBeVisible({ timeout: 60_000 });
});
