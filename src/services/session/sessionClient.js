import { createApiClient } from '../../api/apiClient';
import { createSessionStorage } from '../../storage/sessionStorage';
import { createSessionStore, SIGNED_OUT_STATE } from '../../stores/sessionStore';
import { listUnfinishedUploads } from '../../sync/uploads';
import { closeWorkspace } from '../workspaceClient';

/**
 * @typedef {ReturnType<typeof createSessionClient>} SessionClient
 * @typedef {import('../../stores/sessionStore').SessionState} SessionState
 */

/**
 * Creates the storage and the store of a device's session. Every session service takes the result
 * as its first parameter.
 * @param {object} adapters
 */
export function createSessionClient(adapters) {
  return {
    adapters,
    storage: createSessionStorage(adapters),
    store: createSessionStore(adapters.defaultServerUrl),
  };
}

/**
 * Updates the state and writes it to device storage.
 * @param {SessionClient} session
 * @param {Partial<SessionState>} values
 * @returns {Promise<void>}
 */
export function saveSession(session, values) {
  session.store.setState(values);
  return session.storage.writeSession(session.store.getState());
}

/**
 * @param {SessionClient} session
 * @returns {Promise<void>}
 */
export async function closeOpenWorkspace(session) {
  const { workspaceClient } = session.store.getState();
  if (workspaceClient) await closeWorkspace(workspaceClient);
}

/**
 * Forgets the token and the user, and closes the open workspace. Its data stays on the device.
 * @param {SessionClient} session
 * @param {{ reason: 'expired' | 'signedOut', unsyncedCount: number }} outcome shown on Sign-in
 * @returns {Promise<void>}
 */
export async function endSession(session, outcome) {
  const { user } = session.store.getState();
  await Promise.all([
    closeOpenWorkspace(session),
    session.storage.removeToken(),
    saveSession(session, { ...SIGNED_OUT_STATE, endedSession: { ...outcome, email: user.email } }),
  ]);
}

/** Reads the cached counts, because a 401 can arrive before the outbox has loaded. */
function getCachedUnsyncedCount(client) {
  const { pendingCount, failedCount } = client.recordsStore.getState().summary;
  return pendingCount + failedCount + listUnfinishedUploads(client).length;
}

/**
 * Ends the session when the server refuses its token in a call of `api`.
 * @param {SessionClient} session
 * @param {import('axios').AxiosInstance} api
 */
export function endSessionOnUnauthorized(session, api) {
  const { token } = session.store.getState();

  api.interceptors.response.use(null, (error) => {
    const state = session.store.getState();
    if (error.code === 'unauthorized' && token && token === state.token) {
      const unsyncedCount = state.workspaceClient
        ? getCachedUnsyncedCount(state.workspaceClient)
        : 0;
      // Not awaited, because closing the workspace waits for this very call. After a failed write
      // the next start restores the token, and the server refuses it again.
      endSession(session, { reason: 'expired', unsyncedCount }).catch(() => {});
    }
    throw error;
  });
}

/**
 * Creates an API client for the calls that belong to no workspace.
 * @param {SessionClient} session
 * @returns {import('axios').AxiosInstance}
 */
export function createSessionApi(session) {
  const { serverUrl, token } = session.store.getState();
  const api = createApiClient({ serverUrl, token });
  endSessionOnUnauthorized(session, api);
  return api;
}
