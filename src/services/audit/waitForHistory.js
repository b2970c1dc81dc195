import { selectIsHistoryComplete } from '../../stores/syncStore';

/**
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {AbortSignal} signal
 * @returns {Promise<void>} Resolves once the history is complete, or when `signal` aborts.
 */
export async function waitForHistory({ syncStore }, signal) {
  if (selectIsHistoryComplete(syncStore.getState())) return;
  let unsubscribe;
  await new Promise((resolve) => {
    signal.addEventListener('abort', resolve);
    unsubscribe = syncStore.subscribe((state) => {
      if (selectIsHistoryComplete(state)) resolve();
    });
  });
  unsubscribe();
}
