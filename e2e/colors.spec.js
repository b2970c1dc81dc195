import { expect, getButton, pullWorkspace, pushChanges, swipe, test } from './support';

const TEAL_RGB = 'rgb(15, 155, 142)';
const INDIGO_RGB = 'rgb(26, 35, 126)';

const getHexField = (page) => page.getByRole('textbox', { name: 'Hex' });
const getSlider = (page, name) => page.getByRole('slider', { name });

/** Returns the dot of the chip `colorName` in a customer's row. */
function getChipDot(page, customerName, colorName) {
  return page
    .getByRole('button', { name: customerName })
    .getByText(colorName, { exact: true })
    .locator('xpath=preceding-sibling::*');
}

/** Creates Teal, Amber and two Teal customers. */
async function createColorsInUse(account) {
  const [{ entityId: tealId }, { entityId: amberId }] = await pushChanges(account, [
    { entityType: 'color', newValues: { name: 'Teal', hex: '#0F9B8E' } },
    { entityType: 'color', newValues: { name: 'Amber', hex: '#F5B014' } },
  ]);
  await pushChanges(account, [
    { entityType: 'customer', newValues: { code: 'C001', name: 'Northwind', colorId: tealId } },
    { entityType: 'customer', newValues: { code: 'C002', name: 'Saltmarsh', colorId: tealId } },
  ]);
  return { tealId, amberId };
}

async function listAuditEntries(account, action) {
  const { auditEntries } = await pullWorkspace(account);
  return auditEntries.filter((entry) => entry.action === action);
}

async function openColorEditor(page, colorName) {
  await getButton(page, /^Colors:/).tap();
  await page.getByText(colorName, { exact: true }).tap();
}

test('a color change reaches every chip of a second device with one audit entry', async ({
  account,
  openDevice,
}) => {
  await createColorsInUse(account);
  const { page: firstPage } = await openDevice({ account });
  const { page: secondPage } = await openDevice({ account });
  await getButton(secondPage, /^Customers:/).tap();
  await expect(getChipDot(secondPage, 'Northwind', 'Teal')).toHaveCSS('background-color', TEAL_RGB);

  await openColorEditor(firstPage, 'Teal');
  await getHexField(firstPage).fill(' 1a237e ');
  await getButton(firstPage, 'Save').tap();

  for (const customerName of ['Northwind', 'Saltmarsh']) {
    const dot = getChipDot(secondPage, customerName, 'Teal');
    await expect(dot).toHaveCSS('background-color', INDIGO_RGB);
  }
  expect(await listAuditEntries(account, 'update')).toMatchObject([
    { entityType: 'color', oldValues: { hex: '#0F9B8E' }, newValues: { hex: '#1A237E' } },
  ]);
});

test('a hex typed key by key is not rewritten', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await getButton(page, /^Colors:/).tap();
  await getButton(page, 'Add color').tap();

  await getHexField(page).pressSequentially('#1A237E');

  await expect(getHexField(page)).toHaveValue('#1A237E');
});

test('a touch drag on a slider changes only its channel', async ({ account, openDevice }) => {
  await createColorsInUse(account);
  const { page } = await openDevice({ account });
  await openColorEditor(page, 'Teal');

  await swipe(getSlider(page, 'Saturation'), { x: -140, y: 10 });

  await expect(getHexField(page)).toHaveValue('#545454');
  await expect(getSlider(page, 'Hue')).toHaveAttribute('aria-valuenow', '174');
});

test('a tap on a slider moves its thumb there', async ({ account, openDevice }) => {
  await createColorsInUse(account);
  const { page } = await openDevice({ account });
  await openColorEditor(page, 'Teal');

  await getSlider(page, 'Lightness').tap();

  await expect(getSlider(page, 'Lightness')).toHaveAttribute('aria-valuenow', '50');
});

test('a vertical drag on a slider scrolls the form and keeps the color', async ({
  account,
  openDevice,
}) => {
  await createColorsInUse(account);
  const { page } = await openDevice({ account });
  await openColorEditor(page, 'Teal');

  await swipe(getSlider(page, 'Lightness'), { y: -220 });

  await expect(page.getByText('On light')).not.toBeInViewport();
  await expect(getHexField(page)).toHaveValue('#0F9B8E');
});

test('a color replaced and deleted offline syncs with an entry per referrer', async ({
  account,
  openDevice,
}) => {
  const { tealId, amberId } = await createColorsInUse(account);
  const { page, goOffline, goOnline } = await openDevice({ account });
  await goOffline();
  await openColorEditor(page, 'Teal');
  await getButton(page, 'Replace with…').tap();
  await page.getByRole('dialog').getByRole('radio', { name: 'Amber' }).tap();
  await getButton(page, 'Move 2 records').tap();
  await getButton(page, 'Delete Teal').tap();

  await goOnline();

  await expect
    .poll(() => listAuditEntries(account, 'delete'))
    .toMatchObject([{ entityId: tealId }]);
  const move = { entityType: 'customer', newValues: { colorId: amberId } };
  expect(await listAuditEntries(account, 'update')).toMatchObject([move, move]);
});

test('a color is created from the picker without losing the open form', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  const nameField = page.getByRole('textbox', { name: 'Name (required)' });
  await getButton(page, /^Customers:/).tap();
  await getButton(page, 'Add customer').tap();
  await nameField.fill('Saltmarsh Pottery');
  await getButton(page, 'Color: Not set').tap();

  await getButton(page, 'New color').tap();
  await page.getByRole('radio', { name: 'Violet' }).tap();
  await getButton(page, 'Save').tap();

  await expect(getButton(page, 'Color: Violet')).toBeVisible();
  await expect(nameField).toHaveValue('Saltmarsh Pottery');
});
