import { getEntityDefinition, getRecordLabel } from '../entities';
import { getEmptyValue } from '../entities/normalizeValues';
import { createSearchText, createSortKey } from '../utils/text';

/**
 * A flat record: the shared fields and its entity's own.
 *
 * @typedef {import('../entities/types').EntityRecord} EntityRecord
 */

/**
 * @typedef {object} OutboxItem
 * @property {number} order Position in the outbox.
 * @property {import('../api/generated/types').components['schemas']['Change']} change
 * @property {'pending' | 'failed'} status
 * @property {{ code: string, field?: string } | null} error The server's reason for a failure.
 * @property {boolean} isFix Whether the change replaced failed ones.
 * @property {string} userId
 * @property {string} userName
 * @property {Record<string, { name: string, hex?: string, code?: string }>} recordLabels
 */

/**
 * Everything that the device knows about one record.
 *
 * @typedef {object} RecordRow
 * @property {EntityRecord | undefined} confirmed The record as last pulled.
 * @property {readonly OutboxItem[]} items The record's outbox items, in order.
 * @property {EntityRecord | undefined} record What the user sees: `confirmed` with `items` applied.
 * @property {string} sortKey
 * @property {string} searchText
 */

/** @type {RecordRow} */
export const EMPTY_ROW = Object.freeze({
  confirmed: undefined,
  items: Object.freeze([]),
  record: undefined,
  sortKey: '',
  searchText: '',
});

/**
 * Returns the values of a record before anything is entered.
 *
 * @param {string} entityType
 * @returns {Record<string, boolean | null>}
 */
export function createBlankValues(entityType) {
  const values = { active: true, deleted: false };
  for (const field of getEntityDefinition(entityType).fields) {
    values[field.name] = getEmptyValue(field.kind);
  }
  return values;
}

function applyItem(record, { change, status, userId }) {
  const { entityType, entityId, action, newValues, at, sourceApp } = change;
  const metadata = { updatedAt: at, updatedBy: userId, sourceApp };
  if (!record) {
    if (action !== 'create') return undefined;
    const blankValues = createBlankValues(entityType);
    return { entityType, id: entityId, createdAt: at, ...blankValues, ...newValues, ...metadata };
  }
  // The server refuses a delete because other records use this one, so it must stay visible.
  if (action === 'delete' && status === 'failed') return record;
  return { ...record, ...newValues, ...metadata };
}

/**
 * @param {EntityRecord | undefined} confirmed
 * @param {readonly OutboxItem[]} items
 * @returns {EntityRecord | undefined}
 */
export function applyOutboxItems(confirmed, items) {
  return items.reduce(applyItem, confirmed);
}

/**
 * @param {EntityRecord | undefined} confirmed
 * @param {readonly OutboxItem[]} items
 * @returns {RecordRow}
 */
export function createRow(confirmed, items) {
  const record = applyOutboxItems(confirmed, items);
  const definition = record && getEntityDefinition(record.entityType);
  if (!definition) return { confirmed, items, record, sortKey: '', searchText: '' };
  return {
    confirmed,
    items,
    record,
    sortKey: createSortKey(getRecordLabel(record)),
    searchText: createSearchText(definition.searchFields.map((name) => record[name])),
  };
}
