import { act, screen, waitFor } from '@testing-library/react-native';

import { createNamedEntry } from '../../../../test/auditSupport';
import { createTestWorkspace } from '../../../../test/createTestWorkspace';
import { failNextPrint, getLastPrintJob, readRows } from '../../../../test/printSupport';
import { flushUpdates, getSheet, pressButton, typeText } from '../../../../test/recordScreens';
import { renderScreen } from '../../../../test/renderScreen';
import { receiveAuditEntries, receivePage } from '../../../../test/serverResponses';

const createEntry = (name) =>
  createNamedEntry(name, { oldValues: { city: 'Leeds' }, newValues: { city: 'York' } });

/** Renders a trail of which this device has two entries. */
async function renderTrail({ latestSequence = 2 } = {}) {
  const client = await createTestWorkspace();
  const auditEntries = [createEntry('Northwind'), createEntry('Acorn')];
  await receivePage(client, { auditEntries, latestSequence });
  renderScreen('AuditTrail', { client });
  await flushUpdates();
  return client;
}

async function openExportSheet() {
  await pressButton('More actions');
  await pressButton(/^Export as PDF/);
}

async function startPdfExport() {
  await openExportSheet();
  await pressButton('Generate PDF');
}

const waitForViewer = () => screen.findByRole('button', { name: 'Share', disabled: false });

describe('as PDF', () => {
  test('the sheet shows the dates and the time zone of the export', async () => {
    await renderTrail();

    await openExportSheet();

    expect(getSheet('Export as PDF').getByText('9 Jan 2026 – 9 Jan 2027')).toBeOnTheScreen();
    expect(getSheet('Export as PDF').getByText('UTC')).toBeOnTheScreen();
  });

  test('the PDF holds the entries that match the search', async () => {
    const client = await renderTrail();
    await typeText('Search records and values', 'north');

    await startPdfExport();

    await waitForViewer();
    expect(readRows(getLastPrintJob(client).html)).toEqual([
      expect.arrayContaining(['Northwind\nCustomer']),
    ]);
  });

  test('the sheet is closed on return from the PDF', async () => {
    await renderTrail();
    await startPdfExport();
    await waitForViewer();

    await pressButton('Back');

    expect(screen.getByLabelText('Search records and values')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Generate PDF' })).toBeNull();
  });

  test('the export waits for the history and then continues by itself', async () => {
    const client = await renderTrail({ latestSequence: 3 });

    await startPdfExport();
    expect(screen.getByRole('button', { name: 'Waiting for history…' })).toBeBusy();
    await act(() => receiveAuditEntries(client, [createEntry('Birch')]));

    await waitForViewer();
    expect(readRows(getLastPrintJob(client).html)).toHaveLength(3);
  });

  test('Cancel stops an export that is waiting', async () => {
    const client = await renderTrail({ latestSequence: 3 });
    await startPdfExport();

    await pressButton('Cancel');
    await act(() => receiveAuditEntries(client, [createEntry('Birch')]));
    await flushUpdates();

    expect(getLastPrintJob(client)).toBeUndefined();
  });

  test('a failed export says so in the sheet', async () => {
    const client = await renderTrail();
    failNextPrint(client);

    await startPdfExport();

    expect(getSheet('Export as PDF').getByRole('alert')).toHaveTextContent(
      /Couldn’t create the PDF/,
    );
  });
});

describe('as CSV', () => {
  async function startCsvExport() {
    await pressButton('More actions');
    await pressButton(/^Export as CSV/);
    await pressButton('Share the file');
  }

  async function readSharedNames({ adapters: { sharing } }) {
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    return sharing.sharedFiles[0].text.match(/Northwind|Acorn|Birch/g);
  }

  test('the file holds the entries that match the search', async () => {
    const client = await renderTrail();
    await typeText('Search records and values', 'north');

    await startCsvExport();

    expect(await readSharedNames(client)).toEqual(['Northwind']);
  });

  test('the export waits for the history and then continues by itself', async () => {
    const client = await renderTrail({ latestSequence: 3 });

    await startCsvExport();
    expect(screen.getByRole('button', { name: 'Waiting for history…' })).toBeBusy();
    await act(() => receiveAuditEntries(client, [createEntry('Birch')]));

    expect(await readSharedNames(client)).toEqual(['Birch', 'Acorn', 'Northwind']);
  });

  test('Cancel stops an export that is waiting', async () => {
    const client = await renderTrail({ latestSequence: 3 });
    await startCsvExport();

    await pressButton('Cancel');
    await act(() => receiveAuditEntries(client, [createEntry('Birch')]));
    await flushUpdates();

    expect(client.adapters.sharing.sharedFiles).toEqual([]);
  });
});
