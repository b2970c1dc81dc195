import { mergeLocalAccount, selectLocalAccount } from '../../stores/sessionStore';
import { clearWorkspace, closeWorkspace, countUnsyncedItems } from '../workspaceClient';
import { createSessionApi, endSession } from './sessionClient';
import { openWorkspaceClient } from './switchWorkspace';

/** @typedef {import('./sessionClient').SessionClient} SessionClient */

/** Returns a client for each of the user's workspaces that has data on this device. */
function openStoredWorkspaces(session) {
  const state = session.store.getState();
  return Promise.all(
    selectLocalAccount(state).storedWorkspaces.map((workspace) =>
      workspace.id === state.workspaceClient?.session.workspace.id
        ? state.workspaceClient
        : openWorkspaceClient(session, workspace, state),
    ),
  );
}

/**
 * Counts the changes and files that exist only on this device, in all of the user's workspaces.
 * @param {SessionClient} session
 * @returns {Promise<number>}
 */
export async function countAllUnsyncedItems(session) {
  let unsyncedCount = 0;
  for (const client of await openStoredWorkspaces(session)) {
    unsyncedCount += await countUnsyncedItems(client);
  }
  return unsyncedCount;
}

/** Returns the number of unsynced items in the workspaces that it kept. */
async function clearSyncedWorkspaces(session) {
  const storedWorkspaces = [];
  let unsyncedCount = 0;
  for (const client of await openStoredWorkspaces(session)) {
    await closeWorkspace(client);
    const itemCount = await countUnsyncedItems(client);
    if (itemCount === 0) await clearWorkspace(client);
    else storedWorkspaces.push(client.session.workspace);
    unsyncedCount += itemCount;
  }
  session.store.setState((state) => ({
    localAccounts: mergeLocalAccount(state, { storedWorkspaces }),
  }));
  return unsyncedCount;
}

/**
 * Ends the session and removes every fully synced workspace from the device. A workspace with
 * unsynced items is kept for this user's next sign-in.
 * @param {SessionClient} session
 * @returns {Promise<void>}
 */
export async function signOut(session) {
  const api = createSessionApi(session);
  let unsyncedCount = 0;
  try {
    unsyncedCount = await clearSyncedWorkspaces(session);
  } finally {
    await endSession(session, { reason: 'signedOut', unsyncedCount });
    // Signing out must work offline. The device has discarded the token either way.
    await api.post('/auth/logout').catch(() => {});
  }
}
