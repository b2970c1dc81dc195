import { capture, expect, getButton, test } from '../support';
import { readViewedPdf } from '../support/pdfSteps';

test('reports', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, 'Reports').tap();
  await capture(page, 'reports');

  await getButton(page, 'Generate PDF').tap();
  await readViewedPdf(page);
  await capture(page, 'reports-pdf');
  await getButton(page, 'Back').tap();

  await getButton(page, /^Category:/).tap();
  await capture(page, 'reports-category');
  await page.getByRole('radio', { name: /^No category/ }).tap();
  await getButton(page, /^Color:/).tap();
  await page.getByRole('radio', { name: /^Amber/ }).tap();
  await capture(page, 'reports-no-matches');

  await getButton(page, /^Customer list/).tap();
  await getButton(page, /^Holidays for a year/).tap();
  await capture(page, 'reports-holidays');
  await getButton(page, /^Year:/).tap();
  await capture(page, 'reports-year');
});

test('reports of an empty workspace', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await getButton(page, 'Reports').tap();
  await capture(page, 'reports-empty');
});

test('a report that fails to print', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  const printRoute = new Promise((resolve) => page.route('**/print', resolve));
  await getButton(page, 'Reports').tap();

  await getButton(page, 'Generate PDF').tap();
  await capture(page, 'reports-generating');

  await (await printRoute).abort();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'reports-failed');
});

test('audit trail export', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, 'Audit trail').tap();
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Export as PDF/).tap();
  await capture(page, 'audit-export');

  await getButton(page, 'Generate PDF').tap();
  await readViewedPdf(page);
  await capture(page, 'audit-export-pdf');
});
