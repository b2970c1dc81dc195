import { getRetryDelay } from './backoff';
import { openLiveConnection } from './liveConnection';
import { startUploads } from './startUploads';
import { ACCESS_ERROR_CODES, runSyncCycle } from './syncCycle';

const POLL_INTERVAL_MS = 20_000;

/**
 * Syncs until the workspace is closed: on save, foreground, reconnect and change notification,
 * with backoff after a failure, and by polling while there is no live connection.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 */
export function startSync(client) {
  const { adapters, recordsStore, syncStore } = client;
  const { signal } = client.abortController;
  if (signal.aborted) return;

  let timer = null;
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let notifiedSequence = 0;

  const liveConnection = openLiveConnection(client, {
    onConnectionChange: requestCycle,
    async onSequence(sequence) {
      notifiedSequence = sequence;
      // A running cycle usually pulls this sequence, above all after the device's own push.
      await client.enqueueSyncCycle(() => {});
      if (notifiedSequence !== syncStore.getState().checkpoint.latestSequence) requestCycle();
    },
  });

  async function requestCycle() {
    isRequested = true;
    if (isRunning) return;
    clearTimeout(timer);
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      try {
        await runSyncCycle(client);
        failureCount = 0;
      } catch {
        // The cycle has put the failure in the sync store.
        failureCount += 1;
      }
    }
    isRunning = false;
    scheduleNextCycle();
  }

  function scheduleNextCycle() {
    if (signal.aborted) return;
    if (ACCESS_ERROR_CODES.includes(syncStore.getState().errorCode)) liveConnection.close();
    else if (failureCount > 0) timer = setTimeout(requestCycle, getRetryDelay(failureCount));
    else if (!liveConnection.isConnected()) timer = setTimeout(requestCycle, POLL_INTERVAL_MS);
  }

  function reconnect() {
    liveConnection.reconnect();
    requestCycle();
  }

  const unsubscribeFunctions = [
    // The server can be reachable on a network without internet, so a request decides either way.
    adapters.network.subscribe(reconnect),
    adapters.appState.subscribe((isForeground) => {
      if (isForeground) reconnect();
    }),
    recordsStore.subscribe((state, previousState) => {
      if (state.summary.pendingCount > previousState.summary.pendingCount) requestCycle();
    }),
    syncStore.subscribe((state, previousState) => {
      if (state.requestCount > previousState.requestCount) reconnect();
    }),
  ];
  signal.addEventListener('abort', () => {
    clearTimeout(timer);
    liveConnection.close();
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
  });
  requestCycle();
  startUploads(client);
}

/**
 * Makes a started sync reconnect and run a cycle now, whatever its backoff.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 */
export function requestSync(client) {
  client.syncStore.setState(({ requestCount }) => ({ requestCount: requestCount + 1 }));
}
