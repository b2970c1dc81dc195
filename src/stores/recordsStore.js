import { createStore } from 'zustand/vanilla';

import { RecordTable } from './RecordTable';

/**
 * What Home needs before the records have loaded. Stored with every write.
 *
 * @typedef {object} WorkspaceSummary
 * @property {Record<string, number>} counts Records that are not deleted, by entity type.
 * @property {number} pendingCount
 * @property {number} failedCount
 * @property {import('../entities/types').EntityRecord | null} settings `null` until the first sync.
 */

/**
 * `tables` and `outbox` are mutated in place; `revision` tells subscribers that they changed.
 *
 * @typedef {object} RecordsState
 * @property {boolean} isLoaded
 * @property {Error | null} loadError
 * @property {WorkspaceSummary} summary
 * @property {Map<string, RecordTable>} tables By entity type.
 * @property {Map<number, import('./recordRow').OutboxItem>} outbox By `order`, ascending.
 * @property {number} nextOrder
 * @property {number} revision
 */

/** @returns {import('zustand/vanilla').StoreApi<RecordsState>} */
export function createRecordsStore() {
  return createStore(() => ({
    isLoaded: false,
    loadError: null,
    summary: { counts: {}, pendingCount: 0, failedCount: 0, settings: null },
    tables: new Map(),
    outbox: new Map(),
    nextOrder: 1,
    revision: 0,
  }));
}

/**
 * Returns the table of `entityType`, which is created on first use.
 *
 * @param {Map<string, RecordTable>} tables
 * @param {string} entityType
 * @returns {RecordTable}
 */
export function getTable(tables, entityType) {
  if (!tables.has(entityType)) tables.set(entityType, new RecordTable());
  return tables.get(entityType);
}
