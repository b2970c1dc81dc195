import { createStore } from 'zustand/vanilla';

/**
 * A file that was added on this device. A finished upload is kept, because it maps the `fileKey` to
 * the local copy.
 *
 * @typedef {object} Upload
 * @property {string} id Also names the local copy.
 * @property {'document' | 'image'} entityType
 * @property {string} entityId
 * @property {number} sizeBytes
 * @property {string} createdAt
 * @property {'pending' | 'failed' | 'uploaded'} status
 * @property {string | null} fileKey Set once the server has stored the file.
 * @property {number} refusalCount
 * @property {string | null} errorCode The reason of the last refusal.
 * @property {boolean} isRequeued Sent again after `history_changed`; its key is already in a change.
 */

/**
 * @typedef {object} FilesState
 * @property {Upload[]} uploads Oldest first.
 * @property {Record<string, number>} transferredBytes Of running transfers, by upload id or `fileKey`.
 */

/** @returns {import('zustand/vanilla').StoreApi<FilesState>} */
export function createFilesStore() {
  return createStore(() => ({ uploads: [], transferredBytes: {} }));
}

/**
 * Publishes the progress of `transfer` under `fileId` while it runs.
 *
 * @template T
 * @param {import('zustand/vanilla').StoreApi<FilesState>} filesStore
 * @param {string} fileId
 * @param {(onProgress: (byteCount: number) => void) => Promise<T>} transfer
 * @returns {Promise<T>}
 */
export async function trackTransfer(filesStore, fileId, transfer) {
  let isRunning = true;
  try {
    return await transfer((byteCount) => {
      // A throttled progress event can arrive after the response.
      if (!isRunning) return;
      filesStore.setState(({ transferredBytes }) => ({
        transferredBytes: { ...transferredBytes, [fileId]: byteCount },
      }));
    });
  } finally {
    isRunning = false;
    const transferredBytes = { ...filesStore.getState().transferredBytes };
    delete transferredBytes[fileId];
    filesStore.setState({ transferredBytes });
  }
}
