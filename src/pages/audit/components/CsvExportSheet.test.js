import { act, screen, waitFor } from '@testing-library/react-native';

import { createNamedEntry } from '../../../../test/auditSupport';
import { createTestWorkspace } from '../../../../test/createTestWorkspace';
import { flushUpdates, pressButton, typeText } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';
import { receiveAuditEntries, receivePage } from '../../../../test/serverResponses';

const createEntry = (name) =>
  createNamedEntry(name, { oldValues: { city: 'Leeds' }, newValues: { city: 'York' } });

/** Renders a trail of which this device has two entries. */
async function renderTrail(latestSequence) {
  const client = await createTestWorkspace();
  const auditEntries = [createEntry('Northwind'), createEntry('Acorn')];
  await receivePage(client, { auditEntries, latestSequence });
  renderScreen('AuditTrail', { client });
  await flushUpdates();
  return client;
}

async function startExport() {
  await pressButton('More actions');
  await pressButton(/^Export as CSV/);
  await pressButton('Share the file');
}

async function readSharedNames({ adapters: { sharing } }) {
  await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
  return sharing.sharedFiles[0].text.match(/Northwind|Acorn|Birch/g);
}

test('the file holds the entries that match the search', async () => {
  const client = await renderTrail(2);
  await typeText('Search records and values', 'north');

  await startExport();

  expect(await readSharedNames(client)).toEqual(['Northwind']);
});

test('the export waits for the history and then continues by itself', async () => {
  const client = await renderTrail(3);

  await startExport();
  expect(screen.getByRole('button', { name: 'Waiting for history…' })).toBeBusy();
  await act(() => receiveAuditEntries(client, [createEntry('Birch')]));

  expect(await readSharedNames(client)).toEqual(['Birch', 'Acorn', 'Northwind']);
});

test('Cancel stops an export that is waiting', async () => {
  const client = await renderTrail(3);
  await startExport();

  await pressButton('Cancel');
  await act(() => receiveAuditEntries(client, [createEntry('Birch')]));
  await flushUpdates();

  expect(client.adapters.sharing.sharedFiles).toEqual([]);
});
