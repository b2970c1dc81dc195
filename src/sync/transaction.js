import { writeWorkspaceData } from '../storage/workspaceData';
import { createRow } from '../stores/recordRow';
import { getTable } from '../stores/recordsStore';
import { getOccupiedCode } from '../stores/RecordTable';
import { runExclusively } from './loadRecords';

/** @typedef {import('../stores/recordRow').RecordRow} RecordRow */

function addRowToSummary(summary, { record, items }, sign) {
  if (record && !record.deleted) {
    summary.counts[record.entityType] = (summary.counts[record.entityType] ?? 0) + sign;
  }
  for (const item of items) {
    if (item.status === 'failed') summary.failedCount += sign;
    else summary.pendingCount += sign;
  }
}

/** Collects writes. Its reads see them; the rest of the app sees them only once they are stored. */
export class Transaction {
  /** Uncommitted rows, by entity type. */
  draftTables = new Map();
  /** @type {object[]} Pulled entries to append to the stored trail. */
  auditEntries = [];
  /** @type {import('../stores/syncStore').Checkpoint | undefined} */
  checkpoint = undefined;

  /** @param {import('../services/workspaceClient').WorkspaceClient} client */
  constructor(client) {
    this.client = client;
    this.state = client.recordsStore.getState();
    this.nextOrder = this.state.nextOrder;
  }

  /**
   * @param {string} entityType
   * @param {string} id
   * @returns {RecordRow}
   */
  getRow(entityType, id) {
    const draftRow = this.draftTables.get(entityType)?.rowsById.get(id);
    return draftRow ?? getTable(this.state.tables, entityType).getRow(id);
  }

  /**
   * Whether a record other than `id` has `normalizedCode`, stored or in this transaction.
   *
   * @param {string} entityType
   * @param {string} id
   * @param {string} normalizedCode
   * @returns {boolean}
   */
  isCodeInUse(entityType, id, normalizedCode) {
    return [this.state.tables, this.draftTables].some((tables) => {
      const table = tables.get(entityType);
      if (!table) return false;
      const ownCount = getOccupiedCode(table.getRow(id).record) === normalizedCode ? 1 : 0;
      return table.countCodeHolders(normalizedCode) > ownCount;
    });
  }

  /** @param {import('../entities/types').EntityRecord} record */
  setConfirmedRecord(record) {
    const { items } = this.getRow(record.entityType, record.id);
    getTable(this.draftTables, record.entityType).setRow(record.id, createRow(record, items));
  }

  /**
   * @param {string} entityType
   * @param {string} id
   * @param {import('../stores/recordRow').OutboxItem[]} items All of the record's items, in order.
   */
  setOutboxItems(entityType, id, items) {
    const { confirmed } = this.getRow(entityType, id);
    getTable(this.draftTables, entityType).setRow(id, createRow(confirmed, items));
  }

  /** @returns {number} The `order` of a new item at the end of the outbox. */
  allocateOrder() {
    return this.nextOrder++;
  }

  forEachDraftRow(callback) {
    for (const [entityType, draftTable] of this.draftTables) {
      const table = getTable(this.state.tables, entityType);
      draftTable.rowsById.forEach((row, id) => callback(table, id, row));
    }
  }

  createStorageUpdate() {
    const summary = { ...this.state.summary, counts: { ...this.state.summary.counts } };
    const records = [];
    const outboxItems = [];
    const removedOutboxItems = [];
    this.forEachDraftRow((table, id, row) => {
      const oldRow = table.getRow(id);
      if (row.confirmed !== oldRow.confirmed) records.push(row.confirmed);
      for (const item of row.items) {
        if (!oldRow.items.includes(item)) outboxItems.push(item);
      }
      for (const item of oldRow.items) {
        if (!row.items.some(({ order }) => order === item.order)) removedOutboxItems.push(item);
      }
      addRowToSummary(summary, oldRow, -1);
      addRowToSummary(summary, row, 1);
      if (row.record?.entityType === 'settings') summary.settings = row.record;
    });
    outboxItems.sort((a, b) => a.order - b.order);
    const { auditEntries, checkpoint } = this;
    return { records, outboxItems, removedOutboxItems, auditEntries, summary, checkpoint };
  }

  async commit() {
    if (this.draftTables.size === 0 && !this.checkpoint) return;
    const update = this.createStorageUpdate();
    await writeWorkspaceData(this.client.storage, update);

    if (this.draftTables.size > 0) {
      const { outbox, revision } = this.state;
      this.forEachDraftRow((table, id, row) => table.setRow(id, row));
      for (const item of update.removedOutboxItems) outbox.delete(item.order);
      for (const item of update.outboxItems) outbox.set(item.order, item);
      this.client.recordsStore.setState({
        summary: update.summary,
        nextOrder: this.nextOrder,
        revision: revision + 1,
      });
    }
    if (this.checkpoint) this.client.syncStore.setState({ checkpoint: this.checkpoint });
  }
}

/**
 * The only way to change records or the outbox. Transactions run one at a time. When `operation`
 * throws or the storage write fails, nothing changes.
 *
 * @template T
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @param {(transaction: Transaction) => T} operation
 * @returns {Promise<T>}
 */
export function runTransaction(client, operation) {
  return runExclusively(client, async () => {
    if (client.isClosed) throw new Error(`Workspace ${client.session.workspace.id} is closed`);
    const transaction = new Transaction(client);
    const result = operation(transaction);
    await transaction.commit();
    return result;
  });
}
