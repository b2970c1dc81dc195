import { requestSync } from '../../sync/startSync';

/**
 * @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient
 * @typedef {import('../../api/generated/types').components['schemas']} Schemas
 */

/**
 * @param {WorkspaceClient} client
 * @returns {Promise<Schemas['Member'][]>}
 */
export async function listMembers(client) {
  const { data } = await client.api.get('/members');
  return data.members;
}

/**
 * @param {Schemas['Member'][]} members
 * @param {string} userId
 * @returns {boolean} whether `userId` is the only admin, who can neither leave nor be demoted
 */
export function isLastAdmin(members, userId) {
  const admins = members.filter(({ role }) => role === 'admin');
  return admins.length === 1 && admins[0].userId === userId;
}

/**
 * Changes a member, then syncs, because a pull delivers the user's own name and role.
 * @param {WorkspaceClient} client
 * @param {string} userId
 * @param {Schemas['UpdateMemberRequest']} request
 * @returns {Promise<void>}
 */
export async function updateMember(client, userId, request) {
  await client.api.patch(`/members/${userId}`, request);
  requestSync(client);
}

/**
 * @param {WorkspaceClient} client
 * @param {string} userId
 * @returns {Promise<void>}
 */
export async function removeMember(client, userId) {
  await client.api.delete(`/members/${userId}`);
}
