import { setImmediate } from 'node:timers/promises';

import { createNamedEntry } from '../../../test/auditSupport';
import { createFormatContext } from '../../../test/createFormatContext';
import { createCustomer, createTestWorkspace } from '../../../test/createTestWorkspace';
import { getLastPrintJob, readFacts, readRows } from '../../../test/printSupport';
import { receiveAuditEntries, receivePage } from '../../../test/serverResponses';
import { UNFILTERED_SELECTION } from '../audit/auditSelection';
import { exportAuditReport, MAX_EXPORT_ENTRY_COUNT } from './auditReport';

const RECEIVED_COLUMN = 2;
const RECORD_COLUMN = 4;
const CHANGE_COLUMN = 5;

function createCityEntry(name, values) {
  return createNamedEntry(name, {
    oldValues: { city: 'Leeds' },
    newValues: { city: 'York' },
    ...values,
  });
}

function startExport(client, { selection, signal = new AbortController().signal } = {}) {
  const fullSelection = { ...UNFILTERED_SELECTION, ...selection };
  return exportAuditReport(client, fullSelection, createFormatContext(client), signal);
}

async function exportEntries(entries, selection) {
  const client = await createTestWorkspace();
  await receiveAuditEntries(client, entries);
  await startExport(client, { selection });
  return getLastPrintJob(client).html;
}

async function createDownloadingWorkspace() {
  const client = await createTestWorkspace();
  await receivePage(client, { auditEntries: [createCityEntry('Acorn')], latestSequence: 2 });
  return client;
}

test('an entry is printed with its number, both times, author, record and values', async () => {
  const html = await exportEntries([
    createCityEntry('Northwind', {
      at: '2027-01-01T16:40:05.000Z',
      receivedAt: '2027-01-04T08:05:30.000Z',
    }),
  ]);

  expect(readRows(html)).toEqual([
    [
      '1',
      '1 Jan 2027\n16:40:05',
      '4 Jan 2027\n08:05:30',
      'Dana Whitfield\nRegistra',
      'Northwind\nCustomer',
      'Changed\nCity: Leeds → York',
    ],
  ]);
});

test('the heading states the dates, filters, time zone and sync position', async () => {
  const html = await exportEntries([createCityEntry('Northwind'), createCityEntry('Acorn')], {
    query: 'north',
    entityType: 'customer',
    period: { type: 'days', count: 7 },
  });

  expect(readFacts(html)).toEqual({
    Dates: '3 Jan 2027 – 9 Jan 2027',
    Filters: 'Customers · All users · Search: “north”',
    'Time zone': 'UTC',
    Entries: '1, newest first',
    'Synced up to': 'Entry 2 · 9 Jan 2027, 10:15',
    Generated: '9 Jan 2027, 10:15 by Dana Whitfield',
  });
});

test('every entry is printed, newest first, beyond the first page of the screen', async () => {
  const html = await exportEntries(Array(120).fill(createCityEntry('Northwind')));

  expect(readRows(html).map(([sequence]) => Number(sequence))).toEqual(
    Array.from({ length: 120 }, (_, index) => 120 - index),
  );
});

test('an export without matches says so', async () => {
  const html = await exportEntries([createCityEntry('Northwind')], { isFlagged: true });

  expect(readRows(html)).toEqual([['No matching entries']]);
});

test('a superseded value is marked, with the stored value as the old one', async () => {
  const conflicts = { city: { outcome: 'superseded', storedValue: 'Hull' } };

  const [row] = readRows(await exportEntries([createCityEntry('Northwind', { conflicts })]));

  expect(row[CHANGE_COLUMN]).toContain('City: Hull → York (not applied)\n“Hull” was kept');
});

test('a flagged entry says why', async () => {
  const entry = createCityEntry('Northwind', { flagged: true, sourceApp: 'planning' });

  const [row] = readRows(await exportEntries([entry]));

  expect(row[CHANGE_COLUMN]).toContain('Flagged: From “planning” in centralized mode');
});

test('an unsynced change reads "Pending" instead of a time received', async () => {
  const client = await createTestWorkspace();
  await createCustomer(client);

  await startExport(client);

  expect(readRows(getLastPrintJob(client).html)[0][RECEIVED_COLUMN]).toBe('Pending');
});

test('an export waits until all history has downloaded', async () => {
  const client = await createDownloadingWorkspace();

  const exportResult = startExport(client);
  await setImmediate();
  expect(getLastPrintJob(client)).toBeUndefined();
  await receiveAuditEntries(client, [createCityEntry('Northwind')]);
  await exportResult;

  const records = readRows(getLastPrintJob(client).html).map((row) => row[RECORD_COLUMN]);
  expect(records).toEqual(['Northwind\nCustomer', 'Acorn\nCustomer']);
});

test('an export that is aborted while it waits prints nothing', async () => {
  const client = await createDownloadingWorkspace();
  const controller = new AbortController();

  const exportResult = startExport(client, { signal: controller.signal });
  controller.abort();

  expect(await exportResult).toBeNull();
  expect(getLastPrintJob(client)).toBeUndefined();
});

test('too many entries are refused rather than cut off', async () => {
  const entries = Array(MAX_EXPORT_ENTRY_COUNT + 1).fill(createCityEntry('Northwind'));

  await expect(exportEntries(entries)).rejects.toMatchObject({
    code: 'too_many_entries',
    params: { maximum: 10_000 },
  });
});
