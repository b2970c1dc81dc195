import { createApiClient } from '../api/apiClient';
import { createStorageSlots } from '../storage/storageSlots';
import { readStartupData } from '../storage/workspaceData';
import { createRecordsStore } from '../stores/recordsStore';
import { createSyncStore } from '../stores/syncStore';
import { loadRecords } from '../sync/loadRecords';
import { MAX_PUSH_BATCH_SIZE } from '../sync/push';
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
  };
}

/**
 * Reads the cached counts, settings and sync position, and starts loading the records.
 *
 * @param {WorkspaceClient} client
 * @returns {Promise<void>} Resolves before the records have loaded.
 */
export async function openWorkspace(client) {
  client.storage = await client.storageSlots.openActive();
  const { summary, checkpoint } = await readStartupData(client.storage);
  if (summary) client.recordsStore.setState({ summary });
  if (checkpoint) client.syncStore.setState({ checkpoint });
  // A failure reaches the screens as the records store's `loadError`.
  loadRecords(client).catch(() => {});
}

/**
 * Stops sync, cancels requests and waits for running writes.
 *
 * @param {WorkspaceClient} client
 * @returns {Promise<void>}
 */
export async function closeWorkspace(client) {
  client.abortController.abort();
  await client.enqueueSyncCycle(() => {});
  await client.enqueueTask(() => {});
}

/**
 * Counts what exists only on this device, and would be lost by `clearWorkspace`.
 *
 * @param {WorkspaceClient} client An opened client.
 * @returns {Promise<number>}
 */
export async function countUnsyncedItems(client) {
  await loadRecords(client);
  return client.recordsStore.getState().outbox.size;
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
}
