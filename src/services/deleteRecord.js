import { appendChange, getBaseRecord, isFailed, removeItems } from '../sync/outbox';
import { runTransaction } from '../sync/transaction';
import { getRecord } from './queryRecords';
import { getFilledValues } from './recordValues';
import { findReferences } from './references';
import { saveRecord } from './saveRecord';

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../entities/types').EntityRecord} EntityRecord */

export class RecordInUseError extends Error {
  /** @param {ReturnType<typeof findReferences>} references */
  constructor(references) {
    super(`The record has ${references.length} references`);
    this.name = 'RecordInUseError';
    this.references = references;
  }
}

/**
 * Soft-deletes a record.
 *
 * @param {WorkspaceClient} client
 * @param {{ entityType: string, id: string }} record
 * @returns {Promise<void>} Rejects with a `RecordInUseError` or the storage's error.
 */
export function deleteRecord(client, record) {
  const { entityType, id: entityId } = record;
  return runTransaction(client, (transaction) => {
    const references = findReferences(client, record);
    if (references.length > 0) throw new RecordInUseError(references);

    const base = getBaseRecord(transaction.getRow(entityType, entityId));
    if (!base || base.deleted) {
      // Only a failed create or a failed restore makes this record visible.
      removeItems(transaction, { entityType, entityId }, isFailed);
      return;
    }
    appendChange(transaction, {
      entityType,
      entityId,
      action: 'delete',
      oldValues: getFilledValues(entityType, base),
      newValues: { deleted: true },
    });
  });
}

/**
 * Brings back a deleted record. One that never reached the server is created again from `record`.
 *
 * @param {WorkspaceClient} client
 * @param {EntityRecord} record
 * @returns {Promise<EntityRecord>} Rejects with a `ValidationError` when its code is taken or a record that it uses is deleted.
 */
export function restoreRecord(client, record) {
  const { entityType, id } = record;
  const exists = getRecord(client, entityType, id) !== undefined;
  const values = exists ? { deleted: false } : getFilledValues(entityType, record);
  return saveRecord(client, { entityType, id, values });
}
