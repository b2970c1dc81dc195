import { updateUpload } from '../../sync/uploadCycle';

/** @typedef {import('../../stores/filesStore').Upload} Upload */

/**
 * Makes a failed upload pending again, with all of its attempts.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {Upload} upload
 * @returns {Promise<void>}
 */
export function retryUpload(client, upload) {
  return updateUpload(client, upload.id, { status: 'pending', refusalCount: 0, errorCode: null });
}

/**
 * @param {Upload} upload A failed one.
 * @param {import('i18next').TFunction} t
 * @returns {string}
 */
export function describeUploadFailure({ errorCode, refusalCount }, t) {
  if (errorCode === 'file_missing') return t('errors.file_missing');
  if (errorCode === 'payload_too_large') return t('documents.upload.tooLarge');
  return t('documents.upload.refused', { count: refusalCount });
}
