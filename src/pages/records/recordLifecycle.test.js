import { screen } from '@testing-library/react-native';

import { createRecord, createTestWorkspace } from '../../../test/createTestWorkspace';
import {
  chooseOption,
  pickDate,
  pressButton,
  renderList,
  runRowAction,
  typeText,
} from '../../../test/recordScreens';
import { getRecord, listRecords } from '../../services/queryRecords';

jest.useFakeTimers();

const NAME = 'Name (required)';

/** `inputs` are typed by label, the first of them names the row, and `values` is what is stored. */
const CASES = [
  {
    entityType: 'customer',
    inputs: { [NAME]: 'Acorn Hardware' },
    values: { code: 'C001', name: 'Acorn Hardware' },
  },
  { entityType: 'customerCategory', inputs: { [NAME]: 'Retail' }, values: { name: 'Retail' } },
  {
    entityType: 'employee',
    inputs: {
      'Last name (required)': 'Silva',
      'First name (required)': 'Ana',
      'Hourly cost': '31.50',
    },
    values: { code: 'E001', firstName: 'Ana', lastName: 'Silva', hourlyCost: 3150 },
  },
  { entityType: 'employeeCategory', inputs: { [NAME]: 'Office' }, values: { name: 'Office' } },
  {
    entityType: 'activity',
    inputs: { [NAME]: 'Installation', 'Code (required)': 'INST' },
    values: { code: 'INST', name: 'Installation' },
  },
  {
    entityType: 'resource',
    inputs: { [NAME]: 'Van 1', Capacity: '3' },
    values: { name: 'Van 1', capacity: 3 },
  },
  {
    entityType: 'holiday',
    inputs: { [NAME]: 'Christmas Day' },
    pickValues: (client) => pickDate(client, /^Date/, new Date(2027, 11, 25)),
    values: { name: 'Christmas Day', date: '2027-12-25' },
  },
  {
    entityType: 'breakTime',
    inputs: { [NAME]: 'Lunch' },
    async pickValues(client) {
      await pickDate(client, /^Start/, new Date(2027, 0, 9, 12, 0));
      await pickDate(client, /^End/, new Date(2027, 0, 9, 12, 30));
    },
    values: { name: 'Lunch', start: '12:00', end: '12:30' },
  },
  {
    entityType: 'paymentTerm',
    inputs: { [NAME]: 'Net 30', 'Days until due (required)': '30' },
    values: { name: 'Net 30', daysDue: 30 },
  },
  {
    entityType: 'taxCode',
    inputs: { 'Code (required)': 'QST', 'Rate (required)': '9.975' },
    values: { code: 'QST', ratePercent: 9.975 },
  },
  {
    entityType: 'raise',
    inputs: { [NAME]: 'Late work', 'Value (required)': '25' },
    pickValues: () => chooseOption(/^Applies to/, 'Evening'),
    values: { name: 'Late work', type: 'percent', value: 25, appliesTo: 'evening' },
  },
];

describe.each(CASES)('$entityType', ({ entityType, inputs, pickValues, values }) => {
  const [[nameLabel, name]] = Object.entries(inputs);
  const rowName = new RegExp(name);

  async function renderListWithRecord() {
    const client = await createTestWorkspace();
    const { id } = await createRecord(client, entityType, values);
    renderList(client, entityType);
    return () => getRecord(client, entityType, id);
  }

  test('is created from the empty list', async () => {
    const client = await createTestWorkspace();
    renderList(client, entityType);

    await pressButton(/^Add /);
    for (const [label, text] of Object.entries(inputs)) await typeText(label, text);
    await pickValues?.(client);
    await pressButton('Save');

    expect(listRecords(client, entityType)).toMatchObject([values]);
    expect(screen.getByRole('button', { name: rowName })).toBeOnTheScreen();
  });

  test('is edited', async () => {
    await renderListWithRecord();

    await runRowAction(rowName, 'menu');
    await pressButton('Edit');
    await typeText(nameLabel, 'Renamed');
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Renamed/ })).toBeOnTheScreen();
  });

  test('is deactivated', async () => {
    const getStoredRecord = await renderListWithRecord();

    await runRowAction(rowName, 'menu');
    await pressButton('Deactivate');

    expect(getStoredRecord().active).toBe(false);
    expect(screen.getByRole('button', { name: rowName })).toHaveTextContent(/Inactive/);
  });

  test('is deleted', async () => {
    const getStoredRecord = await renderListWithRecord();

    await runRowAction(rowName, 'delete');

    expect(getStoredRecord().deleted).toBe(true);
    expect(screen.getByText('No records yet')).toBeOnTheScreen();
  });

  test('is restored with Undo', async () => {
    await renderListWithRecord();
    await runRowAction(rowName, 'delete');

    await pressButton('Undo');

    expect(screen.getByRole('button', { name: rowName })).toBeOnTheScreen();
  });
});
