import { screen } from '@testing-library/react-native';

import {
  createCustomer,
  createTestWorkspace,
  updateRecord,
} from '../../../test/createTestWorkspace';
import { flushUpdates, listTexts, pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { confirmOutbox, receivePage } from '../../../test/serverResponses';

let client;
let customer;
beforeEach(async () => {
  client = await createTestWorkspace({ role: 'user' });
  customer = await createCustomer(client, { city: 'Leeds' });
  await updateRecord(client, customer, { city: 'York' });
  await confirmOutbox(client);
});

async function renderHistory(id = customer.id) {
  renderScreen('RecordHistory', { client, params: { entityType: 'customer', id } });
  await flushUpdates();
}

test("an office user sees the record's entries, newest first, whatever their age", async () => {
  client.adapters.clock.setTime(Date.parse('2030-01-01T00:00:00Z'));

  await renderHistory();

  expect(listTexts(/^(Added|Changed)$/)).toEqual(['Changed', 'Added']);
});

test('stepping to an older version shows the record as it was then', async () => {
  await renderHistory();
  await pressButton('See the record as it was');

  await pressButton('Older version');

  expect(screen.getByRole('listitem', { name: 'City' })).toHaveTextContent('CityLeeds');
  expect(screen.getByRole('button', { name: 'Older version' })).toBeDisabled();
});

test('a history that is still downloading says so, and offers no versions', async () => {
  await receivePage(client, { records: [{ ...customer, sequence: 900 }], latestSequence: 900 });

  await renderHistory();

  expect(screen.getByText('History is still downloading')).toBeOnTheScreen();
  expect(screen.queryByText('See the record as it was')).toBeNull();
});

test('a record that does not exist has an empty history', async () => {
  await renderHistory('unknown-id');

  expect(screen.getByText('No history yet')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  jest.spyOn(client.storage, 'read').mockRejectedValueOnce(new Error('I/O error'));
  await renderHistory();

  await pressButton('Try again');

  expect(screen.getByText('Northwind Bakery · 2 entries')).toBeOnTheScreen();
});
