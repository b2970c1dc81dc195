import { capture, expect, getButton, getField, test } from '../support';
import { failStorageWrites, reloadWithReadFault } from '../support/storageFaults';

test('records that are still loading', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });
  await reloadWithReadFault(page, 'pending');
  await expect(getButton(page, /^Customers:/)).toBeVisible();
  await capture(page, 'home-loading');

  await getButton(page, /^Customers:/).tap();
  await capture(page, 'records-loading');

  await getButton(page, 'Add customer').tap();
  await capture(page, 'records-editor-loading');

  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();
  await getButton(page, 'Settings').tap();
  await capture(page, 'settings-loading');

  await getButton(page, 'Back').tap();
  await page.getByRole('searchbox').fill('har');
  await capture(page, 'home-search-loading');
});

test('the recovery screen', async ({ account, openDevice, pageErrors }) => {
  const { page } = await openDevice({ account });
  await reloadWithReadFault(page, 'failure');

  await getButton(page, /^Customers:/).tap();
  await capture(page, 'recovery');

  expect(pageErrors.splice(0)).toEqual([expect.stringContaining('Simulated read failure')]);
});

test('a save that the storage refuses', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await getButton(page, /^Customers:/).tap();
  await getButton(page, 'Add customer').tap();
  await getField(page, 'Name (required)').fill('Saltmarsh Pottery');

  await failStorageWrites(page);
  await getButton(page, 'Save').tap();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'records-save-failed');
});
