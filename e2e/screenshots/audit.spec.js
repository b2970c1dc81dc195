import {
  callApi,
  capture,
  expect,
  getButton,
  openCustomer,
  pushChanges,
  signIn,
  test,
} from '../support';
import { getText, openAuditTrail, pickDate } from '../support/auditSteps';
import { rewriteDatabase } from '../support/serverDatabase';

/** The demo pushes a year of history at once, so each entry would otherwise have arrived today. */
function backdateArrivals(backend) {
  return rewriteDatabase(
    backend,
    `update audit_entries set received_at = at where conflicts = '{}'`,
  );
}

async function captureSheet(page, buttonName, screenshotName) {
  await getButton(page, buttonName).tap();
  await page.getByRole('dialog').waitFor();
  await capture(page, screenshotName);
}

async function openEntry(page, query, rowName) {
  await page.getByRole('searchbox').fill(query);
  await getButton(page, rowName).first().tap();
  await getText(page, 'When').first().waitFor();
}

test('audit trail and its filters', async ({ backend, demoAccount, openDevice }) => {
  await backdateArrivals(backend);
  const { page } = await openDevice({ account: demoAccount });
  await openAuditTrail(page);
  await getButton(page, /Lift truck 2/).waitFor();
  await capture(page, 'audit-trail');

  await captureSheet(page, 'List', 'audit-filter-list');
  await getButton(page, 'Close').tap();
  await captureSheet(page, 'User', 'audit-filter-user');
  await getButton(page, 'Close').tap();
  await captureSheet(page, 'Dates: Last 12 months', 'audit-filter-dates');
  await getButton(page, /^Last day/).tap();
  await pickDate(page, '2020-01-01');
  await capture(page, 'audit-filter-dates-error');
  await getButton(page, 'All dates').tap();
  await captureSheet(page, 'Warnings', 'audit-filter-warnings');
  await getButton(page, 'Done').tap();

  await page.getByRole('searchbox').fill('northwind');
  await capture(page, 'audit-trail-search');
  await page.getByRole('searchbox').fill('zeppelin');
  await getText(page, 'No matching entries').waitFor();
  await capture(page, 'audit-trail-no-match');
});

test('audit entries and a record history', async ({ backend, demoAccount, openDevice }) => {
  await backdateArrivals(backend);
  const { page } = await openDevice({ account: demoAccount });
  await openAuditTrail(page);
  const entries = [
    ['flagged', 'lift truck', /planning/],
    ['conflict', 'anchor point', /Conflict/],
    ['created', 'patriots', /^Patriots/],
    ['color', 'hi-vis lemon', /^Hi-vis/],
    ['deleted', 'net 90', /^Net 90.*Deleted/],
  ];
  for (const [name, query, rowName] of entries) {
    await openEntry(page, query, rowName);
    await capture(page, `audit-entry-${name}`);
    await getButton(page, 'Back').tap();
  }

  await openEntry(page, 'birch', /Tangerine/);
  await capture(page, 'audit-entry');
  await captureSheet(page, 'Restore old values', 'audit-restore');
  await getButton(page, 'Cancel').tap();
  await captureSheet(page, 'Whole record at this point', 'audit-version');
  await getButton(page, 'Close').tap();
  await getButton(page, 'Back').tap();

  await openEntry(page, 'northwind york', /York/);
  await getButton(page, /^This customer’s history/).tap();
  await capture(page, 'audit-history');
});

test('restoring a deleted record', async ({ account, openDevice }) => {
  const values = { code: 'C014', name: 'Acorn Hardware', city: 'Bath' };
  const [{ entityId }] = await pushChanges(account, [
    { entityType: 'customer', newValues: values },
  ]);
  await pushChanges(account, [
    {
      entityType: 'customer',
      entityId,
      action: 'delete',
      oldValues: values,
      newValues: { deleted: true },
    },
  ]);
  const { page } = await openDevice({ account });
  await openAuditTrail(page);
  await capture(page, 'audit-trail-new-workspace');
  await getButton(page, /Deleted/).tap();
  await captureSheet(page, 'Restore this record', 'audit-restore-record');

  await pushChanges(account, [
    { entityType: 'customer', newValues: { code: 'C014', name: 'Alder Street Dental' } },
  ]);
  await page.getByRole('alert').waitFor();
  await capture(page, 'audit-restore-blocked');
});

test('history that is still downloading', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice();
  // Holds back the last page of the first sync.
  await page.route(/\/sync\/pull/, async (route) => {
    const response = await route.fetch();
    if ((await response.json()).hasMore) await route.fulfill({ response });
  });
  await signIn(page, { ...demoAccount, workspace: undefined });
  await openAuditTrail(page);

  await expect(getText(page, 'History is still downloading')).toBeVisible();
  await capture(page, 'audit-trail-downloading');

  await getButton(page, 'Back').tap();
  await openCustomer(page, 'Northwind Bakery');
  await page.getByRole('tab', { name: 'History' }).tap();
  await getText(page, 'History is still downloading').scrollIntoViewIfNeeded();
  await capture(page, 'customer-history-downloading');
});

test('verification', async ({ backend, demoAccount, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice({ account: demoAccount });
  await openAuditTrail(page);
  await getButton(page, /Lift truck 2/).waitFor();
  await captureSheet(page, 'More actions', 'audit-menu');

  await goOffline();
  await getButton(page, /^Verify audit trail/).tap();
  await page.getByRole('dialog', { name: 'Couldn’t verify' }).waitFor();
  await capture(page, 'audit-verify-offline');

  await goOnline();
  await page.route(
    /\/audit\/verify/,
    async (route) => {
      await capture(page, 'audit-verify-running');
      await route.continue();
    },
    { times: 1 },
  );
  await getButton(page, 'Try again').tap();
  await page.getByRole('dialog', { name: 'The trail is complete' }).waitFor();
  await capture(page, 'audit-verify-valid');
  await getButton(page, 'Done').tap();

  await rewriteDatabase(backend, 'delete from audit_entries where sequence = 412');
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Verify audit trail/).tap();
  await page.getByRole('dialog', { name: 'A problem was found' }).waitFor();
  await capture(page, 'audit-verify-invalid');
});

test('audit trail after losing the admin role', async ({ demoAccount, openDevice }) => {
  const { page } = await openDevice({ account: demoAccount });
  await openAuditTrail(page);

  await callApi(demoAccount.authors.priya, 'PATCH', `/members/${demoAccount.user.id}`, {
    role: 'user',
  });

  await getText(page, 'For admins only').waitFor();
  await capture(page, 'audit-trail-admins-only');
});
