// What a device can do in one step. `first` and `second` are random integers that select operands.
import { callApi } from '../../../dev/backend/api';
import { deleteRecord, restoreRecord } from '../../../src/services/deleteRecord';
import { discardChanges, retryChange } from '../../../src/services/failedChanges';
import { getRecord, listRecords } from '../../../src/services/queryRecords';
import { saveRecord } from '../../../src/services/saveRecord';
import { getTable } from '../../../src/stores/recordsStore';
import { isFailed, listOutboxItems } from '../../../src/sync/outbox';
import { runSyncCycle } from '../../../src/sync/syncCycle';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
/** Few enough that devices collide. */
const CODES = ['C1', 'c2', 'C3', 'c3', 'C4'];
const DAY_COUNTS = [5, 12, 20, 28];
const TEXT_FIELDS = ['city', 'notes'];

const selectItem = (items, number) => items[number % items.length];

function selectRecord({ client }, entityType, number, status = 'all') {
  // Ids are random, so the order of equal names would differ between runs; every name is unique.
  return selectItem(listRecords(client, entityType, { status }), number);
}

function selectFailedChange({ client }, number) {
  return selectItem(listOutboxItems(client).filter(isFailed), number)?.change;
}

async function updateRecord(device, record, values) {
  if (!record) return;
  await saveRecord(device.client, { entityType: record.entityType, id: record.id, values });
  device.markEditsWithdrawable(record.id);
}

/** Also writes the step's unique value, by which the invariants trace the edit into the trail. */
async function editCustomer(device, { first, second, uniqueValue }, otherValues) {
  const customer = selectRecord(device, 'customer', first);
  if (!customer) return;
  const fieldName = selectItem(TEXT_FIELDS, second);
  const { tables } = device.client.recordsStore.getState();
  const { confirmed } = getTable(tables, 'customer').getRow(customer.id);
  const seenValues = [customer[fieldName], confirmed?.[fieldName]].filter(Boolean);
  await updateRecord(device, customer, { ...otherValues, [fieldName]: uniqueValue });
  device.edits.push({ entityId: customer.id, fieldName, value: uniqueValue, seenValues });
}

export const OPERATIONS = {
  editText: (device, step) => editCustomer(device, step, {}),

  changeCode: (device, step) =>
    editCustomer(device, step, { code: selectItem(CODES, step.second) }),

  assignCategory(device, step) {
    const categoryId = selectRecord(device, 'customerCategory', step.second)?.id ?? null;
    return editCustomer(device, step, { categoryId });
  },

  async swapCodes(device, { first, uniqueValue }) {
    const [a, b] = [first, first + 1].map((number) => selectRecord(device, 'customer', number));
    if (a === b) return;
    await updateRecord(device, a, { code: uniqueValue });
    await updateRecord(device, b, { code: a.code });
    await updateRecord(device, a, { code: b.code });
  },

  async createCustomer(device, { first, second, uniqueValue }) {
    const categoryId = selectRecord(device, 'customerCategory', second)?.id ?? null;
    const { id } = await saveRecord(device.client, {
      entityType: 'customer',
      values: { code: selectItem(CODES, first), name: uniqueValue, city: uniqueValue, categoryId },
    });
    device.edits.push({ entityId: id, fieldName: 'city', value: uniqueValue, seenValues: [] });
  },

  createCategory: ({ client }, { uniqueValue }) =>
    saveRecord(client, { entityType: 'customerCategory', values: { name: uniqueValue } }),

  // Each of two edits can be valid while their merge has `discountDays` above `daysDue`.
  editPaymentTerm: (device, { first, second }) =>
    updateRecord(device, selectRecord(device, 'paymentTerm', 0), {
      [selectItem(['daysDue', 'discountDays'], first)]: selectItem(DAY_COUNTS, second),
    }),

  async deleteRecord(device, { first, second }) {
    const record = selectRecord(
      device,
      selectItem(['customer', 'customerCategory'], first),
      second,
    );
    if (!record) return;
    await deleteRecord(device.client, record);
    device.markEditsWithdrawable(record.id);
  },

  async restoreRecord(device, { first, second }) {
    const entityType = selectItem(['customer', 'customerCategory'], first);
    const record = selectRecord(device, entityType, second, 'deleted');
    if (record) await restoreRecord(device.client, record);
  },

  fixFailedChange(device, { first, uniqueValue }) {
    const change = selectFailedChange(device, first);
    if (!change) return undefined;
    const valuesByType = {
      customer: { code: uniqueValue, categoryId: null },
      customerCategory: { active: false },
      paymentTerm: { daysDue: 30, discountDays: 10 },
    };
    const record = getRecord(device.client, change.entityType, change.entityId);
    return updateRecord(device, record, valuesByType[change.entityType]);
  },

  async discardFailedChange(device, { first }) {
    const change = selectFailedChange(device, first);
    if (!change) return;
    await discardChanges(device.client, [change]);
    device.markEditsWithdrawable(change.entityId);
  },

  async retryFailedChange(device, { first }) {
    const change = selectFailedChange(device, first);
    if (change) await retryChange(device.client, change);
  },

  runSyncCycle(device, { requestFaults }) {
    device.requestFaults = [...requestFaults];
    return runSyncCycle(device.client);
  },

  async deliverEarlierPush(device, { first }) {
    const body = selectItem(device.pushBodies, first);
    if (body) await callApi(device.session, 'POST', '/sync/push', body);
  },

  toggleConnection(device) {
    device.isOffline = !device.isOffline;
  },

  setClock(device, { first }) {
    device.clockSkewMs = selectItem([YEAR_MS, -YEAR_MS, 0], first);
  },
};
