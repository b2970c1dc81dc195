import {
  mergeLocalAccount,
  selectInitialWorkspace,
  selectLocalAccount,
} from '../../stores/sessionStore';
import { startSync } from '../../sync/startSync';
import {
  clearWorkspace,
  closeWorkspace,
  createWorkspaceClient,
  openWorkspace,
} from '../workspaceClient';
import { endSessionOnUnauthorized } from './sessionClient';

/**
 * @typedef {import('./sessionClient').SessionClient} SessionClient
 * @typedef {import('../../stores/sessionStore').SessionState} SessionState
 * @typedef {import('../../stores/sessionStore').WorkspaceSummary} WorkspaceSummary
 * @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient
 */

/**
 * Opens a user's device storage of `workspace`, without starting sync.
 * @param {SessionClient} session
 * @param {WorkspaceSummary} workspace
 * @param {Pick<SessionState, 'serverUrl' | 'token' | 'user'>} state
 * @returns {Promise<WorkspaceClient>}
 */
export async function openWorkspaceClient({ adapters }, workspace, { serverUrl, token, user }) {
  const client = createWorkspaceClient({
    adapters,
    session: { serverUrl, token, user, workspace },
  });
  await openWorkspace(client);
  return client;
}

/**
 * Syncs `client` until it is closed or the server refuses the session.
 * @param {SessionClient} session
 * @param {WorkspaceClient} client
 */
export function connectWorkspace(session, client) {
  endSessionOnUnauthorized(session, client.api);
  startSync(client);
}

function listStoredWorkspacesExcept(state, workspaceId) {
  return selectLocalAccount(state).storedWorkspaces.filter(({ id }) => id !== workspaceId);
}

/** Writes before it updates the store, so that a failed write leaves the previous workspace open. */
async function replaceWorkspaceClient(session, values) {
  await session.storage.writeSession({ ...session.store.getState(), ...values });
  const previousClient = session.store.getState().workspaceClient;
  session.store.setState(values);
  if (values.workspaceClient) connectWorkspace(session, values.workspaceClient);
  if (previousClient) await closeWorkspace(previousClient);
}

/**
 * Makes `workspace` the open one, and the one that the next start or sign-in opens.
 * @param {SessionClient} session
 * @param {WorkspaceSummary} workspace one that is not open
 * @param {Partial<SessionState>} [values] applied in the same state update
 * @returns {Promise<void>}
 */
export async function switchWorkspace(session, workspace, values = {}) {
  const state = { ...session.store.getState(), ...values };
  await replaceWorkspaceClient(session, {
    ...values,
    workspaceClient: await openWorkspaceClient(session, workspace, state),
    localAccounts: mergeLocalAccount(state, {
      lastWorkspaceId: workspace.id,
      storedWorkspaces: [...listStoredWorkspacesExcept(state, workspace.id), workspace],
    }),
  });
}

/**
 * Applies `values` and, in the same state update, opens the last-used or first workspace, if any.
 * @param {SessionClient} session
 * @param {Partial<SessionState>} values
 * @returns {Promise<void>}
 */
export function openInitialWorkspace(session, values) {
  const workspace = selectInitialWorkspace({ ...session.store.getState(), ...values });
  return workspace
    ? switchWorkspace(session, workspace, values)
    : replaceWorkspaceClient(session, { ...values, workspaceClient: null });
}

/**
 * Removes the open workspace and its unsynced changes from the device, and opens the next one.
 * @param {SessionClient} session
 * @returns {Promise<void>}
 */
export async function removeOpenWorkspace(session) {
  const state = session.store.getState();
  const workspaceId = state.workspaceClient.session.workspace.id;

  await clearWorkspace(state.workspaceClient);
  await openInitialWorkspace(session, {
    workspaces: state.workspaces.filter(({ id }) => id !== workspaceId),
    localAccounts: mergeLocalAccount(state, {
      storedWorkspaces: listStoredWorkspacesExcept(state, workspaceId),
    }),
  });
}
