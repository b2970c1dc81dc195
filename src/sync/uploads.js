import { getTable } from '../stores/recordsStore';

/** @typedef {import('../services/workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../stores/filesStore').Upload} Upload */

/**
 * @param {WorkspaceClient} client
 * @param {Pick<Upload, 'entityType' | 'entityId' | 'sizeBytes'> & Partial<Upload>} values
 * @returns {Upload}
 */
export function createUpload({ adapters }, values) {
  return {
    id: adapters.createUuid(),
    createdAt: new Date(adapters.clock.now()).toISOString(),
    status: 'pending',
    fileKey: null,
    refusalCount: 0,
    errorCode: null,
    isRequeued: false,
    ...values,
  };
}

/**
 * @param {WorkspaceClient} client
 * @param {Upload} upload
 * @returns {import('../stores/recordRow').RecordRow}
 */
export function getUploadRow(client, { entityType, entityId }) {
  return getTable(client.recordsStore.getState().tables, entityType).getRow(entityId);
}

/**
 * Lists the pending and failed uploads. That of a deleted record is left out until the record is
 * restored, so a file that was added by mistake does not leave the device.
 *
 * @param {WorkspaceClient} client
 * @returns {Upload[]} Oldest first.
 */
export function listUnfinishedUploads(client) {
  return client.filesStore.getState().uploads.filter((upload) => {
    if (upload.status === 'uploaded') return false;
    const { record } = getUploadRow(client, upload);
    if (!record) return false;
    return upload.isRequeued || (record.fileKey === null && !record.deleted);
  });
}

/**
 * @param {Upload[]} uploads
 * @param {{ id: string, fileKey: string | null }} record
 * @returns {Upload | undefined} The upload of the record's current file, if this device added it.
 */
export function findRecordUpload(uploads, { id, fileKey }) {
  return uploads.findLast((upload) =>
    fileKey
      ? upload.fileKey === fileKey
      : upload.entityId === id && upload.status !== 'uploaded' && !upload.isRequeued,
  );
}

/**
 * Adds `upload`, or replaces the one with its id.
 *
 * @param {WorkspaceClient} client
 * @param {Upload} upload
 * @returns {Promise<void>}
 */
export async function writeUpload({ fileStorage, filesStore }, upload) {
  await fileStorage.writeUpload(upload);
  filesStore.setState(({ uploads }) => ({
    uploads: uploads.some(({ id }) => id === upload.id)
      ? uploads.map((candidate) => (candidate.id === upload.id ? upload : candidate))
      : [...uploads, upload],
  }));
}

/**
 * Removes `upload` and its local file.
 *
 * @param {WorkspaceClient} client
 * @param {Upload} upload
 * @returns {Promise<void>}
 */
export async function removeUpload({ fileStorage, filesStore }, upload) {
  filesStore.setState(({ uploads }) => ({ uploads: uploads.filter(({ id }) => id !== upload.id) }));
  await fileStorage.removeUpload(upload);
}

/**
 * Removes the unfinished uploads whose record was discarded, or got a file from another device.
 *
 * @param {WorkspaceClient} client With loaded records.
 * @returns {Promise<void>}
 */
export function removeObsoleteUploads(client) {
  return client.enqueueUploadWrite(async () => {
    for (const upload of client.filesStore.getState().uploads) {
      const isAwaited = getUploadRow(client, upload).record?.fileKey === null;
      if (!upload.fileKey && !isAwaited) await removeUpload(client, upload);
    }
  });
}

/**
 * Queues the local files that the changes of `items` refer to, for a server that lost them in a restore.
 *
 * @param {WorkspaceClient} client
 * @param {import('../stores/recordRow').OutboxItem[]} items
 * @returns {Promise<void>}
 */
export async function requeueUploads(client, items) {
  for (const { change } of items) {
    const { entityType, entityId } = change;
    const { fileKey } = change.newValues;
    if (!fileKey) continue;
    const { uploads } = client.filesStore.getState();
    const id = findRecordUpload(uploads, { id: entityId, fileKey })?.id ?? fileKey;
    const uri = await client.fileStorage.getUri(id);
    if (!uri) continue;
    const sizeBytes = await client.adapters.files.getSize(uri);
    const values = { id, entityType, entityId, sizeBytes, fileKey, isRequeued: true };
    await writeUpload(client, createUpload(client, values));
  }
}
