import { capture, expect, getButton, pickFile, pushChanges, test } from '../support';
import { openAuditTrail, openList } from '../support/auditSteps';
import { createCsvFile, CUSTOMERS_CSV_PATH, startImport } from '../support/importSteps';

const createNamesFile = (rowCount) =>
  createCsvFile(
    ['Name', ...Array.from({ length: rowCount }, (_, index) => `Shop ${index}`)].join('\n'),
  );

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).last()).toBeVisible({ timeout: 30_000 });
  await capture(page, name);
}

test('import steps', async ({ openDevice, account }) => {
  await pushChanges(account, [
    {
      entityType: 'customer',
      newValues: {
        code: '0044',
        name: 'Saltmarsh Pottery',
        city: 'Brunswick',
        postalCode: '04011',
      },
    },
  ]);
  const { page } = await openDevice({ account });
  await openList(page, 'Customers');
  await getButton(page, 'More actions').tap();
  await capture(page, 'import-list-menu');
  await getButton(page, /^Import from a CSV file/).tap();
  await capture(page, 'import-file');

  await pickFile(page, 'Choose a file', CUSTOMERS_CSV_PATH);
  await captureWithText(page, 'customers.csv', 'import-columns');
  await getButton(page, /^Column names/).tap();
  await capture(page, 'import-header-sheet');
  await page.getByRole('radio', { name: /^Line 4/ }).tap();
  await getButton(page, 'Balance: Not used').tap();
  await capture(page, 'import-field-sheet');
  await page.getByRole('radio', { name: 'Don’t use this column' }).tap();
  await capture(page, 'import-columns-unused');

  await getButton(page, 'Continue').tap();
  await page.getByRole('radio', { name: /^No value/ }).tap();
  await getButton(page, 'Continue').tap();
  for (const status of ['Rejected', 'New', 'Changed', 'Unchanged']) {
    await page.getByRole('tab', { name: new RegExp(`^${status}`) }).tap();
    await capture(page, `import-preview-${status.toLowerCase()}`);
  }
  await getButton(page, 'Help: Checking the import').tap();
  await capture(page, 'import-help');
  await getButton(page.getByRole('dialog'), 'Close').tap();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Close').tap();
  await capture(page, 'import-leave');
  await getButton(page, 'Stay here').tap();

  await getButton(page, 'Import 4 rows').tap();
  await captureWithText(page, 'Import complete', 'import-complete');
});

test('import questions', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await openList(page, 'Employees');
  await startImport(
    page,
    createCsvFile(
      'First name;Surname;Hire date;Hourly rate;Phone\nZoë;Bell;03/04/2021;32.500;NULL',
    ),
  );
  await getButton(page, 'Continue').tap();
  await page.getByRole('radio', { name: /^Day first/ }).tap();
  await capture(page, 'import-questions');
});

test('import file problems', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await openList(page, 'Customers');
  await startImport(page, createCsvFile('PK\x03\x04', 'customers.xlsx'));
  await captureWithText(page, 'Save it as CSV first', 'import-spreadsheet');

  await pickFile(page, 'Choose another file', createNamesFile(100_001));
  await captureWithText(page, 'More than 100,000 rows', 'import-too-many-rows');

  const windowsBytes = Buffer.from('Kundennr;Firma;Ort\nK7;Köhler & Söhne;Gießen', 'latin1');
  await pickFile(page, 'Choose another file', createCsvFile(windowsBytes, 'Kunden.csv'));
  await captureWithText(page, 'This file isn’t UTF-8', 'import-encoding');
  await getButton(page, /^Windows-1252/).tap();
  await captureWithText(page, 'No column for: Name', 'import-columns-unmatched');
  await getButton(page, 'Back').tap();
  await capture(page, 'import-file-kept');
});

test('import progress', async ({ openDevice, account }) => {
  const { page, goOffline } = await openDevice({ account });
  await goOffline();
  await openList(page, 'Customers');
  await startImport(page, createNamesFile(60_000));
  await getButton(page, 'Continue').tap();
  await getButton(page, 'Import 60,000 rows').tap({ timeout: 30_000 });
  await captureWithText(page, /^\d+,\d{3} of/, 'import-progress');
  await getButton(page, 'Stop').tap();
  await captureWithText(page, 'Import stopped', 'import-stopped');
});

test('audit trail CSV export', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await openAuditTrail(page);
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Export as CSV/).tap();
  await capture(page, 'import-audit-export');
});
