import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import {
  chooseOption,
  listTexts,
  pressButton,
  renderList,
  typeText,
} from '../../../test/recordScreens';
import { receiveRecords } from '../../../test/serverResponses';

jest.useFakeTimers();

const SEARCH = 'Search name, code or city';
let client;

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('an empty list links to its own help topic', async () => {
  renderList(client, 'breakTime');

  await pressButton('How break times work');

  expect(screen.getByText(/^The fixed breaks in a working day/)).toBeOnTheScreen();
});

test('the customer list opens its categories', async () => {
  renderList(client, 'customer');

  await pressButton('Customer categories');

  expect(screen.getByRole('heading', { name: 'Customer categories' })).toBeOnTheScreen();
});

test('a double tap on Add opens one editor', async () => {
  const { navigation } = renderList(client, 'customer');
  const addButton = screen.getByRole('button', { name: 'Add customer' });

  await act(async () => {
    fireEvent.press(addButton);
    fireEvent.press(addButton);
  });

  expect(navigation.getState().routes.filter(({ name }) => name === 'RecordEditor')).toHaveLength(
    1,
  );
});

describe('with three customers', () => {
  const listNames = () => listTexts(/^(Acorn|Birch|Cove)$/);

  beforeEach(async () => {
    const azure = await createRecord(client, 'color', { name: 'Azure', hex: '#1792FE' });
    const retail = await createRecord(client, 'customerCategory', {
      name: 'Retail',
      colorId: azure.id,
    });
    await createCustomer(client, { code: 'C1', name: 'Acorn', categoryId: retail.id });
    await createCustomer(client, { code: 'C2', name: 'Birch', colorId: azure.id, city: 'York' });
    await createCustomer(client, { code: 'C3', name: 'Cove', active: false });
    renderList(client, 'customer');
  });

  test.each([
    ['Category', /Retail/, ['Acorn']],
    ['Category', 'No category', ['Birch', 'Cove']],
    ['Color', /Azure/, ['Acorn', 'Birch']],
    ['Color', 'No color', ['Cove']],
    ['Status', 'Active', ['Acorn', 'Birch']],
    ['Status', 'Inactive', ['Cove']],
  ])('the filter %s set to %s shows %j', async (filterName, optionName, expectedNames) => {
    await chooseOption(filterName, optionName);

    expect(listNames()).toEqual(expectedNames);
  });

  test('the filter bar has help', async () => {
    await pressButton('Help: Filters and sort order');

    expect(screen.getByText(/has to match every filter/)).toBeOnTheScreen();
  });

  test.each(['Category', 'Color', 'Status'])('the %s filter has help', async (filterName) => {
    await pressButton(filterName);

    expect(screen.getByRole('button', { name: `Help: ${filterName} filter` })).toBeOnTheScreen();
  });

  test('the header counts the matches of a search', async () => {
    await typeText(SEARCH, 'york');

    expect(screen.getByText('1 of 3 records')).toBeOnTheScreen();
  });

  test('the no-match state clears the search and the filters', async () => {
    await chooseOption('Status', 'Inactive');
    await typeText(SEARCH, 'york');

    await pressButton('Show all records');

    expect(listNames()).toEqual(['Acorn', 'Birch', 'Cove']);
  });

  test('the sort toggle reverses the order', async () => {
    await pressButton('Sort order: A–Z');

    expect(listNames()).toEqual(['Cove', 'Birch', 'Acorn']);
  });
});

describe('with 700 customers', () => {
  const getList = () => screen.UNSAFE_getByType(FlatList);
  let customers;

  beforeEach(async () => {
    const names = [...Array.from({ length: 699 }, (_, index) => `Firm ${index}`), 'Úklid Novák'];
    customers = await receiveRecords(
      client,
      names.map((name, index) => ({ entityType: 'customer', code: `C${index}`, name })),
    );
    renderList(client, 'customer');
  });

  test('the list starts with 50 rows', () => {
    expect(getList().props.data).toHaveLength(50);
  });

  test('the second page stays loaded after an edit', async () => {
    fireEvent(getList(), 'endReached');

    await act(() => updateRecord(client, customers[70], { city: 'York' }));

    expect(getList().props.data).toHaveLength(100);
  });

  test.each(['úklid', 'NOVAK'])('the search "%s" finds the last row', async (query) => {
    await typeText(SEARCH, query);

    expect(screen.getByText('Úklid Novák')).toBeOnTheScreen();
  });
});
