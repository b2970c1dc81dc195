import { createRetryItem, isFailed, listOutboxItems, removeItems, replaceItem } from './outbox';
import { runTransaction } from './transaction';

function findItem(transaction, { id, entityType, entityId }) {
  return transaction.getRow(entityType, entityId).items.find((item) => item.change.id === id);
}

function omitFields(values, omittedValues) {
  return Object.fromEntries(Object.entries(values).filter(([name]) => !(name in omittedValues)));
}

/**
 * Without this, an earlier rejected change would bring back values that the user replaced. That
 * change can still be pending here, when the response with its rejection was lost.
 */
function removeReplacedFields(transaction, acceptedItem, acceptedIds) {
  const accepted = acceptedItem.change;
  const { items } = transaction.getRow(accepted.entityType, accepted.entityId);
  for (const item of items) {
    if (item.order > acceptedItem.order || acceptedIds.has(item.change.id)) continue;
    const oldValues = omitFields(item.change.oldValues, accepted.newValues);
    const newValues = omitFields(item.change.newValues, accepted.newValues);
    if (accepted.action === 'create' || Object.keys(newValues).length === 0) {
      removeItems(transaction, accepted, (candidate) => candidate === item);
    } else {
      replaceItem(transaction, { ...item, change: { ...item.change, oldValues, newValues } });
    }
  }
}

function retryFailedItems(transaction) {
  const { client } = transaction;
  for (const { change } of listOutboxItems(client)) {
    const item = findItem(transaction, change);
    if (item && isFailed(item)) {
      replaceItem(transaction, createRetryItem(item, client.adapters.createUuid()));
    }
  }
}

/**
 * Records the server's verdicts in the outbox. An accepted change stays there until a pull
 * delivers its audit entry.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @param {{ change: { id: string, entityType: string, entityId: string }, error?: { code: string, field?: string } }[]} results `error` is absent for an accepted change.
 * @param {Set<string>} [acceptedIds] Collects the accepted change ids over the batches of one push.
 * @returns {Promise<void>}
 */
export function applyChangeResults(client, results, acceptedIds = new Set()) {
  return runTransaction(client, (transaction) => {
    let hasAcceptedFix = false;
    for (const { change, error } of results) {
      const item = findItem(transaction, change);
      if (!item) continue;
      if (error) {
        replaceItem(transaction, { ...item, status: 'failed', error });
        continue;
      }
      acceptedIds.add(change.id);
      removeReplacedFields(transaction, item, acceptedIds);
      if (item.isFix) {
        replaceItem(transaction, { ...item, isFix: false });
        hasAcceptedFix = true;
      }
    }
    if (hasAcceptedFix) retryFailedItems(transaction);
  });
}
