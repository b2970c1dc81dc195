import { screen } from '@testing-library/react-native';

import { createCustomer, createTestWorkspace } from '../../../../test/createTestWorkspace';
import { flushUpdates, pressButton } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';
import { confirmOutbox } from '../../../../test/serverResponses';
import { addNotices } from '../../../sync/notices';

const VALID_RESULT = { valid: true, entryCount: 1284 };

let client;
let customer;
beforeEach(async () => {
  client = await createTestWorkspace();
  customer = await createCustomer(client);
  await confirmOutbox(client);
});

function setResult(data) {
  client.http.handlers['GET /audit/verify'] = () => ({ data });
}

async function startVerification() {
  const result = renderScreen('AuditTrail', { client });
  await flushUpdates();
  await pressButton('More actions');
  await pressButton('Verify audit trail');
  return result;
}

test('a running verification says so', async () => {
  client.http.handlers['GET /audit/verify'] = () => new Promise(() => {});

  await startVerification();

  expect(await screen.findByText('Verifying…')).toBeOnTheScreen();
});

test('an intact trail reports its count', async () => {
  setResult(VALID_RESULT);

  await startVerification();

  expect(await screen.findByText('1,284 entries checked')).toBeOnTheScreen();
});

test('unsynced changes are reported as not checked', async () => {
  setResult(VALID_RESULT);
  await createCustomer(client, { code: 'C002' });

  await startVerification();

  expect(await screen.findByText(/1 change on this device hasn’t synced/)).toBeOnTheScreen();
});

test('a consistent trail is not called complete when this device saw another history', async () => {
  setResult(VALID_RESULT);
  await addNotices(client, [
    { id: 'notice-1', type: 'historyChanged', at: customer.createdAt, requeuedCount: 0 },
  ]);

  await startVerification();

  expect(await screen.findByText('History was replaced')).toBeOnTheScreen();
});

test('a broken chain names its first bad entry', async () => {
  setResult({ valid: false, reason: 'entry_missing', firstInvalidSequence: 412 });

  await startVerification();

  expect(await screen.findByText('Entry 412 is missing from the server.')).toBeOnTheScreen();
});

test('an altered record is named, and its history opens', async () => {
  const firstInvalidRecord = { entityType: 'customer', id: customer.id };
  setResult({ valid: false, reason: 'record_altered', firstInvalidRecord });
  const { navigation } = await startVerification();
  await screen.findByText(/“Northwind Bakery” was changed on the server/);

  await pressButton('Show the record’s history');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'RecordHistory',
    params: firstInvalidRecord,
  });
});

test('a verification without a connection can be tried again', async () => {
  await startVerification();
  await screen.findByText('Can’t reach the server');
  setResult(VALID_RESULT);

  await pressButton('Try again');

  expect(await screen.findByText('The trail is complete')).toBeOnTheScreen();
});
