import {
  mergeLocalAccount,
  selectInitialWorkspace,
  selectLocalAccount,
} from '../../stores/sessionStore';
import { startSync } from '../../sync/startSync';
import {
  clearWorkspace,
  closeWorkspace,
  countUnsyncedItems,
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
 * Opens a user's device storage of `workspace`, without starting sync. A workspace that the server
 * no longer lists for the user stays locked until a sync succeeds.
 * @param {SessionClient} session
 * @param {WorkspaceSummary} workspace
 * @param {Pick<SessionState, 'serverUrl' | 'token' | 'user' | 'workspaces'>} state
 * @returns {Promise<WorkspaceClient>}
 */
export async function openWorkspaceClient({ adapters }, workspace, state) {
  const { serverUrl, token, user, workspaces } = state;
  const client = createWorkspaceClient({
    adapters,
    session: { serverUrl, token, user, workspace },
  });
  await openWorkspace(client);
  if (!workspaces.some(({ id }) => id === workspace.id)) {
    client.syncStore.setState(({ accessError }) => ({ accessError: accessError ?? 'forbidden' }));
  }
  return client;
}

/**
 * Syncs `client` until it is closed or the server refuses the session or the member.
 * @param {SessionClient} session
 * @param {WorkspaceClient} client
 */
export function connectWorkspace(session, client) {
  endSessionOnUnauthorized(session, client.api);
  client.syncStore.subscribe(({ errorCode, checkpoint }, previousState) => {
    if (errorCode !== 'member_removed' || previousState.errorCode === errorCode) return;
    const values = { clearedWorkspaceName: checkpoint.membership.name };
    // After a failure the workspace stays locked, and its screen offers the removal.
    removeWorkspaceIfSynced(session, client, values).catch(() => {});
  });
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
 * @param {Partial<SessionState>} [values] applied in the same state update
 * @returns {Promise<void>}
 */
export async function removeOpenWorkspace(session, values) {
  const state = session.store.getState();
  const workspaceId = state.workspaceClient.session.workspace.id;

  await clearWorkspace(state.workspaceClient);
  await openInitialWorkspace(session, {
    ...values,
    workspaces: state.workspaces.filter(({ id }) => id !== workspaceId),
    localAccounts: mergeLocalAccount(state, {
      storedWorkspaces: listStoredWorkspacesExcept(state, workspaceId),
    }),
  });
}

/**
 * Removes the workspace of `client` from the device, if it is still open and has no unsynced items.
 * @param {SessionClient} session
 * @param {WorkspaceClient} client
 * @param {Partial<SessionState>} [values] applied together with the removal
 * @returns {Promise<void>}
 */
export async function removeWorkspaceIfSynced(session, client, values) {
  const unsyncedCount = await countUnsyncedItems(client);
  const isOpen = !client.abortController.signal.aborted;
  if (isOpen && unsyncedCount === 0) await removeOpenWorkspace(session, values);
}
