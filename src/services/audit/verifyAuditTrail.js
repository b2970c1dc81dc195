/** The server reads every entry and record before it answers. */
const VERIFY_TIMEOUT_MS = 300_000;

/**
 * Has the server recompute the hash chain and replay the entries against its records.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @returns {Promise<import('../../api/generated/types').components['schemas']['AuditVerification']>}
 *   Rejects with an `ApiError`.
 */
export async function verifyAuditTrail(client) {
  const { data } = await client.api.get('/audit/verify', { timeout: VERIFY_TIMEOUT_MS });
  return data;
}
