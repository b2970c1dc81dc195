import {
  addMember,
  capture,
  createAccount,
  getButton,
  openCustomer,
  openFromSettings,
  pushChanges,
  test,
} from '../support';
import { editCustomer, openAuditTrail, openSync } from '../support/auditSteps';
import { waitForPdfViewer } from '../support/pdfSteps';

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

test('long names in reports and documents', async ({ backend, openDevice }) => {
  const { page } = await openDevice({ account: await createLongNameAccount(backend) });
  await getButton(page, 'Dashboard').tap();
  await capture(page, 'long-names-dashboard');

  await getButton(page, 'Back').tap();
  await getButton(page, 'Reports').tap();
  await getButton(page, /^Category:/).tap();
  await page.getByRole('radio', { name: /^Members/ }).tap();
  await capture(page, 'long-names-reports');

  await getButton(page, 'Generate PDF').tap();
  await waitForPdfViewer(page);
  await getButton(page, 'More actions').tap();
  await getButton(page, 'Rename').tap();
  await page.getByRole('textbox').fill(createLongName('Directory'));
  await getButton(page, 'Save').tap();
  await getButton(page, 'Attach to customer').tap();
  await page.getByRole('radio', { name: /^Bakery/ }).tap();
  await capture(page, 'long-names-viewer');

  await page.reload();
  await getButton(page, 'Documents').tap();
  await capture(page, 'long-names-documents');

  await getButton(page, 'Back').tap();
  await openCustomer(page, 'Bakery');
  await capture(page, 'long-names-customer');
});

test('long names in the audit trail and Sync', async ({ backend, openDevice }) => {
  const { page, goOffline } = await openDevice({ account: await createLongNameAccount(backend) });
  await goOffline();
  await editCustomer(page, 'Bakery', { 'Name (required)': createLongName('Patisserie') });
  await page.reload();
  await openSync(page);
  await capture(page, 'long-names-sync');

  await openAuditTrail(page);
  await capture(page, 'long-names-audit-trail');
  await getButton(page, /Patisserie/).tap();
  await capture(page, 'long-names-audit-entry');
  await getButton(page, 'Restore old values').tap();
  await capture(page, 'long-names-audit-restore');
  await getButton(page, 'Cancel').tap();
  await getButton(page, 'Whole record at this point').tap();
  await capture(page, 'long-names-audit-version');
});

test('long names in Team and Account', async ({ backend, openDevice }) => {
  const account = await createLongNameAccount(backend);
  await addMember(backend, account, { displayName: createLongName('Marcus') });
  const { page } = await openDevice({ account });
  await openFromSettings(page, 'Team');
  await getButton(page, /^Marcus/).waitFor();
  await capture(page, 'long-names-team');
  await getButton(page, /^Marcus/).tap();
  await capture(page, 'long-names-member');
  await getButton(page, 'Remove from workspace').tap();
  await capture(page, 'long-names-remove-member');

  await page.reload();
  await openFromSettings(page, 'Account');
  await capture(page, 'long-names-account');
});
