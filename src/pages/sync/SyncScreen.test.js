import { act, screen } from '@testing-library/react-native';

import { createNamedEntry } from '../../../test/auditSupport';
import { createCustomer, createTestWorkspace } from '../../../test/createTestWorkspace';
import { createTimeoutError } from '../../../test/fakes/createFakeHttp';
import { flushUpdates, pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import {
  confirmOutbox,
  createPullPage,
  receiveAuditEntries,
  receiveRecords,
  rejectLastChange,
} from '../../../test/serverResponses';
import { getEditorRoute } from '../../navigation/recordRoutes';
import { deleteRecord } from '../../services/deleteRecord';
import { getRecord, listRecords } from '../../services/queryRecords';
import { addNotices } from '../../sync/notices';
import { runSyncCycle } from '../../sync/syncCycle';

const ACORN = { entityType: 'customer', code: 'C248', name: 'Acorn Hardware' };

let client;
beforeEach(async () => {
  client = await createTestWorkspace();
});

async function renderSync() {
  const result = renderScreen('Sync', { client });
  await flushUpdates();
  return result;
}

async function createFailedCustomer(code = 'C248') {
  const customer = await createCustomer(client, { code, name: 'Tidewater Yoga' });
  await rejectLastChange(client);
  return customer;
}

describe('status', () => {
  test('with nothing waiting, everything is synced', async () => {
    await renderSync();

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
    expect(screen.getByText('Last synced 10:15')).toBeOnTheScreen();
  });

  test('an unreachable server reads as offline', async () => {
    await expect(runSyncCycle(client)).rejects.toMatchObject({ code: 'offline' });

    await renderSync();

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  test('a timeout reads as a slow connection', async () => {
    client.http.handlers['GET /sync/pull'] = () => Promise.reject(createTimeoutError());
    await expect(runSyncCycle(client)).rejects.toMatchObject({ code: 'timeout' });

    await renderSync();

    expect(screen.getByText('Last synced 10:15 · slow connection')).toBeOnTheScreen();
  });

  test('pending and failed changes are counted separately', async () => {
    await createFailedCustomer();
    await createCustomer(client, { code: 'C001' });
    await createCustomer(client, { code: 'C002' });

    await renderSync();

    expect(screen.getByText('2 pending, 1 failed')).toBeOnTheScreen();
  });

  test('"Sync now" requests a cycle', async () => {
    await renderSync();

    await pressButton('Sync now');

    expect(client.syncStore.getState().requestCount).toBe(1);
  });
});

describe('pending changes', () => {
  test('a change is listed until it has synced', async () => {
    await createCustomer(client);
    await renderSync();
    expect(screen.getByText('Customer · Added · 10:15')).toBeOnTheScreen();

    await act(() => confirmOutbox(client));

    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });
});

describe('failed changes', () => {
  test('"Change code" opens the editor of a record whose code is taken', async () => {
    const customer = await createFailedCustomer();
    await receiveRecords(client, [ACORN]);
    const { navigation } = await renderSync();

    await pressButton('Change code');

    expect(navigation.getCurrentRoute()).toMatchObject(getEditorRoute('customer', customer.id));
  });

  test('"Show where" lists the records that block a delete', async () => {
    const [retail] = await receiveRecords(client, [
      { entityType: 'customerCategory', name: 'Retail' },
    ]);
    await deleteRecord(client, retail);
    await rejectLastChange(client, { code: 'record_in_use' });
    await receiveRecords(client, [{ ...ACORN, categoryId: retail.id }]);
    await renderSync();

    await pressButton('Show where');

    expect(screen.getByText('Acorn Hardware')).toBeOnTheScreen();
  });

  test('"Try again" makes the change pending', async () => {
    await createFailedCustomer();
    await renderSync();

    await pressButton('Try again');

    expect(screen.getByText('1 pending')).toBeOnTheScreen();
  });

  test('discarding says what is lost, and can be cancelled', async () => {
    await createFailedCustomer();
    await renderSync();
    await pressButton('Discard');
    expect(screen.getByText(/“Tidewater Yoga” never reached the server/)).toBeOnTheScreen();

    await pressButton('Keep');

    expect(screen.getByText('1 failed')).toBeOnTheScreen();
  });

  test('"Discard all" removes the failed changes and keeps the pending ones', async () => {
    await createFailedCustomer('C248');
    await createFailedCustomer('C249');
    await createCustomer(client, { code: 'C001' });
    await renderSync();

    await pressButton('Discard all');
    await pressButton('Discard');

    await screen.findByText('1 pending');
    expect(listRecords(client, 'customer')).toMatchObject([{ code: 'C001' }]);
  });

  test('a discard that cannot be stored says so, and keeps the change', async () => {
    await createFailedCustomer();
    await renderSync();
    await pressButton('Discard');
    client.adapters.storage.failWrites();

    await pressButton('Discard');

    expect(await screen.findByText(/Couldn’t save on this device/)).toBeOnTheScreen();
    expect(screen.getByText('1 failed')).toBeOnTheScreen();
  });
});

describe('a lost edit', () => {
  let customer;
  beforeEach(async () => {
    [customer] = await receiveRecords(client, [{ ...ACORN, city: 'York' }]);
    await receiveAuditEntries(client, [
      createNamedEntry(customer.name, {
        entityId: customer.id,
        oldValues: { city: 'Leeds' },
        newValues: { city: 'Hull' },
        conflicts: { city: { outcome: 'superseded', storedValue: 'York' } },
      }),
    ]);
    await renderSync();
  });

  test('says which value was kept', () => {
    expect(screen.getByText('City: “York” was kept instead of your “Hull”.')).toBeOnTheScreen();
  });

  test('can be dismissed', async () => {
    await pressButton('Dismiss');

    expect(screen.getByText('Nothing is waiting')).toBeOnTheScreen();
  });

  test('is saved again by "Use mine", which removes its notice', async () => {
    await pressButton('Use mine');
    await pressButton('Restore');

    await screen.findByText('1 pending');
    expect(getRecord(client, 'customer', customer.id).city).toBe('Hull');
    expect(screen.queryByText('Use mine')).toBeNull();
  });
});

describe('a replaced history', () => {
  test("says how many of the user's changes are sent again", async () => {
    await addNotices(client, [
      { id: 'notice-1', type: 'historyChanged', at: '2027-01-09T10:15:00.000Z', requeuedCount: 4 },
    ]);

    await renderSync();

    expect(screen.getByText('4 changes of yours are sent again')).toBeOnTheScreen();
  });

  test("shows the values of a colleague's missing change", async () => {
    const values = {
      userName: 'Marcus Bell',
      oldValues: { city: 'Leeds' },
      newValues: { city: 'York' },
    };
    const [entry] = createPullPage(client, {
      auditEntries: [createNamedEntry('Acorn', values)],
    }).auditEntries;
    await addNotices(client, [{ id: entry.id, type: 'missingChange', entry }]);
    await renderSync();

    await pressButton('Show values');

    expect(screen.getByRole('listitem')).toHaveTextContent(/CityLeeds.*York/);
  });
});
