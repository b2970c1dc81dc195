import { getRetryDelay } from './backoff';
import { loadRecords } from './loadRecords';
import { listSendableUploads, runUploadCycle } from './uploadCycle';
import { removeObsoleteUploads } from './uploads';

/**
 * Sends pending uploads until the workspace is closed, with backoff while any remain. A new upload,
 * "Sync now" and a restored connection end the wait.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 */
export function startUploads(client) {
  const { filesStore, recordsStore, syncStore } = client;
  const { signal } = client.abortController;

  let timer = null;
  let isRunning = false;
  let failureCount = 0;
  let sendableCount = 0;

  const canSend = () =>
    !signal.aborted && !syncStore.getState().accessError && listSendableUploads(client).length > 0;

  async function requestCycle() {
    if (isRunning || !canSend()) return;
    clearTimeout(timer);
    isRunning = true;
    // After a storage failure the upload is still pending, and is retried like any other.
    await runUploadCycle(client).catch(() => {});
    isRunning = false;
    failureCount = canSend() ? failureCount + 1 : 0;
    if (failureCount > 0) timer = setTimeout(requestCycle, getRetryDelay(failureCount));
  }

  function detectNewUploads() {
    const previousCount = sendableCount;
    sendableCount = listSendableUploads(client).length;
    if (sendableCount > previousCount) requestCycle();
  }

  const unsubscribeFunctions = [
    filesStore.subscribe(detectNewUploads),
    recordsStore.subscribe(detectNewUploads),
    syncStore.subscribe((state, previousState) => {
      const isReconnected = state.connection === 'online' && previousState.connection !== 'online';
      if (isReconnected || state.requestCount > previousState.requestCount) requestCycle();
    }),
  ];
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  });

  detectNewUploads();
  // An obsolete upload only takes space, and the next start tries again.
  loadRecords(client)
    .then(() => removeObsoleteUploads(client))
    .catch(() => {});
}
