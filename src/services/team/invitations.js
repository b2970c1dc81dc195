/**
 * @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient
 * @typedef {import('../../api/generated/types').components['schemas']} Schemas
 */

/**
 * @param {WorkspaceClient} client
 * @returns {Promise<Schemas['Invitation'][]>} the open invitations, newest first
 */
export async function listInvitations(client) {
  const { data } = await client.api.get('/invitations');
  return data.invitations;
}

/**
 * Mails an invitation. One that is already open for the address is renewed.
 * @param {WorkspaceClient} client
 * @param {Schemas['CreateInvitationRequest']} request
 * @returns {Promise<Schemas['Invitation']>}
 */
export async function sendInvitation(client, { email, role, language }) {
  const { data } = await client.api.post('/invitations', { email: email.trim(), role, language });
  return data;
}

/**
 * @param {WorkspaceClient} client
 * @param {string} invitationId
 * @returns {Promise<void>}
 */
export async function withdrawInvitation(client, invitationId) {
  await client.api.delete(`/invitations/${invitationId}`);
}
