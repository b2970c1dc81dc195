import { createFormatContext } from '../../../test/createFormatContext';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { confirmOutbox, receiveAuditEntries } from '../../../test/serverResponses';
import { createAuditRows } from './auditRows';

/** Returns each row as an object keyed by its column names. */
async function exportEntries(client, filter = {}) {
  const [headers, ...rows] = await createAuditRows(client, filter, createFormatContext(client));
  return rows.map((cells) =>
    Object.fromEntries(headers.map((name, index) => [name, cells[index]])),
  );
}

test('each changed field is a row, newest entry first', async () => {
  const client = await createTestWorkspace();
  const customer = await createCustomer(client, { city: 'Leeds' });
  await updateRecord(client, customer, { city: 'York', phone: '555' });
  await confirmOutbox(client);

  const rows = await exportEntries(client);

  const entry = { Entry: '2', User: 'Dana Whitfield', Record: 'Northwind Bakery', Code: 'C001' };
  expect(rows.slice(0, 3)).toMatchObject([
    { ...entry, Field: 'City', 'Old value': 'Leeds', 'New value': 'York' },
    { ...entry, Field: 'Phone', 'Old value': '', 'New value': '555' },
    { Entry: '1', Field: 'Code' },
  ]);
});

test("a row has both times, in the device's time zone", async () => {
  const client = await createTestWorkspace();
  await receiveAuditEntries(client, [
    {
      newValues: { city: 'York' },
      at: new Date('2027-01-02T08:00:05').toISOString(),
      receivedAt: new Date('2027-01-04T09:30:00').toISOString(),
    },
  ]);

  expect(await exportEntries(client)).toMatchObject([
    { 'Made (UTC)': '2027-01-02 08:00:05', 'Received (UTC)': '2027-01-04 09:30:00' },
  ]);
});

test('a superseded value is marked, beside the value that was stored', async () => {
  const client = await createTestWorkspace();
  await receiveAuditEntries(client, [
    {
      oldValues: { city: 'Leeds' },
      newValues: { city: 'York' },
      conflicts: { city: { outcome: 'superseded', storedValue: 'Hull' } },
    },
  ]);

  expect(await exportEntries(client)).toMatchObject([
    { 'Old value': 'Hull', 'New value': 'York', Remarks: expect.stringMatching(/^Not applied/) },
  ]);
});

test('an unsynced change has no number and says so', async () => {
  const client = await createTestWorkspace();
  await createRecord(client, 'customerCategory', { name: 'Retail' });

  expect(await exportEntries(client)).toMatchObject([{ Entry: '', Remarks: 'Pending' }]);
});

test('only the entries that match the filter are exported', async () => {
  const client = await createTestWorkspace();
  await createCustomer(client);
  await createRecord(client, 'customerCategory', { name: 'Retail' });

  expect(await exportEntries(client, { entityType: 'customerCategory' })).toMatchObject([
    { Record: 'Retail' },
  ]);
});
