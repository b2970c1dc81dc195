/**
 * @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient
 * @typedef {import('../../api/generated/types').components['schemas']} Schemas
 */

/**
 * @param {WorkspaceClient} client
 * @returns {Promise<Schemas['AppToken'][]>} newest first
 */
export async function listAppTokens(client) {
  const { data } = await client.api.get('/app-tokens');
  return data.appTokens;
}

/**
 * @param {WorkspaceClient} client
 * @param {Schemas['CreateAppTokenRequest']} request
 * @returns {Promise<Schemas['CreatedAppToken']>} the only copy of the token's secret
 */
export async function createAppToken(client, request) {
  const { data } = await client.api.post('/app-tokens', { ...request, name: request.name.trim() });
  return data;
}

/**
 * @param {WorkspaceClient} client
 * @param {string} appTokenId
 * @returns {Promise<void>}
 */
export async function revokeAppToken(client, appTokenId) {
  await client.api.delete(`/app-tokens/${appTokenId}`);
}
