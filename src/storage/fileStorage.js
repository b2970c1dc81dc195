import { createJsonStorage } from './jsonStorage';
import { getWorkspaceStorageName } from './storageSlots';

/** @typedef {import('../stores/filesStore').Upload} Upload */

/**
 * A workspace's local files and its uploads. Both are outside the storage slots, so they outlive a
 * recovery from `history_changed`. A `fileId` is an upload's id, or a download's `fileKey`.
 *
 * @param {Pick<import('../platform/createPhoneAdapters').Adapters, 'files' | 'createStorage'>} adapters
 * @param {Parameters<typeof getWorkspaceStorageName>[0]} session
 */
export function createFileStorage({ files, createStorage }, session) {
  const name = getWorkspaceStorageName(session);
  const uploadStorage = createJsonStorage(createStorage(`${name}-uploads`));
  const directory = `files/${name}`;
  // iOS appends ".png" to the URI of an image that has no extension.
  const getPath = (fileId) => `${directory}/${fileId}.bin`;

  return {
    /** @type {(fileId: string) => Promise<string | null>} */
    getUri: (fileId) => files.getUri(getPath(fileId)),
    /** @type {(uri: string, fileId: string) => Promise<void>} */
    copyFile: (uri, fileId) => files.copy(uri, getPath(fileId)),
    /** @type {(uri: string, fileId: string) => Promise<void>} */
    moveFile: (uri, fileId) => files.move(uri, getPath(fileId)),
    /** @returns {Promise<Upload[]>} Oldest first. */
    async readUploads() {
      const uploads = await uploadStorage.read(await uploadStorage.listKeys());
      return uploads.sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
    },
    /** @type {(upload: Upload) => Promise<void>} */
    writeUpload: (upload) => uploadStorage.write([[upload.id, upload]]),
    /** @param {Upload} upload Removed together with its file. */
    async removeUpload(upload) {
      const uri = await files.getUri(getPath(upload.id));
      if (uri) await files.remove(uri);
      await uploadStorage.remove([upload.id]);
    },
    async clear() {
      await files.removeDirectory(directory);
      await files.removeSharedFiles();
      await uploadStorage.clear();
    },
  };
}
