import { isSuperseded } from '../../utils/conflicts';

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */
/** @typedef {import('../../entities/types').RecordValues} RecordValues */

/**
 * @param {TrailEntry} entry
 * @returns {RecordValues} What the server held, which after a conflict is not what the author saw.
 */
export function getOldValues(entry) {
  const values = { ...entry.oldValues };
  for (const [fieldName, { storedValue }] of Object.entries(entry.conflicts)) {
    values[fieldName] = storedValue;
  }
  return values;
}

/**
 * @param {TrailEntry} entry
 * @returns {RecordValues} The new values that took effect.
 */
export function getAppliedValues(entry) {
  return Object.fromEntries(
    Object.entries(entry.newValues).filter(([fieldName]) => !isSuperseded(entry, fieldName)),
  );
}

/** @typedef {'created' | 'updated' | 'deleted' | 'restored' | 'deactivated' | 'reactivated'} EntryEvent */

/**
 * @param {TrailEntry} entry
 * @returns {EntryEvent}
 */
export function getEntryEvent({ action, newValues }) {
  if (action === 'create') return 'created';
  if (action === 'delete') return 'deleted';
  if (newValues.deleted === false) return 'restored';
  if ('active' in newValues && Object.keys(newValues).length === 1) {
    return newValues.active ? 'reactivated' : 'deactivated';
  }
  return 'updated';
}

/**
 * @param {TrailEntry} entry
 * @returns {'synced' | 'pending' | 'failed'}
 */
export function getEntryStatus(entry) {
  return entry.outboxItem?.status ?? 'synced';
}
