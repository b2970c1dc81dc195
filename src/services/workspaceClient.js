import { createApiClient } from '../api/apiClient';
import { createFileStorage } from '../storage/fileStorage';
import { createStorageSlots } from '../storage/storageSlots';
import { readStartupData } from '../storage/workspaceData';
import { createFilesStore } from '../stores/filesStore';
import { createRecordsStore } from '../stores/recordsStore';
import { createSyncStore } from '../stores/syncStore';
import { loadRecords } from '../sync/loadRecords';
import { MAX_PUSH_BATCH_SIZE } from '../sync/push';
import { listUnfinishedUploads } from '../sync/uploads';
import { createTaskQueue } from '../utils/taskQueue';

/**
 * @typedef {object} WorkspaceSession
 * @property {string} serverUrl Without a trailing slash.
 * @property {string} token
 * @property {{ id: string, email: string }} user
 * @property {import('../stores/syncStore').Membership} workspace
 */

/** @typedef {ReturnType<typeof createWorkspaceClient>} WorkspaceClient */

/**
 * Creates all state of one user in one workspace. Services take it as their first parameter.
 *
 * @param {{ adapters: Record<string, any>, session: WorkspaceSession }} options
 */
export function createWorkspaceClient({ adapters, session }) {
  const abortController = new AbortController();
  return {
    adapters,
    session,
    /** Aborted when the workspace closes. */
    abortController,
    /** Set once closing has finished. The storage may then be cleared, or belong to a new client. */
    isClosed: false,
    api: createApiClient({
      serverUrl: session.serverUrl,
      token: session.token,
      workspaceId: session.workspace.id,
      signal: abortController.signal,
    }),
    storageSlots: createStorageSlots(adapters.createStorage, session),
    /** @type {import('../storage/jsonStorage').JsonStorage} Set by `openWorkspace`. */
    storage: null,
    recordsStore: createRecordsStore(),
    syncStore: createSyncStore(session.workspace),
    enqueueTask: createTaskQueue(),
    enqueueSyncCycle: createTaskQueue(),
    pushBatchSize: MAX_PUSH_BATCH_SIZE,
    fileStorage: createFileStorage(adapters, session),
    filesStore: createFilesStore(),
    /** @type {Map<string, Promise<string>>} By `fileKey`. */
    activeDownloads: new Map(),
    enqueueUploadCycle: createTaskQueue(),
    enqueueUploadWrite: createTaskQueue(),
    enqueuePrint: createTaskQueue(),
  };
}

/**
 * Reads the cached counts, settings, sync position and uploads, and starts loading the records.
 *
 * @param {WorkspaceClient} client
 * @returns {Promise<void>} Resolves before the records have loaded.
 */
export async function openWorkspace(client) {
  client.storage = await client.storageSlots.openActive();
  const { summary, checkpoint } = await readStartupData(client.storage);
  if (summary) client.recordsStore.setState({ summary });
  if (checkpoint) {
    client.syncStore.setState({ checkpoint, accessError: checkpoint.membershipError ?? null });
  }
  client.filesStore.setState({ uploads: await client.fileStorage.readUploads() });
  // A failure reaches the screens as the records store's `loadError`.
  loadRecords(client).catch(() => {});
}

/**
 * Stops sync, cancels requests, waits for running writes and refuses later ones.
 *
 * @param {WorkspaceClient} client
 * @returns {Promise<void>}
 */
export async function closeWorkspace(client) {
  client.abortController.abort();
  await client.enqueueSyncCycle(() => {});
  await Promise.allSettled(client.activeDownloads.values());
  await client.enqueueUploadCycle(() => {});
  await client.enqueueUploadWrite(() => {});
  await client.enqueueTask(() => {
    client.isClosed = true;
  });
}

/**
 * Counts what exists only on this device, and would be lost by `clearWorkspace`.
 *
 * @param {WorkspaceClient} client An opened client.
 * @returns {Promise<number>}
 */
export async function countUnsyncedItems(client) {
  await loadRecords(client);
  return client.recordsStore.getState().outbox.size + listUnfinishedUploads(client).length;
}

/**
 * Closes the workspace and removes its data from the device.
 *
 * @param {WorkspaceClient} client
 * @returns {Promise<void>}
 */
export async function clearWorkspace(client) {
  await closeWorkspace(client);
  await client.storageSlots.clearAll();
  await client.fileStorage.clear();
}
