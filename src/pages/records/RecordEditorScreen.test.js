import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
} from '../../../test/createTestWorkspace';
import { pressButton, renderEditor, typeText } from '../../../test/recordScreens';
import { confirmOutbox, receiveRecords, rejectLastChange } from '../../../test/serverResponses';
import { listRecords } from '../../services/queryRecords';
import { listOutboxItems } from '../../sync/outbox';

jest.useFakeTimers();

const NAME = 'Name (required)';
const CODE = 'Code (required)';
const NEW_CUSTOMER = { entityType: 'customer' };
let client;

beforeEach(async () => {
  client = await createTestWorkspace();
});

describe('validation', () => {
  test('a missing name blocks the save', async () => {
    await renderEditor(client, NEW_CUSTOMER);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Required');
    expect(listRecords(client, 'customer')).toEqual([]);
  });

  test('a duplicate code offers the next free one', async () => {
    await createCustomer(client, { code: 'C001' });
    await renderEditor(client, NEW_CUSTOMER);
    await typeText(CODE, 'c001');
    await pressButton('Save');

    await pressButton('Use C002');

    expect(screen.getByLabelText(CODE)).toHaveDisplayValue('C002');
    expect(screen.queryByText('Code already in use')).toBeNull();
  });

  test('a cross-field error clears when the other field is corrected', async () => {
    await renderEditor(
      client,
      await createRecord(client, 'paymentTerm', { name: 'Net', daysDue: 7 }),
    );
    await typeText('Discount days', '10');
    await pressButton('Save');
    expect(screen.getByRole('alert')).toHaveTextContent('Can’t be more than the days until due');

    await typeText('Days until due (required)', '30');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('saving', () => {
  test('a double tap saves once', async () => {
    await renderEditor(client, NEW_CUSTOMER);
    await typeText(NAME, 'Acorn');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(listOutboxItems(client)).toHaveLength(1);
    expect(client.adapters.haptics.events).toEqual(['success']);
  });

  test('a digit that is typed and erased writes no change', async () => {
    const customer = await createCustomer(client);
    await confirmOutbox(client);
    await renderEditor(client, customer);
    await typeText('Phone', '1');
    await typeText('Phone', '');

    await pressButton('Save');

    expect(listOutboxItems(client)).toEqual([]);
  });

  test('retyping 20 as 20.00 writes no change', async () => {
    const taxCode = await createRecord(client, 'taxCode', { code: 'STD', ratePercent: 20 });
    await confirmOutbox(client);
    await renderEditor(client, taxCode);
    await typeText('Rate (required)', '20.00');

    await pressButton('Save');

    expect(listOutboxItems(client)).toEqual([]);
  });

  test('another device’s edit to another field survives', async () => {
    const [customer] = await receiveRecords(client, [
      { ...NEW_CUSTOMER, code: 'C001', name: 'Acorn', city: 'Leeds' },
    ]);
    await renderEditor(client, customer);
    await typeText('Phone', '0113 496 0000');
    await act(() => receiveRecords(client, [{ ...customer, city: 'York' }]));

    await pressButton('Save');

    expect(listRecords(client, 'customer')).toMatchObject([
      { city: 'York', phone: '0113 496 0000' },
    ]);
  });

  test('a typed percentage stays one when another device changes the raise’s type', async () => {
    const [raise] = await receiveRecords(client, [
      { entityType: 'raise', name: 'Evening', appliesTo: 'evening', type: 'percent', value: 25 },
    ]);
    await renderEditor(client, raise);
    await typeText('Value (required)', '30');
    await act(() => receiveRecords(client, [{ ...raise, type: 'amount', value: 1500 }]));

    await pressButton('Save');

    expect(listRecords(client, 'raise')).toMatchObject([{ type: 'percent', value: 30 }]);
  });

  test('a failed storage write is shown, and the form can be saved again', async () => {
    await renderEditor(client, NEW_CUSTOMER);
    await typeText(NAME, 'Acorn');
    client.adapters.storage.failWrites({ count: 1 });

    await pressButton('Save');
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
    await pressButton('Save');

    expect(listRecords(client, 'customer')).toMatchObject([{ name: 'Acorn' }]);
  });
});

describe('leaving', () => {
  test('an unchanged form closes at once', async () => {
    const { navigation } = await renderEditor(client, NEW_CUSTOMER);

    await pressButton('Close');

    expect(navigation.getCurrentRoute().name).toBe('Previous');
  });

  test('going back from a changed form asks, and can keep the text', async () => {
    const { navigation } = await renderEditor(client, NEW_CUSTOMER);
    await typeText(NAME, 'Acorn');

    act(() => navigation.goBack());
    await pressButton('Keep editing');

    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Acorn');
  });

  test('Discard closes the form without saving', async () => {
    const { navigation } = await renderEditor(client, NEW_CUSTOMER);
    await typeText(NAME, 'Acorn');

    await pressButton('Close');
    await pressButton('Discard');

    expect(navigation.getCurrentRoute().name).toBe('Previous');
    expect(listRecords(client, 'customer')).toEqual([]);
  });

  test('opening and closing help keeps the typed text', async () => {
    await renderEditor(client, NEW_CUSTOMER);
    await typeText(NAME, 'Acorn');

    await pressButton('Help: Customer category');
    await pressButton('Close');

    expect(screen.getByLabelText(NAME)).toHaveDisplayValue('Acorn');
  });
});

describe('an existing record', () => {
  test('shows who last changed it and when', async () => {
    await renderEditor(client, await createCustomer(client));

    expect(screen.getByText('Last changed by Dana Whitfield')).toBeOnTheScreen();
    expect(screen.getByText('9 Jan 2027, 10:15')).toBeOnTheScreen();
  });

  test('opens its history', async () => {
    const { entityType, id } = await createCustomer(client);
    const { navigation } = await renderEditor(client, { entityType, id });

    await pressButton(/^Last changed by/);

    expect(navigation.getCurrentRoute()).toMatchObject({
      name: 'RecordHistory',
      params: { entityType, id },
    });
  });

  test('says when another app changed it', async () => {
    const [customer] = await receiveRecords(client, [
      { ...NEW_CUSTOMER, code: 'C001', name: 'Acorn', sourceApp: 'planning', updatedBy: null },
    ]);

    await renderEditor(client, customer);

    expect(screen.getByText('Last changed in another app: planning')).toBeOnTheScreen();
  });

  test('gives the reason for its failed change', async () => {
    const customer = await createCustomer(client);
    await rejectLastChange(client, { code: 'code_in_use', field: 'code' });
    await receiveRecords(client, [{ ...NEW_CUSTOMER, code: customer.code, name: 'Acorn' }]);

    await renderEditor(client, customer);

    expect(screen.getByText(/Acorn.*C001/)).toBeOnTheScreen();
  });

  test('that this device lacks is reported as not found', async () => {
    await renderEditor(client, { ...NEW_CUSTOMER, id: client.adapters.createUuid() });

    expect(screen.getByText('Record not found')).toBeOnTheScreen();
  });
});
