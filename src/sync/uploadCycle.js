import { postFile } from '../api/filesApi';
import { getFieldDefinition } from '../entities';
import { trackTransfer } from '../stores/filesStore';
import { loadRecords } from './loadRecords';
import { appendChange, isFailed } from './outbox';
import { runTransaction } from './transaction';
import { getUploadRow, listUnfinishedUploads, writeUpload } from './uploads';

export const MAX_REFUSAL_COUNT = 5;

/** These concern the session or the server's load, not the file. */
const TRANSIENT_STATUSES = [401, 403, 408, 429, 503];
const PAYLOAD_TOO_LARGE_STATUS = 413;

/** @typedef {import('../services/workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../stores/filesStore').Upload} Upload */

/** Returns the error code of a refusal, and `null` for a failure that says nothing about the file. */
function getRefusalCode({ code, status }) {
  // A proxy's own size limit has no protocol body, and is a refusal nonetheless.
  if (status === PAYLOAD_TOO_LARGE_STATUS) return 'payload_too_large';
  return status && code !== 'offline' && !TRANSIENT_STATUSES.includes(status) ? code : null;
}

/** Appends the change that tells other devices the outcome. Resolves to `false` when it must wait. */
function updateUploadRecord(client, { entityType, entityId, status, fileKey }) {
  return runTransaction(client, (transaction) => {
    const { record, items } = transaction.getRow(entityType, entityId);
    // A new change would replace the failed ones, which the user has yet to fix.
    if (items.some(isFailed)) return false;
    if (record?.fileKey !== null) return true;

    const oldValues = {};
    const newValues = {};
    for (const [name, value] of Object.entries({ fileKey, uploadState: status })) {
      if (!getFieldDefinition(entityType, name) || record[name] === value) continue;
      oldValues[name] = record[name];
      newValues[name] = value;
    }
    if (Object.keys(newValues).length > 0) {
      appendChange(transaction, { entityType, entityId, action: 'update', oldValues, newValues });
    }
    return true;
  });
}

/**
 * Applies `values` to an upload, unless it has been removed, and a new status also to its record.
 *
 * @param {WorkspaceClient} client
 * @param {string} uploadId
 * @param {Partial<Upload>} values
 * @returns {Promise<void>}
 */
export function updateUpload(client, uploadId, values) {
  return client.enqueueUploadWrite(async () => {
    const upload = client.filesStore.getState().uploads.find(({ id }) => id === uploadId);
    if (!upload) return;
    const newUpload = { ...upload, ...values };
    if (newUpload.status !== upload.status && !upload.isRequeued) {
      // The key precedes the record, which finds its local copy by it. The status follows the
      // record, so that a crash in between repeats the upload.
      await writeUpload(client, { ...upload, fileKey: newUpload.fileKey });
      const isRecordUpdated = await updateUploadRecord(client, newUpload);
      if (!isRecordUpdated && newUpload.status === 'uploaded') return;
    }
    await writeUpload(client, newUpload);
  });
}

async function sendUpload(client, { id, sizeBytes, refusalCount }) {
  const uri = await client.fileStorage.getUri(id);
  if (!uri) return updateUpload(client, id, { status: 'failed', errorCode: 'file_missing' });

  const formPart = await client.adapters.files.createFormPart(uri);
  let fileKey;
  try {
    fileKey = await trackTransfer(client.filesStore, id, (onProgress) =>
      postFile(client.api, { formPart, sizeBytes, onProgress }),
    );
  } catch (error) {
    const errorCode = getRefusalCode(error);
    // The upload stays pending. Later ones still get their turn: a server that refuses a large
    // body early can look like a lost connection.
    if (!errorCode) return undefined;
    const status = refusalCount + 1 >= MAX_REFUSAL_COUNT ? 'failed' : 'pending';
    return updateUpload(client, id, { status, errorCode, refusalCount: refusalCount + 1 });
  }
  return updateUpload(client, id, { status: 'uploaded', fileKey, errorCode: null });
}

/**
 * @param {WorkspaceClient} client
 * @returns {Upload[]} The pending uploads, except those of records with a failed change.
 */
export function listSendableUploads(client) {
  return listUnfinishedUploads(client).filter(
    (upload) => upload.status === 'pending' && !getUploadRow(client, upload).items.some(isFailed),
  );
}

/**
 * Tries each pending upload once, oldest first. Cycles run one at a time, beside record sync.
 *
 * @param {WorkspaceClient} client
 * @returns {Promise<void>} Rejects only when device storage fails.
 */
export function runUploadCycle(client) {
  return client.enqueueUploadCycle(async () => {
    await loadRecords(client);
    const attemptedIds = new Set();
    while (!client.abortController.signal.aborted) {
      const upload = listSendableUploads(client).find(({ id }) => !attemptedIds.has(id));
      if (!upload) return;
      attemptedIds.add(upload.id);
      await sendUpload(client, upload);
    }
  });
}
