import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  createCustomer,
  createRecord,
  createTestWorkspace,
  openTestClient,
} from '../../../test/createTestWorkspace';
import { failNextPrint, getLastPrintJob, readRows } from '../../../test/printSupport';
import { chooseOption, flushUpdates, pressButton, pressElement } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { MASTER_LIST_DEFINITIONS } from '../../entities';
import { listRecords } from '../../services/queryRecords';

/** Renders Reports with an active retail customer and an inactive one without a category. */
async function renderWithCustomers() {
  const client = await createTestWorkspace();
  const category = await createRecord(client, 'customerCategory', { name: 'Retail' });
  await createCustomer(client, { categoryId: category.id });
  await createCustomer(client, { code: 'C002', name: 'Ashby Roofing', active: false });
  return { client, ...renderScreen('Reports', { client }) };
}

/** Makes the next print wait, and returns the function that completes it. */
function deferNextPrint({ adapters: { printer, files } }) {
  let resolvePrint;
  const print = new Promise((resolve) => {
    resolvePrint = resolve;
  });
  jest.spyOn(printer, 'printToFile').mockReturnValueOnce(print);
  return () => act(async () => resolvePrint(files.createTemporaryFile('%PDF')));
}

test('the header names the paper size and the language', async () => {
  const client = await createTestWorkspace({ settings: { paperSize: 'Letter' } });

  renderScreen('Reports', { client });

  expect(screen.getByText('Letter · English')).toBeOnTheScreen();
});

test('every master list has a report, and the customer list starts expanded', async () => {
  await renderWithCustomers();

  const states = screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityState?.expanded)
    .filter((isExpanded) => isExpanded !== undefined);

  expect(states).toEqual(
    MASTER_LIST_DEFINITIONS.map(({ entityType }) => entityType === 'customer'),
  );
});

test('a skeleton shows until the records have loaded', async () => {
  const client = await openTestClient(await createTestWorkspace());

  renderScreen('Reports', { client });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  expect(await screen.findByText('Customer list')).toBeOnTheScreen();
});

test('an empty list offers to add a record', async () => {
  const { navigation } = renderScreen('Reports', { client: await createTestWorkspace() });

  await pressButton('Add');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RecordEditor',
    params: { entityType: 'customer' },
  });
});

test('the count follows the category', async () => {
  await renderWithCustomers();
  expect(screen.getByText('2 customers · will be saved to Documents')).toBeOnTheScreen();

  await chooseOption('Category: All categories', /^Retail/);

  expect(screen.getByText('1 customer · will be saved to Documents')).toBeOnTheScreen();
});

test('filters that match nothing disable the button', async () => {
  await renderWithCustomers();

  await chooseOption('Category: All categories', 'No category');
  await pressElement(screen.getByRole('switch', { name: 'Include inactive' }));

  expect(screen.getByText('No records match. Try other filters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeDisabled();
});

test('a collapsed report keeps its filters', async () => {
  await renderWithCustomers();
  await chooseOption('Category: All categories', /^Retail/);

  await pressButton(/^Customer list/);
  await pressButton(/^Customer list/);

  expect(screen.getByRole('button', { name: 'Category: Retail' })).toBeOnTheScreen();
});

test('Generate PDF saves a document and opens it', async () => {
  const { client, navigation } = await renderWithCustomers();

  await pressButton('Generate PDF');

  await screen.findByRole('button', { name: 'Share', disabled: false });
  const [pdf] = listRecords(client, 'document');
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'DocumentViewer',
    params: { id: pdf.id },
  });
});

test('the holiday report prints the chosen year', async () => {
  const client = await createTestWorkspace();
  await createRecord(client, 'holiday', {
    name: 'Leap',
    date: '2028-02-29',
    recurringYearly: true,
  });
  renderScreen('Reports', { client });

  await pressButton(/^Holidays for a year/);
  await chooseOption('Year: 2027', '2029');
  await pressButton('Generate PDF', within(screen.getByLabelText('Holidays for a year')));

  await screen.findByRole('button', { name: 'Share', disabled: false });
  expect(readRows(getLastPrintJob(client).html)).toEqual([
    ['28 Feb 2029', 'Wednesday', 'Leap', 'Yes'],
  ]);
});

test('a double tap starts one print and shows its progress', async () => {
  const { client } = await renderWithCustomers();
  const completePrint = deferNextPrint(client);
  const button = screen.getByRole('button', { name: 'Generate PDF' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await flushUpdates();

  expect(screen.getByRole('button', { name: 'Generating…' })).toBeBusy();
  await completePrint();
  await screen.findByRole('button', { name: 'Share', disabled: false });
  expect(listRecords(client, 'document')).toHaveLength(1);
});

test('a report that finishes after the user has left is announced instead of opened', async () => {
  const { client, navigation } = await renderWithCustomers();
  const completePrint = deferNextPrint(client);
  await pressButton('Generate PDF');

  await pressButton('Back');
  await completePrint();

  expect(screen.getByText('“Customer list” saved to Documents')).toBeOnTheScreen();
  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('a failed print says so and can be tried again', async () => {
  const { client } = await renderWithCustomers();
  failNextPrint(client);

  await pressButton('Generate PDF');

  expect(screen.getByRole('alert')).toHaveTextContent('Couldn’t create the PDF. Try again.');
  expect(screen.getByRole('button', { name: 'Generate PDF' })).toBeEnabled();
});
