import { act, screen } from '@testing-library/react-native';

import { createNamedEntry, getNewestEntry } from '../../../test/auditSupport';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { flushUpdates, getSheet, pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import {
  confirmOutbox,
  receiveAuditEntries,
  rejectLastChange,
} from '../../../test/serverResponses';
import { getEditorRoute, getRecordRoute } from '../../navigation/recordRoutes';
import { getEntryKey } from '../../services/auditEntries';
import { deleteRecord } from '../../services/deleteRecord';
import { discardChanges } from '../../services/failedChanges';
import { getRecord, getSettings } from '../../services/queryRecords';

const CITY_UPDATE = { oldValues: { city: 'Leeds' }, newValues: { city: 'York' } };

let client;
let customer;
beforeEach(async () => {
  client = await createTestWorkspace();
  customer = await createCustomer(client, { city: 'Leeds' });
  await confirmOutbox(client);
});

async function renderNewestEntry() {
  const params = getEntryKey(await getNewestEntry(client));
  const result = renderScreen('AuditEntry', { client, params });
  await flushUpdates();
  return result;
}

async function renderUpdate(values, record = customer) {
  await updateRecord(client, record, values);
  await confirmOutbox(client);
  return renderNewestEntry();
}

async function renderReceivedEntry(values) {
  await receiveAuditEntries(client, [createNamedEntry('Acorn', values)]);
  return renderNewestEntry();
}

test('an update shows the old and new value of the changed field only', async () => {
  await renderUpdate({ city: 'York' });

  expect(screen.getByRole('listitem')).toHaveTextContent(/^CityLeeds.*York$/);
});

test('an entry shows who made it, when and in which app', async () => {
  await renderUpdate({ city: 'York' });

  for (const text of ['Dana Whitfield', '9 Jan 2027, 10:15:00', 'Registra']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a color is shown with its name and hex', async () => {
  const azure = await createRecord(client, 'color', { name: 'Azure', hex: '#1792FE' });

  await renderUpdate({ colorId: azure.id });

  expect(screen.getByRole('listitem')).toHaveTextContent(/Not set.*Azure#1792FE/);
});

test('a superseded value is marked, with the value that was kept', async () => {
  await renderReceivedEntry({
    ...CITY_UPDATE,
    conflicts: { city: { outcome: 'superseded', storedValue: 'Hull' } },
  });

  expect(screen.getByRole('listitem')).toHaveTextContent(/YorkNot applied.*“Hull” was kept/);
});

test('a late arrival shows when it reached the server', async () => {
  await renderReceivedEntry({
    at: '2027-01-06T09:00:00.000Z',
    receivedAt: '2027-01-09T10:00:00.000Z',
  });

  expect(screen.getByText('9 Jan 2027, 10:00:00')).toBeOnTheScreen();
});

test('a flagged entry explains its flag', async () => {
  await renderReceivedEntry({ flagged: true, sourceApp: 'planning' });

  expect(screen.getByText('From “planning” in centralized mode')).toBeOnTheScreen();
});

test('a pending entry gets its number when it syncs', async () => {
  await updateRecord(client, customer, { city: 'York' });
  await renderNewestEntry();
  expect(screen.getByText('Not synced yet')).toBeOnTheScreen();

  await act(() => confirmOutbox(client));

  expect(await screen.findByText('Entry 2')).toBeOnTheScreen();
});

test('a failed entry gives its reason and leads to the Sync screen', async () => {
  await updateRecord(client, customer, { code: 'C002' });
  await rejectLastChange(client);
  const { navigation } = await renderNewestEntry();
  expect(screen.getByRole('alert')).toHaveTextContent(/Code already in use/);

  await pressButton('Open Sync');

  expect(navigation.getCurrentRoute().name).toBe('Sync');
});

test('a change that is discarded while it is open says that it is gone', async () => {
  await updateRecord(client, customer, { code: 'C002' });
  const change = await rejectLastChange(client);
  await renderNewestEntry();

  await act(() => discardChanges(client, [change]));

  expect(await screen.findByText('This entry isn’t here')).toBeOnTheScreen();
});

describe('links', () => {
  test("the record's name opens the record", async () => {
    const { navigation } = await renderUpdate({ city: 'York' });

    await pressButton('Northwind Bakery');

    expect(navigation.getCurrentRoute()).toMatchObject(getRecordRoute(customer));
  });

  test('an entry of a setting opens Settings', async () => {
    const { navigation } = await renderUpdate({ paperSize: 'Letter' }, getSettings(client));

    await pressButton('Settings');

    expect(navigation.getCurrentRoute().name).toBe('Settings');
  });

  test("the record's history opens from its count", async () => {
    const { navigation } = await renderUpdate({ city: 'York' });

    await pressButton('2 entries');

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RecordHistory',
      params: { id: customer.id },
    });
  });

  test('the whole record includes the fields that the entry did not change', async () => {
    await renderUpdate({ phone: '555-0142' });

    await pressButton('Whole record at this point');

    expect(getSheet('Northwind Bakery').getByText('Leeds')).toBeOnTheScreen();
  });

  test('a member entry has no record, history or restore', async () => {
    await renderReceivedEntry({
      entityType: 'member',
      oldValues: { role: 'user' },
      newValues: { role: 'admin' },
    });

    expect(screen.queryByRole('button', { name: /Acorn|history|Restore/ })).toBeNull();
  });
});

describe('restoring', () => {
  test('previews the change before it saves anything', async () => {
    await renderUpdate({ city: 'York' });

    await pressButton('Restore old values');

    expect(getSheet('Restore old values').getByRole('listitem')).toHaveTextContent(/York.*Leeds/);
    expect(getRecord(client, 'customer', customer.id).city).toBe('York');
  });

  test('saves the old values, after which it is disabled', async () => {
    await renderUpdate({ city: 'York' });
    await pressButton('Restore old values');

    await pressButton('Restore');

    expect(await screen.findByRole('button', { name: 'Restore old values' })).toBeDisabled();
    expect(getRecord(client, 'customer', customer.id).city).toBe('Leeds');
  });

  test('brings back a deleted record', async () => {
    await deleteRecord(client, customer);
    await renderNewestEntry();
    await pressButton('Restore this record');

    await pressButton('Restore');

    await screen.findByText('“Northwind Bakery” restored');
    expect(getRecord(client, 'customer', customer.id).deleted).toBe(false);
  });

  test('is blocked by a taken code, and opens the record that has it', async () => {
    const { navigation } = await renderUpdate({ code: 'C002' });
    const holder = await act(() => createCustomer(client, { code: 'C001', name: 'Acorn' }));
    await pressButton('Restore old values');
    expect(screen.getByRole('button', { name: 'Restore' })).toBeDisabled();

    await pressButton('Open');

    expect(navigation.getCurrentRoute()).toMatchObject(getEditorRoute('customer', holder.id));
  });

  test('shows a failed write in the sheet', async () => {
    await renderUpdate({ city: 'York' });
    await pressButton('Restore old values');
    client.adapters.storage.failWrites();

    await pressButton('Restore');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Couldn’t save on this device/);
  });
});
