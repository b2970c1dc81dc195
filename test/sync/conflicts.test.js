import { addMember, createAccount } from '../../dev/backend/accounts';
import { listRecordHistory } from '../../src/services/auditEntries';
import { getRecord, listRecords } from '../../src/services/queryRecords';
import { listOutboxItems } from '../../src/sync/outbox';
import { createCustomer, updateRecord } from '../createTestWorkspace';
import { getSharedBackend } from '../support/getSharedBackend';
import { openDevice, syncDevices } from '../support/openDevice';

let dana;
let marcus;
let customer;

beforeEach(async () => {
  const account = await createAccount(getSharedBackend());
  dana = await openDevice(account);
  marcus = await openDevice(await addMember(getSharedBackend(), account));
  customer = await createCustomer(dana, { city: 'Leeds' });
  await syncDevices(dana, marcus);
});

const getCustomer = (client) => getRecord(client, 'customer', customer.id);
const listNotices = (client) => client.syncStore.getState().notices;

/** Dana saves York and, later, Marcus saves Hull. Neither has seen the other's edit. */
async function editCityOnBothDevices() {
  dana.adapters.clock.now = () => Date.now() - 60_000;
  await updateRecord(dana, customer, { city: 'York' });
  await updateRecord(marcus, customer, { city: 'Hull' });
}

test('edits of different fields both survive', async () => {
  await updateRecord(dana, customer, { city: 'York' });
  await updateRecord(marcus, customer, { phone: '0113 496 0000' });

  await syncDevices(dana, marcus, dana);

  expect(getCustomer(dana)).toMatchObject({ city: 'York', phone: '0113 496 0000' });
  expect(getCustomer(marcus)).toEqual(getCustomer(dana));
});

test('the later edit of a field wins although it arrives first', async () => {
  await editCityOnBothDevices();

  await syncDevices(marcus, dana, marcus);

  expect([getCustomer(dana).city, getCustomer(marcus).city]).toEqual(['Hull', 'Hull']);
});

test('both edits of a field are audited', async () => {
  await editCityOnBothDevices();

  await syncDevices(marcus, dana);

  const { entries } = await listRecordHistory(dana, customer);
  expect(entries.map((entry) => entry.newValues.city)).toEqual(['York', 'Hull', 'Leeds']);
});

test('only the user whose edit arrived too late is told', async () => {
  await editCityOnBothDevices();

  await syncDevices(marcus, dana, marcus);

  expect(listNotices(dana)).toMatchObject([{ type: 'lostEdit', fieldNames: ['city'] }]);
  expect(listNotices(marcus)).toEqual([]);
});

test('only the user whose edit was replaced unseen is told', async () => {
  await editCityOnBothDevices();

  await syncDevices(dana, marcus, dana);

  expect(listNotices(dana)).toMatchObject([{ type: 'lostEdit', fieldNames: ['city'] }]);
  expect(listNotices(marcus)).toEqual([]);
});

test('a duplicate code fails on the second device and syncs once it is fixed', async () => {
  await createCustomer(dana, { code: 'C002' });
  const duplicate = await createCustomer(marcus, { code: 'c002' });
  await syncDevices(dana, marcus);
  expect(listOutboxItems(marcus)).toMatchObject([{ error: { code: 'code_in_use' } }]);

  await updateRecord(marcus, duplicate, { code: 'C003' });
  await syncDevices(marcus, dana);

  const codes = listRecords(dana, 'customer').map((record) => record.code);
  expect(codes.sort()).toEqual(['C001', 'C002', 'C003']);
});
