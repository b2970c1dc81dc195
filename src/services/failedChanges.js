import { createRetryItem, isFailed, removeItems, replaceItem } from '../sync/outbox';
import { runTransaction } from '../sync/transaction';
import { splitIntoBatches } from '../utils/batches';
import { MAX_SAVE_BATCH_SIZE } from './saveRecord';

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../stores/recordRow').OutboxItem['change']} Change */

function discardChange(transaction, change) {
  removeItems(
    transaction,
    change,
    (item) => isFailed(item) && (change.action === 'create' || item.change.id === change.id),
  );
}

/**
 * Removes failed changes. Discarding a create also removes the record's other failed changes,
 * which have no record to apply to.
 *
 * @param {WorkspaceClient} client
 * @param {Change[]} changes
 * @returns {Promise<void>}
 */
export async function discardChanges(client, changes) {
  for (const batch of splitIntoBatches(changes, MAX_SAVE_BATCH_SIZE)) {
    await runTransaction(client, (transaction) => {
      for (const change of batch) discardChange(transaction, change);
    });
  }
}

/**
 * Sends a failed change again as it is, for when its cause was removed elsewhere. It counts as a
 * fix, so changes that failed because of it follow.
 *
 * @param {WorkspaceClient} client
 * @param {Change} change
 * @returns {Promise<void>}
 */
export function retryChange(client, change) {
  return runTransaction(client, (transaction) => {
    const { items } = transaction.getRow(change.entityType, change.entityId);
    const item = items.filter(isFailed).find((candidate) => candidate.change.id === change.id);
    if (!item) return;
    replaceItem(transaction, {
      ...createRetryItem(item, client.adapters.createUuid()),
      isFix: true,
    });
  });
}
