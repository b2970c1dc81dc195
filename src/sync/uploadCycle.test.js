import { createTestWorkspace, restartWorkspace } from '../../test/createTestWorkspace';
import { createErrorResponse, createTimeoutError } from '../../test/fakes/createFakeHttp';
import {
  acceptUploads,
  addDocument,
  addImage,
  computeFileKey,
  countRequests,
  failUploads,
  FILE_CONTENT,
  refuseUploads,
} from '../../test/fileFixtures';
import { confirmOutbox, rejectLastChange } from '../../test/serverResponses';
import { deleteRecord, restoreRecord } from '../services/deleteRecord';
import { discardChanges } from '../services/failedChanges';
import { retryUpload } from '../services/files/failedUploads';
import { getRecord } from '../services/queryRecords';
import { clearWorkspace, countUnsyncedItems } from '../services/workspaceClient';
import { listOutboxItems } from './outbox';
import { runUploadCycle } from './uploadCycle';
import { listUnfinishedUploads, removeObsoleteUploads } from './uploads';

let client;
const readRecord = ({ entityType, id }) => getRecord(client, entityType, id);

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('an upload is followed by a change that sets the file key and the state', async () => {
  await addDocument(client);
  acceptUploads(client);

  await runUploadCycle(client);

  expect(listOutboxItems(client).at(-1).change).toMatchObject({
    action: 'update',
    oldValues: { fileKey: null, uploadState: 'pending' },
    newValues: { fileKey: computeFileKey(FILE_CONTENT), uploadState: 'uploaded' },
  });
});

test('an image gets only the file key', async () => {
  await addImage(client, { content: 'logo' });
  acceptUploads(client);

  await runUploadCycle(client);

  const { newValues } = listOutboxItems(client).at(-1).change;
  expect(newValues).toEqual({ fileKey: computeFileKey('logo') });
});

test('a finished upload is not sent again', async () => {
  await addDocument(client);
  acceptUploads(client);

  await runUploadCycle(client);
  await runUploadCycle(client);

  expect(countRequests(client, 'POST /files')).toBe(1);
});

test('a pending upload survives a restart', async () => {
  const document = await addDocument(client);
  client = await restartWorkspace(client);
  acceptUploads(client);

  await runUploadCycle(client);

  expect(readRecord(document).fileKey).toBe(computeFileKey(FILE_CONTENT));
});

test.each([0, 1, 2])(
  'an upload completes after storage write %i of its result fails',
  async (after) => {
    const document = await addDocument(client);
    acceptUploads(client);
    client.adapters.storage.failWrites({ after, count: 1 });
    await expect(runUploadCycle(client)).rejects.toThrow();
    client = await restartWorkspace(client);
    acceptUploads(client);

    await runUploadCycle(client);

    expect(readRecord(document).uploadState).toBe('uploaded');
    expect(listUnfinishedUploads(client)).toEqual([]);
  },
);

test.each([
  ['being offline', undefined],
  ['a timeout', () => Promise.reject(createTimeoutError())],
  ['a captive portal', () => ({ data: '<html>' })],
  ['a gateway error', () => ({ status: 502, data: 'Bad Gateway' })],
  ['a busy server', () => createErrorResponse(503, 'service_unavailable')],
  ['an expired session', () => createErrorResponse(401, 'unauthorized')],
])('%s is not a refusal', async (_cause, handler) => {
  await addDocument(client);
  client.http.handlers['POST /files'] = handler;

  await runUploadCycle(client);

  expect(listUnfinishedUploads(client)).toMatchObject([{ status: 'pending', refusalCount: 0 }]);
});

test("a proxy's 413 is a refusal", async () => {
  await addDocument(client);
  client.http.handlers['POST /files'] = () => ({ status: 413, data: '<html>' });

  await runUploadCycle(client);

  expect(listUnfinishedUploads(client)).toMatchObject([
    { status: 'pending', refusalCount: 1, errorCode: 'payload_too_large' },
  ]);
});

test('five refusals mark the document failed', async () => {
  const document = await addDocument(client);

  await failUploads(client);

  expect(countRequests(client, 'POST /files')).toBe(5);
  expect(readRecord(document).uploadState).toBe('failed');
});

test('a failed upload waits for the user', async () => {
  const document = await addDocument(client);
  await failUploads(client);
  acceptUploads(client);

  await runUploadCycle(client);

  expect(readRecord(document).uploadState).toBe('failed');
});

test('trying again uploads a failed file', async () => {
  const document = await addDocument(client);
  await failUploads(client);
  acceptUploads(client);

  await retryUpload(client, listUnfinishedUploads(client)[0]);
  await runUploadCycle(client);

  expect(readRecord(document).uploadState).toBe('uploaded');
});

test('a refused file does not hold up the next one', async () => {
  await addDocument(client);
  await addImage(client);
  refuseUploads(client);

  await runUploadCycle(client);

  expect(countRequests(client, 'POST /files')).toBe(2);
});

test('an upload whose local file is gone fails at once', async () => {
  await addDocument(client);
  client.adapters.files.contents.clear();

  await runUploadCycle(client);

  expect(listUnfinishedUploads(client)).toMatchObject([
    { status: 'failed', errorCode: 'file_missing' },
  ]);
});

test('the file of a deleted document is not sent', async () => {
  await deleteRecord(client, await addDocument(client));

  await runUploadCycle(client);

  expect(countRequests(client, 'POST /files')).toBe(0);
});

test('restoring a document resumes its upload', async () => {
  const document = await addDocument(client);
  await deleteRecord(client, document);
  await removeObsoleteUploads(client);
  await restoreRecord(client, document);
  acceptUploads(client);

  await runUploadCycle(client);

  expect(readRecord(document).uploadState).toBe('uploaded');
});

test('a change that fails during the upload is kept for the user to fix', async () => {
  await addDocument(client);
  client.http.handlers['POST /files'] = async () => {
    await rejectLastChange(client, { code: 'reference_not_found', field: 'customerId' });
    return { data: { fileKey: computeFileKey(FILE_CONTENT) } };
  };

  await runUploadCycle(client);

  expect(listOutboxItems(client)).toMatchObject([{ status: 'failed' }]);
  expect(listUnfinishedUploads(client)).toMatchObject([{ status: 'pending' }]);
});

test('a picture that is replaced during its upload does not become the file', async () => {
  const image = await addImage(client, { content: 'old' });
  client.http.handlers['POST /files'] = async () => {
    await addImage(client, { id: image.id, content: 'new' });
    acceptUploads(client);
    return { data: { fileKey: computeFileKey('old') } };
  };

  await runUploadCycle(client);

  expect(readRecord(image).fileKey).toBe(computeFileKey('new'));
});

test('the file of a discarded document is removed', async () => {
  await addDocument(client);
  await discardChanges(client, [await rejectLastChange(client)]);

  await removeObsoleteUploads(client);

  expect(client.adapters.files.contents.size).toBe(0);
});

test('a file that is not uploaded counts as unsynced', async () => {
  await addDocument(client);
  await confirmOutbox(client);

  expect(await countUnsyncedItems(client)).toBe(1);
});

test('clearing a workspace removes its files and uploads', async () => {
  await addDocument(client);

  await clearWorkspace(client);

  expect(client.adapters.files.contents.size).toBe(0);
  expect(await client.fileStorage.readUploads()).toEqual([]);
});

test("clearing a workspace keeps another workspace's files", async () => {
  await addDocument(await createTestWorkspace({ adapters: client.adapters }));

  await clearWorkspace(client);

  expect(client.adapters.files.contents.size).toBe(1);
});
