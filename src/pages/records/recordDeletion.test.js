import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import {
  chooseOption,
  getSheet,
  listTexts,
  pressButton,
  renderEditor,
  renderList,
  runRowAction,
  typeText,
} from '../../../test/recordScreens';
import { receiveRecords, rejectLastChange } from '../../../test/serverResponses';
import { deleteRecord } from '../../services/deleteRecord';
import { getRecord, getSettings } from '../../services/queryRecords';

jest.useFakeTimers();

let client;
const getStoredRecord = ({ entityType, id }) => getRecord(client, entityType, id);

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('a deletion gives haptic feedback', async () => {
  await createCustomer(client);
  renderList(client, 'customer');

  await runRowAction(/Northwind Bakery/, 'delete');

  expect(client.adapters.haptics.events).toEqual(['success']);
});

describe('deleting a category that four customers use', () => {
  const NAMES = ['Firm A', 'Firm B', 'Firm C', 'Firm D'];
  let retail;

  beforeEach(async () => {
    retail = await createRecord(client, 'customerCategory', { name: 'Retail' });
    for (const name of NAMES)
      await createCustomer(client, { code: name.at(-1), name, categoryId: retail.id });
    renderList(client, 'customerCategory');
    await runRowAction(/Retail/, 'delete');
  });

  test('is refused with the number of referrers', () => {
    expect(getSheet('“Retail” is in use').getByText('Used by 4 customers')).toBeOnTheScreen();
    expect(getStoredRecord(retail).deleted).toBe(false);
  });

  test('offers deactivation', async () => {
    await pressButton('Deactivate');

    expect(getStoredRecord(retail).active).toBe(false);
  });

  test('leads to all of the referrers', async () => {
    await pressButton('Show all 4');

    expect(listTexts(/^Firm/)).toEqual(NAMES);
  });
});

test('deleting a default says what deactivation does to new records', async () => {
  const retail = await createRecord(client, 'customerCategory', { name: 'Retail' });
  await updateRecord(client, getSettings(client), { defaultCustomerCategoryId: retail.id });
  renderList(client, 'customerCategory');

  await runRowAction(/Retail/, 'delete');

  expect(screen.getByText('Default customer category')).toBeOnTheScreen();
  expect(screen.getByText('New records no longer start with it')).toBeOnTheScreen();
});

test('Undo after deleting a record with a refused duplicate code reopens its values', async () => {
  await createCustomer(client, { code: 'C001', name: 'Northwind Bakery' });
  await rejectLastChange(client);
  await receiveRecords(client, [{ entityType: 'customer', code: 'C001', name: 'Acorn' }]);
  renderList(client, 'customer');
  await runRowAction(/Northwind/, 'menu');
  await pressButton('Edit');
  await pressButton('Delete');

  await pressButton('Undo');

  expect(screen.getByLabelText('Name (required)')).toHaveDisplayValue('Northwind Bakery');
});

test('a failed storage write is reported and keeps the row', async () => {
  await createCustomer(client);
  renderList(client, 'customer');
  client.adapters.storage.failWrites();

  await runRowAction(/Northwind/, 'delete');

  expect(screen.getByText(/^Couldn’t save on this device/)).toBeOnTheScreen();
  expect(screen.getByText('Northwind Bakery')).toBeOnTheScreen();
});

describe('a deleted customer', () => {
  let customer;

  async function restoreFromList() {
    renderList(client, 'customer');
    await chooseOption('Status', 'Deleted');
    await pressButton(/Northwind/);
    await pressButton('Restore');
  }

  beforeEach(async () => {
    customer = await createCustomer(client, { code: 'C001' });
    await deleteRecord(client, customer);
  });

  test('is restored from the Deleted filter', async () => {
    await restoreFromList();

    expect(getStoredRecord(customer).deleted).toBe(false);
  });

  test('whose code was taken is restored through its editor', async () => {
    await createCustomer(client, { code: 'C001', name: 'Acorn' });
    await restoreFromList();

    await pressButton('Use C002');
    await pressButton('Restore');

    expect(getStoredRecord(customer)).toMatchObject({ code: 'C002', deleted: false });
  });
});

describe('the editor', () => {
  test('deletes the record and closes without asking about typed text', async () => {
    const customer = await createCustomer(client);
    const { navigation } = await renderEditor(client, customer);
    await typeText('City', 'York');

    await pressButton('Delete');

    expect(getStoredRecord(customer).deleted).toBe(true);
    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('also closes the page of the customer that it deletes', async () => {
    await createCustomer(client);
    const { navigation } = renderList(client, 'customer');
    await pressButton(/Northwind/);
    await pressButton('Edit');

    await pressButton('Delete');

    expect(navigation.getCurrentRoute().name).toBe('RecordList');
  });

  test('reactivates an inactive record', async () => {
    const customer = await createCustomer(client, { active: false });
    await renderEditor(client, customer);

    await pressButton('Reactivate');

    expect(getStoredRecord(customer).active).toBe(true);
  });
});
