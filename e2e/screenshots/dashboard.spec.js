import { capture, expect, getButton, pushChanges, test } from '../support';
import { readViewedPdf } from '../support/pdfSteps';

const HISTORY_WINDOWS = [
  { historyMonths: 3, subtitle: 'Last 3 months', name: 'dashboard-3-months' },
  { historyMonths: 24, subtitle: 'Last 24 months', name: 'dashboard-24-months' },
];

test('dashboard', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await getButton(page, 'Dashboard').tap();
  await capture(page, 'dashboard');

  await getButton(page, 'Export PDF').tap();
  await readViewedPdf(page);
  await capture(page, 'dashboard-pdf');
  await getButton(page, 'Back').tap();

  for (const { historyMonths, subtitle, name } of HISTORY_WINDOWS) {
    await pushChanges(demoAccount, [
      {
        entityType: 'settings',
        entityId: demoAccount.workspace.id,
        action: 'update',
        oldValues: { historyMonths: 12 },
        newValues: { historyMonths },
      },
    ]);
    await expect(page.getByText(subtitle)).toBeVisible();
    await page.getByRole('heading', { name: 'Upcoming holidays' }).scrollIntoViewIfNeeded();
    await capture(page, name);
  }

  await getButton(page, /^All lists/).tap();
  await capture(page, 'dashboard-lists');
});

test('dashboard of a new workspace', async ({ openDevice, account }) => {
  const { page } = await openDevice({ account });
  await getButton(page, 'Dashboard').tap();
  await capture(page, 'dashboard-empty');

  await pushChanges(account, [
    { entityType: 'taxCode', newValues: { code: 'STD', ratePercent: 20 } },
  ]);
  await expect(getButton(page, 'Export PDF')).toBeVisible();
  await capture(page, 'dashboard-first-record');
});

test('a dashboard that fails to print', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  const printRoute = new Promise((resolve) => page.route('**/print', resolve));
  await getButton(page, 'Dashboard').tap();

  await getButton(page, 'Export PDF').tap();
  await capture(page, 'dashboard-generating');

  await (await printRoute).abort();
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, 'dashboard-failed');
});
