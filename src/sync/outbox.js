import { createAuditLabel, createReferenceLabels } from '../entities/labels';
import { applyOutboxItems } from '../stores/recordRow';
import { getMembership } from '../stores/syncStore';

export const SOURCE_APP = 'registra';

/** @typedef {import('./transaction').Transaction} Transaction */
/** @typedef {import('../stores/recordRow').OutboxItem} OutboxItem */

/**
 * @param {OutboxItem} item
 * @returns {boolean}
 */
export const isFailed = (item) => item.status === 'failed';

/**
 * @param {OutboxItem} item
 * @returns {boolean}
 */
export const isPending = (item) => item.status === 'pending';

/**
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @returns {OutboxItem[]} Oldest first.
 */
export function listOutboxItems(client) {
  return [...client.recordsStore.getState().outbox.values()];
}

/**
 * Returns the record without its failed changes: the base that a new change is diffed against.
 *
 * @param {import('../stores/recordRow').RecordRow} row
 * @returns {import('../entities/types').EntityRecord | undefined}
 */
export function getBaseRecord(row) {
  return applyOutboxItems(row.confirmed, row.items.filter(isPending));
}

/** The result is never older than a value that this device has seen, whatever its clock says. */
function createTimestamp(client, recordItems) {
  const { clockOffset, serverTime } = client.syncStore.getState().checkpoint;
  const itemTimes = recordItems.map((item) => Date.parse(item.change.at));
  const time = Math.max(client.adapters.clock.now() + clockOffset, serverTime, ...itemTimes);
  return new Date(time).toISOString();
}

function createRecordLabels(transaction, { entityType, entityId, oldValues, newValues }) {
  const base = getBaseRecord(transaction.getRow(entityType, entityId));
  const findRecord = (targetType, id) => transaction.getRow(targetType, id).record;
  return {
    [entityId]: createAuditLabel({ entityType, ...base, ...newValues }),
    ...createReferenceLabels(entityType, [oldValues, newValues], findRecord),
  };
}

/**
 * Appends a change to the outbox, in place of the record's failed changes.
 *
 * @param {Transaction} transaction
 * @param {Pick<OutboxItem['change'], 'entityType' | 'entityId' | 'action' | 'oldValues' | 'newValues'>} patch
 */
export function appendChange(transaction, patch) {
  const { client } = transaction;
  const { items } = transaction.getRow(patch.entityType, patch.entityId);
  const item = {
    order: transaction.allocateOrder(),
    change: {
      id: client.adapters.createUuid(),
      ...patch,
      at: createTimestamp(client, items),
      sourceApp: SOURCE_APP,
    },
    status: 'pending',
    error: null,
    isFix: items.some(isFailed),
    userId: client.session.user.id,
    userName: getMembership(client).displayName,
    recordLabels: createRecordLabels(transaction, patch),
  };
  transaction.setOutboxItems(patch.entityType, patch.entityId, [...items.filter(isPending), item]);
}

/**
 * Removes the outbox items of one record that satisfy `predicate`.
 *
 * @param {Transaction} transaction
 * @param {{ entityType: string, entityId: string }} target
 * @param {(item: OutboxItem) => boolean} predicate
 */
export function removeItems(transaction, { entityType, entityId }, predicate) {
  const { items } = transaction.getRow(entityType, entityId);
  if (!items.some(predicate)) return;
  const remainingItems = items.filter((item) => !predicate(item));
  transaction.setOutboxItems(entityType, entityId, remainingItems);
}

/**
 * Replaces the outbox item that has the same `order` as `newItem`.
 *
 * @param {Transaction} transaction
 * @param {OutboxItem} newItem
 */
export function replaceItem(transaction, newItem) {
  const { entityType, entityId } = newItem.change;
  const { items } = transaction.getRow(entityType, entityId);
  const newItems = items.map((item) => (item.order === newItem.order ? newItem : item));
  transaction.setOutboxItems(entityType, entityId, newItems);
}

/**
 * Makes a failed item pending again. It needs a new id, because the server repeats its first
 * result for an id that it has seen.
 *
 * @param {OutboxItem} item
 * @param {string} changeId
 * @returns {OutboxItem}
 */
export function createRetryItem(item, changeId) {
  const change = { ...item.change, id: changeId };
  return { ...item, change, status: 'pending', error: null, isFix: false };
}
