import { selectInitialWorkspace, SIGNED_OUT_STATE } from '../../stores/sessionStore';
import { connectWorkspace, openWorkspaceClient } from './switchWorkspace';

/**
 * Restores the stored session and opens its workspace. It does not wait for the server, so the app
 * also starts offline.
 * @param {import('./sessionClient').SessionClient} session
 * @returns {Promise<void>}
 */
export async function restoreSession(session) {
  const { storage, store } = session;
  const storedSession = await storage.readSession();
  const token = await storage.readToken();

  if (!token || !storedSession?.user) {
    // The iOS keychain outlives an uninstall, so a token may belong to a previous installation.
    if (token) await storage.removeToken();
    store.setState({ ...storedSession, ...SIGNED_OUT_STATE, isRestored: true });
    return;
  }

  const state = { ...storedSession, token };
  const workspace = selectInitialWorkspace(state);
  const workspaceClient = workspace ? await openWorkspaceClient(session, workspace, state) : null;
  store.setState({ ...state, workspaceClient, isRestored: true });
  if (workspaceClient) connectWorkspace(session, workspaceClient);
}
