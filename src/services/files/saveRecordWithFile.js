import { createUpload, findRecordUpload, removeUpload, writeUpload } from '../../sync/uploads';
import { saveRecord } from '../saveRecord';
import { FileError, runFileOperation } from './FileError';
import { checkFileSize } from './fileSize';

/**
 * Saves a document or image with `fileKey: null`, moves the temporary file at `uri` into the app's
 * directory and queues its upload. After a failure, `uri` is still there and nothing is saved.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('../saveRecord').Draft} draft With an `id`, the record's file is replaced.
 * @param {string} uri
 * @returns {Promise<import('../../entities/types').EntityRecord>} Rejects with a `FileError`, or like `saveRecord`.
 */
export async function saveRecordWithFile(client, draft, uri) {
  const { adapters, fileStorage, filesStore } = client;
  const { entityType, id = adapters.createUuid() } = draft;
  const sizeBytes = await checkFileSize(adapters, uri);
  if (sizeBytes === 0) throw new FileError('file_empty', `${uri} has no content`);
  const upload = createUpload(client, { entityType, entityId: id, sizeBytes });
  const values = { ...draft.values, fileKey: null, sizeBytes };

  return client.enqueueUploadWrite(async () => {
    const replacedUpload = findRecordUpload(filesStore.getState().uploads, { id, fileKey: null });
    let record;
    try {
      // The record comes last: a crash can leave an upload without a record, never the reverse.
      await runFileOperation('storage_failed', async () => {
        await fileStorage.copyFile(uri, upload.id);
        await writeUpload(client, upload);
      });
      record = await saveRecord(client, { entityType, id, values });
    } catch (error) {
      await Promise.allSettled([removeUpload(client, upload)]);
      throw error;
    }
    // The save has succeeded, even if a file that is no longer needed cannot be removed.
    await Promise.allSettled([
      adapters.files.remove(uri),
      replacedUpload && removeUpload(client, replacedUpload),
    ]);
    return record;
  });
}
