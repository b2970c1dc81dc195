import { capture, getButton, getDemoId, pushChanges, test } from '../support';
import {
  addCustomerWithCode,
  addHoliday,
  editCustomer,
  getText,
  openAuditTrail,
  openSync,
} from '../support/auditSteps';
import { backUpHistory } from '../support/serverDatabase';

const CITY_UPDATE = {
  entityType: 'customer',
  entityId: getDemoId('customer', 'C001'),
  action: 'update',
  oldValues: { city: 'York' },
  newValues: { city: 'Kittery' },
};

test('sync with pending, failed and lost changes', async ({ demoAccount, openDevice }) => {
  const { page, goOffline, goOnline } = await openDevice({ account: demoAccount });
  await openSync(page);
  await getButton(page, 'Sync now').waitFor();
  await capture(page, 'sync-synced');
  await goOffline();
  await getText(page, 'You’re offline').waitFor();
  await capture(page, 'sync-offline');

  await addCustomerWithCode(page, 'C900', 'Tidewater Yoga');
  await addCustomerWithCode(page, 'C901', 'Quarry Road Garage');
  await editCustomer(page, 'Northwind Bakery', { City: 'Wells' });
  await pushChanges(demoAccount.authors.marcus, [
    { entityType: 'customer', newValues: { code: 'C900', name: 'Saltmarsh Pottery' } },
    { entityType: 'customer', newValues: { code: 'C901', name: 'Osprey Kayaks' } },
    CITY_UPDATE,
  ]);
  await openSync(page);
  await goOnline();
  await getButton(page, 'Use mine').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture(page, 'sync-failed');
  await getButton(page, 'Discard').first().tap();
  await capture(page, 'sync-discard');
  await getButton(page, 'Keep').tap();
  await getButton(page, /^Tidewater Yoga/).tap();
  await capture(page, 'audit-entry-failed');
  await getButton(page, 'Back').tap();

  await goOffline();
  await getButton(page, 'Use mine').tap();
  await capture(page, 'sync-use-mine');
  await getButton(page, 'Restore').tap();
  await addHoliday(page, 'Company picnic', '2027-07-16');
  await openSync(page);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture(page, 'sync-pending');
  await getButton(page, /^Northwind Bakery/).tap();
  await capture(page, 'audit-entry-pending');
  await openAuditTrail(page);
  await capture(page, 'audit-trail-unsynced');
});

test('sync after the history was replaced', async ({ backend, demoAccount, openDevice }) => {
  const restoreHistory = await backUpHistory(backend);
  await pushChanges(demoAccount.authors.marcus, [CITY_UPDATE]);
  await pushChanges(demoAccount, [
    { entityType: 'customerCategory', newValues: { name: 'Marine' } },
  ]);
  const { page } = await openDevice({ account: demoAccount });
  await openSync(page);
  await getButton(page, 'Sync now').waitFor();

  await restoreHistory();
  await getButton(page, 'Sync now').tap();
  await getText(page, 'History was replaced').waitFor();
  await capture(page, 'sync-history-changed');
  await getButton(page, 'Show values').tap();
  await capture(page, 'sync-missing-change');
  await getButton(page, 'Close').tap();

  await openAuditTrail(page);
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Verify audit trail/).tap();
  await page.getByRole('dialog', { name: 'History was replaced' }).waitFor();
  await capture(page, 'audit-verify-replaced');
});
