import { ENTITY_DEFINITIONS, getFieldKind } from '../entities';
import { loadRecords } from '../sync/loadRecords';
import { listAuditEntries } from './auditEntries';
import { listRecords } from './queryRecords';

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */

const AMOUNT_DEFINITIONS = ENTITY_DEFINITIONS.filter(({ fields }) =>
  fields.some(({ kind }) => kind === 'money' || kind === 'percentOrMoney'),
);

/** An amount with its own `currencyCode` does not depend on the workspace's. */
function hasWorkspaceAmount(fields, values) {
  return (
    !values.currencyCode &&
    fields.some(
      (field) => getFieldKind(field, values) === 'money' && typeof values[field.name] === 'number',
    )
  );
}

/**
 * @param {WorkspaceClient} client
 * @returns {Promise<boolean>} Whether a record or an audit entry holds an amount in the workspace's
 *   currency. Changing the currency would alter the meaning of that amount.
 */
export async function hasStoredAmounts(client) {
  await loadRecords(client);
  const isInRecords = AMOUNT_DEFINITIONS.some(({ entityType, fields }) =>
    listRecords(client, entityType).some((record) => hasWorkspaceAmount(fields, record)),
  );
  if (isInRecords) return true;

  for (const { entityType, fields } of AMOUNT_DEFINITIONS) {
    const predicate = (entry) => hasWorkspaceAmount(fields, entry.newValues);
    const entries = await listAuditEntries(client, { filter: { entityType, predicate }, limit: 1 });
    if (entries.length > 0) return true;
  }
  return false;
}
