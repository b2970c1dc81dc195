import { randomBytes } from 'node:crypto';

import { createAccount } from '../../dev/backend/accounts';
import { callApi } from '../../dev/backend/api';
import { pullWorkspace } from '../../dev/backend/changes';
import { waitUntil } from '../../dev/backend/waitUntil';
import { MAX_FILE_SIZE_BYTES } from '../../src/services/files/fileSize';
import { loadRecordFile } from '../../src/services/files/recordFiles';
import { getRecord } from '../../src/services/queryRecords';
import { closeWorkspace, countUnsyncedItems } from '../../src/services/workspaceClient';
import { startSync } from '../../src/sync/startSync';
import { runUploadCycle } from '../../src/sync/uploadCycle';
import { createCustomer } from '../createTestWorkspace';
import { addDocument, computeFileKey } from '../fileFixtures';
import { getSharedBackend } from '../support/getSharedBackend';
import { openDevice, syncDevices } from '../support/openDevice';

let account;
let device;

async function uploadDocument(content) {
  const { id } = await addDocument(device, { content });
  await runUploadCycle(device);
  await syncDevices(device);
  return getRecord(device, 'document', id);
}

beforeEach(async () => {
  account = await createAccount(getSharedBackend());
  device = await openDevice(account);
});

test('another device downloads the bytes that were uploaded', async () => {
  const content = randomBytes(300_000);
  const { id } = await uploadDocument(content);
  const otherDevice = await openDevice(account);

  const uri = await loadRecordFile(otherDevice, getRecord(otherDevice, 'document', id));

  expect(otherDevice.adapters.files.contents.get(uri).equals(content)).toBe(true);
});

test('the server accepts the largest file that the device accepts', async () => {
  const document = await uploadDocument(Buffer.alloc(MAX_FILE_SIZE_BYTES));

  expect(document.uploadState).toBe('uploaded');
});

test("another workspace's file key downloads nothing", async () => {
  const document = await uploadDocument('contract');
  const otherDevice = await openDevice(await createAccount(getSharedBackend()));

  await expect(loadRecordFile(otherDevice, document)).rejects.toMatchObject({
    code: 'file_not_on_server',
  });
});

test('three edits and a photo from an expired session sync once, under their author', async () => {
  for (const code of ['C1', 'C2', 'C3']) await createCustomer(device, { code });
  await addDocument(device, { title: 'Dock', mimeType: 'image/jpeg', content: 'photo' });
  await callApi(account, 'POST', '/auth/logout');
  await expect(syncDevices(device)).rejects.toMatchObject({ status: 401 });
  await runUploadCycle(device);
  await closeWorkspace(device);

  const { email, password } = account;
  const { token } = await callApi(getSharedBackend(), 'POST', '/auth/login', { email, password });
  const signedInDevice = await openDevice({ ...account, token }, device.adapters);
  startSync(signedInDevice);
  await waitUntil(async () => (await countUnsyncedItems(signedInDevice)) === 0, {
    description: 'an empty outbox and upload queue',
  });
  await closeWorkspace(signedInDevice);

  const { auditEntries } = await pullWorkspace({ ...account, token });
  const userId = account.user.id;
  expect(
    auditEntries.filter(({ entityType }) => ['customer', 'document'].includes(entityType)),
  ).toMatchObject([
    { userId, newValues: { code: 'C1' } },
    { userId, newValues: { code: 'C2' } },
    { userId, newValues: { code: 'C3' } },
    { userId, newValues: { title: 'Dock' } },
    { userId, newValues: { fileKey: computeFileKey('photo') } },
  ]);
});
