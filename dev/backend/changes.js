const { randomUUID } = require('node:crypto');

const { callApi } = require('./api');

const MAX_PUSH_SIZE = 1000;

/** @typedef {import('../../src/api/generated/types').components['schemas']} Schemas */

/**
 * Completes a change. It is a create, made now by Registra, unless `fields` says otherwise.
 * @param {Partial<Schemas['Change']>} fields at least `entityType` and `newValues`
 * @returns {Schemas['Change']}
 */
function buildChange(fields) {
  return {
    id: randomUUID(),
    entityId: randomUUID(),
    action: 'create',
    oldValues: {},
    at: new Date().toISOString(),
    sourceApp: 'registra',
    ...fields,
  };
}

/**
 * Pushes any number of changes, and throws if the server rejects one.
 * @param {import('./api').Caller} caller
 * @param {Partial<Schemas['Change']>[]} partialChanges see `buildChange`
 * @returns {Promise<Schemas['Change'][]>} the complete changes
 */
async function pushChanges(caller, partialChanges) {
  const changes = partialChanges.map(buildChange);
  for (let offset = 0; offset < changes.length; offset += MAX_PUSH_SIZE) {
    const batch = changes.slice(offset, offset + MAX_PUSH_SIZE);
    const { results } = await callApi(caller, 'POST', '/sync/push', { changes: batch });
    const rejectedIndex = results.findIndex((result) => result.status === 'rejected');
    if (rejectedIndex !== -1) {
      const details = { error: results[rejectedIndex].error, change: batch[rejectedIndex] };
      throw new Error(`The server rejected a change: ${JSON.stringify(details)}`);
    }
  }
  return changes;
}

/**
 * Pulls everything that the server holds for the caller's workspace.
 * @param {import('./api').Caller} caller
 * @returns {Promise<{ records: Schemas['PulledRecord'][], auditEntries: Schemas['AuditEntry'][] }>}
 */
async function pullWorkspace(caller) {
  const pages = [await callApi(caller, 'GET', '/sync/pull')];
  while (pages.at(-1).hasMore) {
    const query = new URLSearchParams({ since: pages.at(-1).cursor });
    pages.push(await callApi(caller, 'GET', `/sync/pull?${query}`));
  }
  return {
    records: pages.flatMap((page) => page.records),
    auditEntries: pages.flatMap((page) => page.auditEntries),
  };
}

module.exports = { pullWorkspace, pushChanges };
