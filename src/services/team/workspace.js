import { requestSync } from '../../sync/startSync';
import { removeWorkspaceIfSynced } from '../session/switchWorkspace';
import { removeMember } from './members';

/**
 * Renames the workspace, then syncs, because a pull delivers its name.
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {string} name
 * @returns {Promise<void>}
 */
export async function renameWorkspace(client, name) {
  await client.api.patch('/workspace', { name });
  requestSync(client);
}

/**
 * Ends the user's membership of the open workspace, and removes it from the device. With unsynced
 * items it stays open instead, and the next sync reports `member_removed`.
 * @param {import('../session/sessionClient').SessionClient} session
 * @returns {Promise<void>}
 */
export async function leaveWorkspace(session) {
  const { workspaceClient: client, user } = session.store.getState();
  await removeMember(client, user.id);
  await removeWorkspaceIfSynced(session, client);
  requestSync(client);
}
