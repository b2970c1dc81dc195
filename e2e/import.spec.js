import { expect, getButton, pickFile, pullWorkspace, pushChanges, test } from './support';
import { openList } from './support/auditSteps';
import {
  createCsvFile,
  CUSTOMERS_CSV_PATH,
  readSharedFile,
  startImport,
} from './support/importSteps';

const getTab = (page, name) => page.getByRole('tab', { name, exact: true });

test('import: a file is checked and saved offline, and then syncs', async ({
  openDevice,
  account,
}) => {
  const { page, goOffline, goOnline } = await openDevice({ account });
  await goOffline();
  await openList(page, 'Customers');

  await getButton(page, 'Import from a CSV file').tap();
  await pickFile(page, 'Choose a file', CUSTOMERS_CSV_PATH);
  await expect(getButton(page, 'Company: Name')).toBeVisible();
  await getButton(page, 'Continue').tap();
  await page.getByRole('radio', { name: /^No value/ }).tap();
  await getButton(page, 'Continue').tap();
  await expect(page.getByRole('listitem')).toContainText('Line 8Not a valid e-mail address');
  await getButton(page, 'Import 4 rows').tap();
  await getButton(page, 'Done').tap();
  await expect(getButton(page, /^Holm; Berg, Partner/)).toContainText('0042 · Wholesale');
  await goOnline();

  await expect
    .poll(async () => (await pullWorkspace(account)).records.find(({ code }) => code === '0043'))
    .toMatchObject({ name: 'Köhler & Söhne', phone: '+49 641 555 0178', email: null });
});

test('import: a Windows-1252 file keeps its letters', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await openList(page, 'Customers');

  await startImport(page, createCsvFile(Buffer.from('Code;Name\nK7;Köhler & Söhne', 'latin1')));
  await getButton(page, /^Windows-1252/).tap();
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Import 1 row').tap();
  await getButton(page, 'Done').tap();

  await expect(getButton(page, /^Köhler & Söhne/)).toBeVisible();
});

test('import: an exported list comes back with zero changes', async ({
  openDevice,
  demoAccount,
}) => {
  const { page } = await openDevice({ account: demoAccount });
  await openList(page, 'Customers');
  await getButton(page, 'More actions').tap();
  const text = await readSharedFile(page, /^Export as CSV/);

  await startImport(page, createCsvFile(text));
  await getButton(page, 'Continue').tap();

  await expect(getTab(page, 'Unchanged: 248')).toBeVisible();
  await expect(page.getByText('Your list already matches this file.')).toBeVisible();
});

test('export: the audit trail holds no formula', async ({ openDevice, account }) => {
  await pushChanges(account, [{ entityType: 'customerCategory', newValues: { name: '=1+1' } }]);
  const { page } = await openDevice({ account });
  await getButton(page, 'Audit trail').tap();
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Export as CSV/).tap();

  const text = await readSharedFile(page, 'Share the file');

  expect(text).toContain(",Name,,'=1+1,");
});
