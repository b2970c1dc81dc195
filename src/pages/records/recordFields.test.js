import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { DEVICE_LOCALES } from '../../../test/fakes/createFakeAdapters';
import {
  chooseOption,
  pickDate,
  pressButton,
  renderEditor,
  typeText,
} from '../../../test/recordScreens';
import { getSettings, listRecords } from '../../services/queryRecords';

jest.useFakeTimers();

const NAME = 'Name (required)';
const NEW_CUSTOMER = { entityType: 'customer' };
const EMPLOYEE = { code: 'E001', firstName: 'Ana', lastName: 'Silva' };
const RAISE = { name: 'Night', type: 'percent', value: 25, appliesTo: 'custom' };
let client;

beforeEach(async () => {
  client = await createTestWorkspace();
});

test.each([
  ['employee', 'E-mail', 'email'],
  ['employee', 'Phone', 'tel'],
  ['employee', 'Hourly cost', 'decimal'],
  ['resource', 'Capacity', 'numeric'],
])('the %s field %s opens the %s keyboard', async (entityType, label, inputMode) => {
  await renderEditor(client, { entityType });

  expect(screen.getByLabelText(label)).toHaveProp('inputMode', inputMode);
});

describe('numbers', () => {
  test('an amount is read with the device’s separators', async () => {
    client.adapters.locale.setDeviceLocale(DEVICE_LOCALES['de-DE']);
    await renderEditor(client, await createRecord(client, 'employee', EMPLOYEE));

    await typeText('Hourly cost', '1.234,50');
    await pressButton('Save');

    expect(listRecords(client, 'employee')).toMatchObject([{ hourlyCost: 123450 }]);
  });

  test('a currency without decimals rejects a fraction', async () => {
    await updateRecord(client, getSettings(client), { currencyCode: 'JPY' });
    await renderEditor(client, await createRecord(client, 'employee', EMPLOYEE));

    await typeText('Hourly cost', '4500.5');
    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use a whole number');
  });

  test('a raise’s value follows its type', async () => {
    await renderEditor(client, await createRecord(client, 'raise', RAISE));

    await chooseOption(/^Raise type/, 'Amount');
    await pressButton('Save');

    expect(listRecords(client, 'raise')).toMatchObject([{ type: 'amount', value: 2500 }]);
  });
});

describe('dates and times', () => {
  test('a raise may cross midnight', async () => {
    await renderEditor(client, await createRecord(client, 'raise', RAISE));

    await pickDate(client, /^From:/, new Date(2027, 0, 9, 22, 0));
    await pickDate(client, /^To:/, new Date(2027, 0, 9, 6, 0));
    await pressButton('Save');

    expect(listRecords(client, 'raise')).toMatchObject([{ fromTime: '22:00', toTime: '06:00' }]);
  });

  test('an optional date can be cleared', async () => {
    await renderEditor(
      client,
      await createRecord(client, 'employee', { ...EMPLOYEE, startDate: '2027-03-01' }),
    );

    await pressButton('Clear Start date');
    await pressButton('Save');

    expect(listRecords(client, 'employee')).toMatchObject([{ startDate: null }]);
  });

  test('a payment term shows the dates for an invoice sent today', async () => {
    await renderEditor(client, { entityType: 'paymentTerm' });

    await typeText('Days until due (required)', '30');
    await typeText('Discount', '2');
    await typeText('Discount days', '10');

    expect(screen.getByText(/19 January 2027/)).toBeOnTheScreen();
    expect(screen.getByText(/8 February 2027/)).toBeOnTheScreen();
  });
});

test('a resource’s kind is suggested from those in use', async () => {
  await createRecord(client, 'resource', { name: 'Van 1', kind: 'Vehicle' });
  await renderEditor(client, { entityType: 'resource' });

  await typeText('Kind', 've');
  await pressButton('Vehicle');

  expect(screen.getByLabelText('Kind')).toHaveDisplayValue('Vehicle');
});

describe('references', () => {
  let retail;

  beforeEach(async () => {
    retail = await createRecord(client, 'customerCategory', { name: 'Retail' });
    await updateRecord(client, getSettings(client), { defaultCustomerCategoryId: retail.id });
  });

  test('a new record starts with the default, marked as such', async () => {
    await renderEditor(client, NEW_CUSTOMER);

    expect(screen.getByRole('button', { name: 'Category: Retail' })).toHaveTextContent(
      /\(default\)/,
    );
  });

  test('an inactive default is not applied', async () => {
    await updateRecord(client, retail, { active: false });

    await renderEditor(client, NEW_CUSTOMER);

    expect(screen.getByRole('button', { name: 'Category: Not set' })).toBeOnTheScreen();
  });

  test('a cleared default stays cleared', async () => {
    await renderEditor(client, NEW_CUSTOMER);
    await typeText(NAME, 'Acorn');

    await chooseOption('Category: Retail', 'No category');
    await pressButton('Save');

    expect(listRecords(client, 'customer')).toMatchObject([{ categoryId: null }]);
  });

  test('an empty color names the category’s color that the row shows', async () => {
    const azure = await createRecord(client, 'color', { name: 'Azure', hex: '#1792FE' });
    await updateRecord(client, retail, { colorId: azure.id });

    await renderEditor(client, NEW_CUSTOMER);

    expect(screen.getByText('Shown as Azure, the category’s color')).toBeOnTheScreen();
  });

  test('an inactive value stays visible on a record that has it', async () => {
    const customer = await createCustomer(client, { categoryId: retail.id });
    await updateRecord(client, retail, { active: false });

    await renderEditor(client, customer);

    expect(screen.getByRole('button', { name: 'Category: Retail' })).toHaveTextContent(
      /\(inactive\)/,
    );
  });

  test('the picker does not offer an inactive record', async () => {
    await createRecord(client, 'customerCategory', { name: 'Wholesale', active: false });
    await renderEditor(client, NEW_CUSTOMER);

    await pressButton('Category: Retail');

    expect(screen.getByRole('radio', { name: /Retail/ })).toBeChecked();
    expect(screen.queryByRole('radio', { name: /Wholesale/ })).toBeNull();
  });

  test('the picker creates and selects a missing record without losing the form', async () => {
    await renderEditor(client, NEW_CUSTOMER);
    await typeText(NAME, 'Acorn');
    await pressButton('Category: Retail');
    await typeText('Search categories', 'Trade');

    await pressButton('Add “Trade”');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Category: Trade' })).toBeOnTheScreen();
    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Acorn');
  });
});
