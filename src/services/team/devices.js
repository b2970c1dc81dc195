/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */

/**
 * Lists the user's sessions, one per signed-in device, with this device first.
 * @param {WorkspaceClient} client
 * @returns {Promise<import('../../api/generated/types').components['schemas']['Session'][]>}
 */
export async function listDevices(client) {
  const { data } = await client.api.get('/sessions');
  return data.sessions;
}

/**
 * @param {WorkspaceClient} client
 * @param {string} sessionId
 * @returns {Promise<void>}
 */
export async function signOutDevice(client, sessionId) {
  await client.api.delete(`/sessions/${sessionId}`);
}
