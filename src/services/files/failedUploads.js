import { updateUpload } from '../../sync/uploadCycle';
import { removeUpload } from '../../sync/uploads';
import { deleteRecord } from '../deleteRecord';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../../stores/filesStore').Upload} Upload */

/**
 * Makes a failed upload pending again, with all of its attempts.
 *
 * @param {WorkspaceClient} client
 * @param {Upload} upload
 * @returns {Promise<void>}
 */
export function retryUpload(client, upload) {
  return updateUpload(client, upload.id, { status: 'pending', refusalCount: 0, errorCode: null });
}

/**
 * Gives up an upload by deleting its record; restoring the record brings the upload back. A
 * requeued upload is only dropped, because its record may have a newer file.
 *
 * @param {WorkspaceClient} client
 * @param {Upload} upload
 * @returns {Promise<void>} Rejects like `deleteRecord`.
 */
export function discardUpload(client, upload) {
  if (upload.isRequeued) return removeUpload(client, upload);
  return deleteRecord(client, { entityType: upload.entityType, id: upload.entityId });
}
