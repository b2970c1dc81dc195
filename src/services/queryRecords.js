import { isActiveRecord } from '../entities';
import { getTable } from '../stores/recordsStore';
import { createSearchMatcher } from '../utils/text';

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../entities/types').EntityRecord} EntityRecord */
/** @typedef {{ query?: string, status?: 'all' | 'active' | 'inactive' | 'deleted' | 'includingDeleted' }} ListOptions */

const STATUS_PREDICATES = {
  all: (record) => !record.deleted,
  active: isActiveRecord,
  inactive: (record) => !record.deleted && !record.active,
  deleted: (record) => record.deleted,
  includingDeleted: () => true,
};

function getClientTable(client, entityType) {
  return getTable(client.recordsStore.getState().tables, entityType);
}

/**
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @param {string | null | undefined} id
 * @returns {EntityRecord | undefined} The record, also when it is deleted.
 */
export function getRecord(client, entityType, id) {
  return getClientTable(client, entityType).getRow(id).record;
}

/**
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @param {string | null | undefined} id
 * @returns {readonly import('../stores/recordRow').OutboxItem[]} Pending and failed, oldest first.
 */
export function getRecordOutboxItems(client, entityType, id) {
  return getClientTable(client, entityType).getRow(id).items;
}

/**
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @param {ListOptions} [options] The status `all` leaves out deleted records.
 * @returns {EntityRecord[]} Sorted by name.
 */
export function listRecords(client, entityType, { query = '', status = 'all' } = {}) {
  const matchesStatus = STATUS_PREDICATES[status];
  const matchesQuery = createSearchMatcher(query);
  const rows = getClientTable(client, entityType).getSortedRows();
  const records = [];
  rows.forEach(({ record, searchText }) => {
    if (record && (query === '' || matchesQuery(searchText)) && matchesStatus(record)) {
      records.push(record);
    }
  });
  return records;
}

/**
 * @param {WorkspaceClient} client
 * @returns {EntityRecord | null} Available before the records load; `null` until the first sync.
 */
export function getSettings(client) {
  return client.recordsStore.getState().summary.settings;
}
