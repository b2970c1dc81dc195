import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createCustomer, createTestWorkspace } from '../../../test/createTestWorkspace';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import {
  addDocument,
  failUploads,
  FILE_CONTENT,
  receiveDocument,
  serveFile,
} from '../../../test/fileFixtures';
import { chooseOption, pressButton } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { rejectLastChange } from '../../../test/serverResponses';
import { deleteRecord } from '../../services/deleteRecord';
import { getRecord } from '../../services/queryRecords';

let client;

const readDocument = ({ id }) => getRecord(client, 'document', id);
const getPdfViewerProps = () => screen.UNSAFE_getByType(client.adapters.PdfViewer).props;

async function renderViewer({ id }) {
  const result = renderScreen('DocumentViewer', { client, params: { id } });
  await waitFor(() => expect(screen.queryByLabelText('Loading')).not.toBeOnTheScreen());
  return result;
}

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('a PDF opens from its local copy', async () => {
  await renderViewer(await addDocument(client));

  expect(client.adapters.files.readText(getPdfViewerProps().uri)).toBe(FILE_CONTENT);
});

test('the current page is shown', async () => {
  await renderViewer(await addDocument(client));

  act(() => getPdfViewerProps().onPageChange({ pageNumber: 2, pageCount: 3 }));

  expect(screen.getByText('Page 2 of 3')).toBeVisible();
});

test('a PDF that cannot be shown is offered to another app', async () => {
  await renderViewer(await addDocument(client));

  act(() => getPdfViewerProps().onError(new Error('Password required')));

  expect(screen.getByText('Can’t show this file')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Open with…' })).toBeVisible();
});

test('a photo is shown as an image', async () => {
  await renderViewer(await addDocument(client, { title: 'Dock', mimeType: 'image/jpeg' }));

  expect(screen.getByRole('img', { name: 'Dock' })).toBeVisible();
});

test('another type is handed to the share sheet', async () => {
  await renderViewer(await addDocument(client, { title: 'Meters', mimeType: 'text/csv' }));

  await pressButton('Open with…');

  expect(client.adapters.sharing.sharedFiles).toMatchObject([{ fileName: 'Meters.csv' }]);
});

test('a double tap on Share opens one share sheet', async () => {
  await renderViewer(await addDocument(client));

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));
  await pressButton('Share');

  expect(client.adapters.sharing.sharedFiles).toHaveLength(1);
});

test('a download shows its progress', async () => {
  client.adapters.files.download = (_url, { onProgress }) => new Promise(() => onProgress(1024));

  await renderViewer(await receiveDocument(client, { sizeBytes: 4096 }));

  expect(screen.getByRole('progressbar', { name: 'Downloading' })).toHaveAccessibilityValue({
    now: 25,
  });
});

test('offline, a file without a local copy is available when online', async () => {
  await renderViewer(await receiveDocument(client));

  expect(screen.getByText('Available when online')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
});

test('a failed download can be tried again', async () => {
  const document = await receiveDocument(client, { mimeType: 'image/png' });
  client.http.handlers[`GET /files/${document.fileKey}`] = () =>
    createErrorResponse(500, 'internal_error');
  await renderViewer(document);
  expect(screen.getByText('This file didn’t open')).toBeVisible();
  serveFile(client);

  await pressButton('Try again');

  expect(await screen.findByRole('img', { name: 'Site survey' })).toBeVisible();
});

test.each([
  ['pending', 'Not uploaded yet'],
  ['failed', 'Upload failed'],
])("another device's %s upload is explained", async (uploadState, expectedTitle) => {
  await renderViewer(await receiveDocument(client, { fileKey: null, uploadState }));

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test("this device's failed upload can be tried again", async () => {
  const document = await addDocument(client);
  await failUploads(client);
  await renderViewer(document);

  await pressButton('Try again');

  expect(readDocument(document).uploadState).toBe('pending');
});

test('a rejected change shows its reason', async () => {
  const document = await addDocument(client);
  await rejectLastChange(client, { code: 'reference_not_found', field: 'customerId' });

  await renderViewer(document);

  expect(screen.getByText(/This choice no longer exists/)).toBeVisible();
});

test('a document is attached to the chosen customer', async () => {
  const customer = await createCustomer(client);
  const document = await addDocument(client);
  await renderViewer(document);

  await chooseOption('Attach to customer', /Northwind Bakery/);

  expect(readDocument(document).customerId).toBe(customer.id);
});

test('deleting closes the viewer', async () => {
  const { navigation } = await renderViewer(await addDocument(client));

  await pressButton('More actions');
  await pressButton('Delete');

  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('a deleted document can be restored', async () => {
  const document = await addDocument(client);
  await deleteRecord(client, document);
  await renderViewer(document);

  await pressButton('Restore');

  expect(readDocument(document).deleted).toBe(false);
});

test('an unknown document is reported as not found', async () => {
  await renderViewer({ id: client.adapters.createUuid() });

  expect(screen.getByText('Record not found')).toBeVisible();
});
