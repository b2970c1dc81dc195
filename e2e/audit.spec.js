import { expect, getButton, pullWorkspace, pushChanges, test } from './support';
import {
  addCustomerWithCode,
  editCustomer,
  getText,
  openAuditTrail,
  openList,
  readFieldRows,
  saveEditor,
} from './support/auditSteps';
import { rewriteDatabase } from './support/serverDatabase';

const NORTHWIND = {
  entityType: 'customer',
  newValues: { code: 'C001', name: 'Northwind Bakery', city: 'Leeds' },
};

/** Pushes Northwind Bakery and one further change to it. */
async function pushCustomerChange(account, change) {
  const [{ entityId }] = await pushChanges(account, [NORTHWIND]);
  await pushChanges(account, [{ entityType: 'customer', entityId, ...change }]);
}

const CITY_UPDATE = { action: 'update', oldValues: { city: 'Leeds' }, newValues: { city: 'York' } };

async function startVerification(page) {
  await openAuditTrail(page);
  await getButton(page, 'More actions').tap();
  await getButton(page, /^Verify audit trail/).tap();
}

test('acceptance 1: a new customer is listed, and audited with its values, user and time', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });

  await addCustomerWithCode(page, 'C001', 'Northwind Bakery');

  await expect(getButton(page, /^Northwind Bakery/)).toHaveCount(1);
  await openAuditTrail(page);
  await getButton(page, /^Northwind Bakery.*Added/).tap();
  await expect
    .poll(() => readFieldRows(page))
    .toEqual([
      ['Code', 'C001'],
      ['Name', 'Northwind Bakery'],
    ]);
  await expect(getText(page, 'Dana Whitfield')).toBeVisible();
  const { auditEntries } = await pullWorkspace(account);
  const expectedTime = await page.evaluate(
    (at) => new Date(at).toLocaleTimeString(),
    auditEntries.at(-1).at,
  );
  await expect(getText(page, expectedTime)).toBeVisible();
});

test('acceptance 2: an edit is audited with the old and new value of that field only', async ({
  account,
  openDevice,
}) => {
  await pushChanges(account, [NORTHWIND]);
  const { page } = await openDevice({ account });

  await editCustomer(page, 'Northwind Bakery', { City: 'York' });

  await openAuditTrail(page);
  await getButton(page, /^Northwind Bakery.*City: Leeds changed to York/).tap();
  await expect.poll(() => readFieldRows(page)).toEqual([['City', 'Leeds', 'York']]);
});

test('acceptance 9: a change from "planning" in centralized mode has a warning icon', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await openAuditTrail(page);

  await pushCustomerChange(account, { ...CITY_UPDATE, sourceApp: 'planning' });

  const flaggedRow = getButton(page, /From “planning” in centralized mode/);
  await expect(flaggedRow.getByRole('img', { name: 'Warning' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Warning' })).toHaveCount(1);
});

test('a tax rate keeps its three decimals in the audit trail of a second device', async ({
  account,
  openDevice,
}) => {
  const deviceA = await openDevice({ account });
  const deviceB = await openDevice({ account });
  await openAuditTrail(deviceB.page);

  await openList(deviceA.page, 'Tax codes');
  await getButton(deviceA.page, 'Add tax code').tap();
  await saveEditor(deviceA.page, { 'Code (required)': 'QST', 'Rate (required)': '9.975' });

  await expect(getButton(deviceB.page, /^QST/)).toContainText('9.975%');
});

test('restoring old values adds an entry that reverses the change', async ({
  account,
  openDevice,
}) => {
  await pushCustomerChange(account, CITY_UPDATE);
  const { page } = await openDevice({ account });
  await openAuditTrail(page);
  await getButton(page, /Leeds changed to York/).tap();

  await getButton(page, 'Restore old values').tap();
  await expect.poll(() => readFieldRows(page)).toEqual([['City', 'York', 'Leeds']]);
  await getButton(page, 'Restore').tap();

  await expect
    .poll(async () => (await pullWorkspace(account)).auditEntries.slice(-2))
    .toMatchObject([CITY_UPDATE, { oldValues: { city: 'York' }, newValues: { city: 'Leeds' } }]);
});

test('a deleted record returns to its list from its audit entry', async ({
  account,
  openDevice,
}) => {
  await pushCustomerChange(account, {
    action: 'delete',
    oldValues: NORTHWIND.newValues,
    newValues: { deleted: true },
  });
  const { page } = await openDevice({ account });
  await openAuditTrail(page);
  await getButton(page, /^Northwind Bakery.*Deleted/).tap();

  await getButton(page, 'Restore this record').tap();
  await getButton(page, 'Restore').tap();

  await openList(page, 'Customers');
  await expect(getButton(page, /^Northwind Bakery/)).toBeVisible();
});

test('scrolling loads older entries until the start of the trail', async ({
  account,
  openDevice,
}) => {
  const categories = Array.from({ length: 110 }, (_, index) => ({
    entityType: 'customerCategory',
    newValues: { name: `Region ${index + 1}` },
  }));
  await pushChanges(account, categories);
  const { page } = await openDevice({ account });
  await openAuditTrail(page);

  await expect(async () => {
    await getButton(page, /Dana Whitfield$/)
      .last()
      .scrollIntoViewIfNeeded();
    expect(await getText(page, 'This is the start of the audit trail.').count()).toBe(1);
  }).toPass({ intervals: [200] });
});

test('verification confirms an intact trail and counts its entries', async ({
  account,
  openDevice,
}) => {
  await pushCustomerChange(account, CITY_UPDATE);
  const { page } = await openDevice({ account });

  await startVerification(page);

  await expect(page.getByRole('dialog', { name: 'The trail is complete' })).toContainText(
    '5 entries checked',
  );
});

test('verification finds an altered entry, and the device still has the original', async ({
  account,
  backend,
  openDevice,
}) => {
  await pushCustomerChange(account, CITY_UPDATE);
  const { page } = await openDevice({ account });
  await rewriteDatabase(
    backend,
    `update audit_entries set new_values = '{"city": "Hull"}' where sequence = 5`,
  );

  await startVerification(page);

  await expect(page.getByRole('alert')).toContainText('Entry 5 was altered');
  await getButton(page, 'Show this device’s copy').tap();
  await expect.poll(() => readFieldRows(page)).toEqual([['City', 'Leeds', 'York']]);
});
