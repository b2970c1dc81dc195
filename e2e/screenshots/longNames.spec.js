import { capture, createAccount, getButton, pushChanges, test } from '../support';

const MAX_NAME_LENGTH = 120;

const createLongName = (prefix) =>
  `${prefix} of the Greater Penobscot Bay Shipwrights, Sailmakers and Harbormasters Cooperative Association, Northern District Office`.slice(
    0,
    MAX_NAME_LENGTH,
  );

async function createLongNameAccount(backend) {
  const account = await createAccount(backend, {
    name: createLongName('Workshop'),
    displayName: createLongName('Dana'),
  });
  const [{ entityId: colorId }, { entityId: categoryId }] = await pushChanges(account, [
    { entityType: 'color', newValues: { name: createLongName('Violet'), hex: '#7C4DDB' } },
    { entityType: 'customerCategory', newValues: { name: createLongName('Members') } },
  ]);
  await pushChanges(account, [
    {
      entityType: 'customer',
      newValues: { code: 'C001', name: createLongName('Bakery'), colorId, categoryId },
    },
    {
      entityType: 'customer',
      newValues: { code: 'C002', name: createLongName('Canteen'), categoryId, active: false },
    },
    {
      entityType: 'settings',
      entityId: account.workspace.id,
      action: 'update',
      newValues: { defaultCustomerColorId: colorId, defaultCustomerCategoryId: categoryId },
    },
  ]);
  return account;
}

test('names of 120 characters', async ({ backend, openDevice }) => {
  const { page } = await openDevice({ account: await createLongNameAccount(backend) });
  await page.getByRole('searchbox').fill('penobscot');
  await capture(page, 'long-names-search');

  await page.reload();
  await getButton(page, 'Settings').tap();
  await capture(page, 'long-names-settings');

  await page.reload();
  await getButton(page, /^Customers:/).tap();
  await capture(page, 'long-names-list');
  await getButton(page, 'Add customer').tap();
  await capture(page, 'long-names-references');
  await getButton(page, /^Category:/).tap();
  await capture(page, 'long-names-picker');
  await getButton(page.getByRole('dialog'), 'Close').tap();
  await getButton(page, /^Color:/).tap();
  await capture(page, 'long-names-color-picker');

  await page.reload();
  await getButton(page, /^Customer categories:/).tap();
  await getButton(page, /^Members/).tap();
  await capture(page, 'long-names-editor');
  await getButton(page, 'Delete').tap();
  await capture(page, 'long-names-in-use');
  await getButton(page.getByRole('dialog'), 'Deactivate').tap();
  await capture(page, 'long-names-toast');
});
