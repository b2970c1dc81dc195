import { createTestWorkspace } from '../../test/createTestWorkspace';
import {
  acceptUploads,
  addDocument,
  addImage,
  computeFileKey,
  countRequests,
} from '../../test/fileFixtures';
import { confirmOutbox, createPullPage } from '../../test/serverResponses';
import { getRecord } from '../services/queryRecords';
import { recoverFromHistoryChange } from './historyRecovery';
import { listOutboxItems } from './outbox';
import { runUploadCycle } from './uploadCycle';
import { listUnfinishedUploads } from './uploads';

let client;

/** Recovers from a server that holds only `page`. */
function recoverHistory(page) {
  client.http.handlers['GET /sync/pull'] = () => ({ data: createPullPage(client, page) });
  return recoverFromHistoryChange(client);
}

/** Returns a page with an uploaded document and its two changes. */
async function uploadDocument() {
  const { id } = await addDocument(client);
  await runUploadCycle(client);
  return {
    records: [getRecord(client, 'document', id)],
    auditEntries: listOutboxItems(client).map(({ change }, index) => ({
      ...change,
      sequence: index + 1,
    })),
  };
}

beforeEach(async () => {
  client = await createTestWorkspace();
  acceptUploads(client);
});

describe("after the server's history has changed", () => {
  test('the file of a lost change is uploaded again', async () => {
    await uploadDocument();
    await confirmOutbox(client);

    await recoverHistory();
    await runUploadCycle(client);

    expect(countRequests(client, 'POST /files')).toBe(2);
    expect(listUnfinishedUploads(client)).toEqual([]);
  });

  test('a file is queued again when its change only reached the restored server', async () => {
    await recoverHistory(await uploadDocument());

    expect(listUnfinishedUploads(client)).toHaveLength(1);
  });

  test('a file whose change is in the backup is not queued', async () => {
    const backup = await uploadDocument();
    await confirmOutbox(client);

    await recoverHistory(backup);

    expect(listUnfinishedUploads(client)).toEqual([]);
  });

  test("uploading an earlier picture again does not make it the image's file", async () => {
    const { id } = await addImage(client, { content: 'old' });
    await runUploadCycle(client);
    await confirmOutbox(client);
    await addImage(client, { id, content: 'new' });

    await recoverHistory();
    await runUploadCycle(client);

    expect(getRecord(client, 'image', id).fileKey).toBe(computeFileKey('new'));
  });
});
