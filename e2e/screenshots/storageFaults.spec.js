import { capture, expect, getButton, getField, openCustomer, test } from '../support';
import { getText, openAuditTrail, openList, openSync } from '../support/auditSteps';
import { createCsvFile, startImport } from '../support/importSteps';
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

test('tools that wait for the records', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });
  await reloadWithReadFault(page, 'pending');

  for (const title of ['Documents', 'Reports', 'Dashboard']) {
    await getButton(page, title).tap();
    await capture(page, `${title.toLowerCase()}-loading`);
    await getButton(page, 'Back').tap();
  }
  await openSync(page);
  await capture(page, 'sync-loading');
});

test('an audit trail that is still loading', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await reloadWithReadFault(page, 'pending', 'auditPage:');

  await openAuditTrail(page);
  await capture(page, 'audit-trail-loading');
});

test('history that cannot be read', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });
  await reloadWithReadFault(page, 'failure', 'auditPage:');

  await openAuditTrail(page);
  await getText(page, /^The history couldn’t be read/).waitFor();
  await capture(page, 'audit-trail-read-failed');

  await getButton(page, 'Back').tap();
  await openCustomer(page, 'Northwind Bakery');
  await page.getByRole('tab', { name: 'History' }).tap();
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await capture(page, 'customer-history-read-failed');
});

test('an import that the storage refuses', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openList(page, 'Customers');
  await startImport(page, createCsvFile('Name\nSaltmarsh Pottery\nOsprey Kayaks'));
  await getButton(page, 'Continue').tap();

  await failStorageWrites(page);
  await getButton(page, 'Import 2 rows').tap();
  await getText(page, 'The import didn’t finish').waitFor();
  await capture(page, 'import-failed');
});
