import { readWorkspaceData } from '../storage/workspaceData';
import { createRow, EMPTY_ROW } from '../stores/recordRow';
import { getTable } from '../stores/recordsStore';

/** @typedef {import('../services/workspaceClient').WorkspaceClient} WorkspaceClient */

async function readIntoStores({ storage, recordsStore, syncStore }) {
  const tables = new Map();
  const { outboxItems, notices } = await readWorkspaceData(storage, (record) => {
    getTable(tables, record.entityType).setRow(record.id, createRow(record, EMPTY_ROW.items));
  });
  for (const item of outboxItems) {
    const table = getTable(tables, item.change.entityType);
    const { confirmed, items } = table.getRow(item.change.entityId);
    table.setRow(item.change.entityId, createRow(confirmed, [...items, item]));
  }
  syncStore.setState({ notices });
  recordsStore.setState((state) => ({
    isLoaded: true,
    loadError: null,
    tables,
    outbox: new Map(outboxItems.map((item) => [item.order, item])),
    nextOrder: (outboxItems.at(-1)?.order ?? 0) + 1,
    revision: state.revision + 1,
  }));
}

/**
 * Runs `task` after every earlier task, with all records in memory. The first call loads them, and
 * a call after a failed load tries again, so no task sees half the records.
 *
 * @template T
 * @param {WorkspaceClient} client
 * @param {() => T | Promise<T>} task
 * @returns {Promise<T>}
 */
export function runExclusively(client, task) {
  return client.enqueueTask(async () => {
    if (!client.recordsStore.getState().isLoaded) {
      try {
        await readIntoStores(client);
      } catch (error) {
        client.recordsStore.setState({ loadError: error });
        throw error;
      }
    }
    return task();
  });
}

/**
 * Resolves once all records and the outbox are in memory.
 *
 * @param {WorkspaceClient} client
 * @returns {Promise<void>}
 */
export function loadRecords(client) {
  return runExclusively(client, () => {});
}
