import { createTestWorkspace, restartWorkspace } from '../../../test/createTestWorkspace';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import {
  acceptUploads,
  addDocument,
  addImage,
  countRequests,
  FILE_CONTENT,
  receiveDocument,
  serveFile,
} from '../../../test/fileFixtures';
import { runUploadCycle } from '../../sync/uploadCycle';
import { getRecord } from '../queryRecords';
import { loadImageDataUri, loadRecordFile } from './recordFiles';

let client;
const readFile = async (record) =>
  client.adapters.files.readText(await loadRecordFile(client, record));

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('the device that added a file keeps the same copy after the upload', async () => {
  const document = await addDocument(client);
  const uri = await loadRecordFile(client, document);
  acceptUploads(client);

  await runUploadCycle(client);

  expect(await loadRecordFile(client, getRecord(client, 'document', document.id))).toBe(uri);
});

test('a download names the session and the workspace', async () => {
  serveFile(client);

  await loadRecordFile(client, await receiveDocument(client));

  expect(client.http.requests.at(-1).headers).toEqual({
    Authorization: 'Bearer session-token',
    'X-Workspace-Id': client.session.workspace.id,
  });
});

test('a downloaded file opens offline after a restart', async () => {
  const document = await receiveDocument(client);
  serveFile(client);
  await loadRecordFile(client, document);

  client = await restartWorkspace(client);

  expect(await readFile(document)).toBe(FILE_CONTENT);
});

test('concurrent calls share one download', async () => {
  const document = await receiveDocument(client);
  serveFile(client);

  await Promise.all([readFile(document), readFile(document)]);

  expect(countRequests(client, 'GET /files')).toBe(1);
});

test('a file without a local copy is unavailable offline', async () => {
  await expect(readFile(await receiveDocument(client))).rejects.toMatchObject({ code: 'offline' });
});

test('a file that its device has not uploaded is reported as such', async () => {
  const document = await receiveDocument(client, { fileKey: null, uploadState: 'pending' });

  await expect(readFile(document)).rejects.toMatchObject({ code: 'file_not_uploaded' });
});

test('a 404 says that the server lacks the file', async () => {
  const document = await receiveDocument(client);
  client.http.handlers[`GET /files/${document.fileKey}`] = () =>
    createErrorResponse(404, 'not_found');

  await expect(readFile(document)).rejects.toMatchObject({ code: 'file_not_on_server' });
});

test('content that does not match the file key is not kept', async () => {
  const document = await receiveDocument(client);
  client.http.handlers[`GET /files/${document.fileKey}`] = () => ({ data: '<html>' });

  await expect(readFile(document)).rejects.toMatchObject({ code: 'download_failed' });
  expect(client.adapters.files.contents.size).toBe(0);
});

test.each([
  ['89504e470d0a1a0a00', 'data:image/png;base64,iVBORw0KGgoA'],
  ['ffd8ff', 'data:image/jpeg;base64,/9j/'],
])('the data URI of bytes %s names their format', async (hex, expectedUri) => {
  const image = await addImage(client, { content: Buffer.from(hex, 'hex') });

  expect(await loadImageDataUri(client, image)).toBe(expectedUri);
});
