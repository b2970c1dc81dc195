import {
  addMember,
  expect,
  getButton,
  getField,
  pullWorkspace,
  pushChanges,
  test,
} from './support';
import {
  addCustomerWithCode,
  addHoliday,
  editCustomer,
  getText,
  openCustomerEditor,
  openList,
  openSync,
  readFieldRows,
  saveEditor,
} from './support/auditSteps';
import { backUpHistory } from './support/serverDatabase';

const NORTHWIND = {
  entityType: 'customer',
  newValues: { code: 'C001', name: 'Northwind Bakery', city: 'Leeds' },
};

const CITY_UPDATE = {
  entityType: 'customer',
  action: 'update',
  oldValues: { city: 'Leeds' },
  newValues: { city: 'York' },
};

async function pullCustomers(account) {
  const { records } = await pullWorkspace(account);
  return records.filter((record) => record.entityType === 'customer');
}

test('acceptance 6: a holiday added offline reaches another device within 30 seconds', async ({
  account,
  openDevice,
}) => {
  const deviceA = await openDevice({ account });
  const deviceB = await openDevice({ account });
  await openList(deviceB.page, 'Holidays');
  await deviceA.goOffline();
  await addHoliday(deviceA.page, 'Company picnic', '2027-07-16');
  await openSync(deviceA.page);
  await expect(getText(deviceA.page, '1 pending')).toBeVisible();

  await deviceA.goOnline();

  await expect(getText(deviceB.page, 'Company picnic')).toBeVisible({ timeout: 30_000 });
  await expect(getText(deviceA.page, 'Everything is synced')).toBeVisible();
});

test('a code that another device took first is fixed from the Sync screen', async ({
  account,
  openDevice,
}) => {
  const { page, goOffline, goOnline } = await openDevice({ account });
  const otherDevice = await openDevice({ account });
  await goOffline();
  await addCustomerWithCode(page, 'C248', 'Tidewater Yoga');
  await addCustomerWithCode(otherDevice.page, 'C248', 'Saltmarsh Pottery');
  await expect.poll(() => pullCustomers(account)).toHaveLength(1);
  await openSync(page);
  await goOnline();
  await expect(getButton(page, /^Tidewater Yoga/)).toContainText(
    '“Saltmarsh Pottery” took C248 first.',
  );

  await getButton(page, 'Change code').tap();
  await saveEditor(page, { 'Code (required)': 'C249' });

  await expect(getText(page, 'Everything is synced')).toBeVisible();
  expect(await pullCustomers(account)).toMatchObject([
    { code: 'C248', name: 'Saltmarsh Pottery' },
    { code: 'C249', name: 'Tidewater Yoga' },
  ]);
});

test('the later of two edits to one field wins, and the other author is told why', async ({
  account,
  backend,
  openDevice,
}) => {
  await pushChanges(account, [NORTHWIND]);
  const { page, goOffline, goOnline } = await openDevice({ account });
  const otherDevice = await openDevice({ account: await addMember(backend, account) });
  await goOffline();
  await editCustomer(page, 'Northwind Bakery', { City: 'Hull' });
  await editCustomer(otherDevice.page, 'Northwind Bakery', { City: 'York' });
  await expect.poll(() => pullCustomers(account)).toMatchObject([{ city: 'York' }]);
  await openSync(page);

  await goOnline();

  await getButton(page, /“York” was kept instead of your “Hull”/).tap();
  await expect
    .poll(() => readFieldRows(page))
    .toEqual([
      [
        'City',
        'York',
        'Hull',
        'Not applied',
        '“York” was kept, because that edit was made later than this one.',
      ],
    ]);
  expect(await pullCustomers(account)).toMatchObject([{ city: 'York' }]);
});

test('an open editor keeps a change that another device makes to another field', async ({
  account,
  openDevice,
}) => {
  const [{ entityId }] = await pushChanges(account, [NORTHWIND]);
  const { page } = await openDevice({ account });
  await openCustomerEditor(page, 'Northwind Bakery');
  await getField(page, 'Phone').fill('(207) 555-0142');

  const pullResponse = page.waitForResponse(/\/sync\/pull/);
  await pushChanges(account, [{ ...CITY_UPDATE, entityId }]);
  await pullResponse;
  await getButton(page, 'Save').tap();

  await expect
    .poll(() => pullCustomers(account))
    .toMatchObject([{ city: 'York', phone: '(207) 555-0142' }]);
});

test("after a database restore, a colleague's lost change is listed with its values", async ({
  account,
  backend,
  openDevice,
}) => {
  const colleague = await addMember(backend, account);
  const [{ entityId }] = await pushChanges(account, [NORTHWIND]);
  const restoreHistory = await backUpHistory(backend);
  await pushChanges(colleague, [{ ...CITY_UPDATE, entityId }]);
  const { page } = await openDevice({ account });
  await openSync(page);

  await restoreHistory();
  await getButton(page, 'Sync now').tap();

  await expect(getText(page, 'History was replaced')).toBeVisible();
  await getButton(page, 'Show values').tap();
  await expect.poll(() => readFieldRows(page)).toEqual([['City', 'Leeds', 'York']]);
});
