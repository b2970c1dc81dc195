import { requestSync } from '../../sync/startSync';
import { createSessionApi, saveSession } from './sessionClient';
import { switchWorkspace } from './switchWorkspace';

/**
 * @typedef {import('./sessionClient').SessionClient} SessionClient
 * @typedef {import('../../api/generated/types').components['schemas']} Schemas
 */

/**
 * Stores the user's current workspaces and invitations.
 * @param {SessionClient} session
 * @returns {Promise<Schemas['Account']>}
 */
export async function refreshAccount(session) {
  const { token } = session.store.getState();
  const { data } = await createSessionApi(session).get('/account');
  // The session may have ended during the request.
  if (session.store.getState().token === token) {
    const { user, workspaces, invitations } = data;
    await saveSession(session, { user, workspaces, invitations });
  }
  return data;
}

/**
 * Sets the password, which ends the user's other sessions.
 * @param {SessionClient} session
 * @param {{ password: string, currentPassword?: string }} request
 * @returns {Promise<void>}
 */
export async function setPassword(session, request) {
  const { user } = session.store.getState();
  await createSessionApi(session).post('/auth/password', request);
  await saveSession(session, { user: { ...user, hasPassword: true }, isPasswordRequested: false });
}

/** @param {SessionClient} session */
export function skipPassword(session) {
  session.store.setState({ isPasswordRequested: false });
}

/**
 * Creates a workspace with the user as its admin, and opens it.
 * @param {SessionClient} session
 * @param {Schemas['CreateWorkspaceRequest']} request
 * @returns {Promise<void>}
 */
export async function createWorkspace(session, request) {
  const { data: workspace } = await createSessionApi(session).post('/workspaces', request);
  const { workspaces } = session.store.getState();
  await switchWorkspace(session, workspace, { workspaces: [...workspaces, workspace] });
}

/**
 * Joins the inviting workspace and opens it.
 * @param {SessionClient} session
 * @param {string} invitationId
 * @param {string} displayName the user's name in that workspace
 * @returns {Promise<void>}
 */
export async function acceptInvitation(session, invitationId, displayName) {
  const { data: workspace } = await createSessionApi(session).post(
    `/invitations/${invitationId}/accept`,
    { displayName },
  );
  const { workspaces, invitations, workspaceClient } = session.store.getState();
  const values = {
    workspaces: [...workspaces.filter(({ id }) => id !== workspace.id), workspace],
    invitations: invitations.filter(({ id }) => id !== invitationId),
  };

  // A removed member who is invited again may still have the workspace open.
  if (workspaceClient?.session.workspace.id === workspace.id) {
    requestSync(workspaceClient);
    await saveSession(session, values);
  } else {
    await switchWorkspace(session, workspace, values);
  }
}
