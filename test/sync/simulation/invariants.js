import { listAuditEntries } from '../../../src/services/auditEntries';
import { listRecords } from '../../../src/services/queryRecords';
import { isPending, listOutboxItems } from '../../../src/sync/outbox';

const indexById = (records) => Object.fromEntries(records.map((record) => [record.id, record]));

function listConfirmedRecords(client) {
  const tables = [...client.recordsStore.getState().tables.values()];
  return tables.flatMap((table) => table.getSortedRows().flatMap((row) => row.confirmed ?? []));
}

const hasEdit = (change, { entityId, fieldName, value }) =>
  change.entityId === entityId && change.newValues[fieldName] === value;

const isSuperseded = (entry, fieldName) => entry.conflicts[fieldName]?.outcome === 'superseded';

async function expectDeviceEqualsServer({ client }, { records, auditEntries }) {
  const entries = await listAuditEntries(client, { limit: Infinity });
  expect(indexById(listConfirmedRecords(client))).toEqual(indexById(records));
  expect(entries.filter((entry) => entry.sequence).reverse()).toEqual(auditEntries);
}

function expectNoStuckOutbox({ client }) {
  expect(listOutboxItems(client).filter(isPending)).toEqual([]);
}

function expectCorrectCachedCounts({ client }) {
  expect(client.recordsStore.getState().summary).toMatchObject({
    counts: { customer: listRecords(client, 'customer').length },
    pendingCount: 0,
    failedCount: listOutboxItems(client).length,
  });
}

function expectChangesAuditedOnceOrRejected(device, { auditEntries }) {
  for (const [id, change] of device.savedChanges) {
    const entryCount = auditEntries.filter((entry) => entry.id === id).length;
    const expectedCount = device.rejectedChangeIds.has(id) ? 0 : 1;
    expect({ change, entryCount }).toEqual({ change, entryCount: expectedCount });
  }
}

/** Traces values and not ids, so it also covers changes that were retried or replaced by a fix. */
function expectEditsAuditedOnceOrFailed(device, { auditEntries }) {
  const failedChanges = listOutboxItems(device.client).map((item) => item.change);
  const rejectedChanges = [...device.rejectedChangeIds].map((id) => device.savedChanges.get(id));
  for (const edit of device.edits) {
    const count = [...auditEntries, ...failedChanges].filter((change) =>
      hasEdit(change, edit),
    ).length;
    const wasRejected = rejectedChanges.some((change) => hasEdit(change, edit));
    const wasWithdrawn = count === 0 && wasRejected && edit.isWithdrawable;
    expect({ edit, count }).toEqual({ edit, count: wasWithdrawn ? 0 : 1 });
  }
}

function expectEditsBeatSeenValues(device, { auditEntries }) {
  for (const edit of device.edits) {
    const { entityId, fieldName, seenValues } = edit;
    const entry = auditEntries.find((candidate) => hasEdit(candidate, edit));
    if (!entry) continue;
    const winningValues = auditEntries
      .filter((later) => later.entityId === entityId && later.sequence > entry.sequence)
      .filter((later) => !isSuperseded(later, fieldName))
      .map((later) => later.newValues[fieldName]);
    if (isSuperseded(entry, fieldName)) winningValues.push(entry.conflicts[fieldName].storedValue);

    const seenWinners = winningValues.filter((value) => seenValues.includes(value));
    expect({ edit, seenWinners }).toEqual({ edit, seenWinners: [] });
  }
}

function expectConsistentRecords({ records }) {
  const listByType = (entityType) =>
    records.filter((record) => record.entityType === entityType && !record.deleted);
  const customers = listByType('customer');

  const codes = customers.map((customer) => customer.code.toLowerCase());
  expect(codes).toEqual([...new Set(codes)]);

  const categoryIds = [null, ...listByType('customerCategory').map((category) => category.id)];
  for (const customer of customers) expect(categoryIds).toContain(customer.categoryId);

  const [paymentTerm] = listByType('paymentTerm');
  expect(paymentTerm.discountDays).toBeLessThanOrEqual(paymentTerm.daysDue);
}

/** Checks the result of `runHistory`. */
export async function expectInvariants(result) {
  expect(result.verification).toMatchObject({
    valid: true,
    entryCount: result.auditEntries.length,
  });
  expectConsistentRecords(result);
  for (const device of result.devices) {
    await expectDeviceEqualsServer(device, result);
    await device.restart();
    await expectDeviceEqualsServer(device, result);
    expectNoStuckOutbox(device);
    expectCorrectCachedCounts(device);
    expectChangesAuditedOnceOrRejected(device, result);
    expectEditsAuditedOnceOrFailed(device, result);
    expectEditsBeatSeenValues(device, result);
  }
}
