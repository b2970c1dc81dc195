// An update holds only the changed fields, but some numbers mean nothing without another field: a
// raise's `value` needs its `type`, and an invoice's total needs its `currencyCode`.
import { getFieldDefinition } from '../../entities';
import { getRecord, getRecordOutboxItems } from '../queryRecords';
import { getAppliedValues } from './entryValues';

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */

const UNIT_FIELD_NAMES_BY_KIND = { percentOrMoney: 'type', money: 'currencyCode' };

function findMissingUnitField({ action, entityType, newValues }) {
  if (action !== 'update') return undefined;
  return Object.keys(newValues)
    .map((fieldName) => UNIT_FIELD_NAMES_BY_KIND[getFieldDefinition(entityType, fieldName)?.kind])
    .find((name) => name && !(name in newValues) && getFieldDefinition(entityType, name));
}

async function readPreviousValue(readEntry, entry, fieldName) {
  let sequence = entry.previousSequence;
  while (sequence) {
    const previousEntry = await readEntry(sequence);
    const values = getAppliedValues(previousEntry);
    if (fieldName in values) return values[fieldName];
    sequence = previousEntry.previousSequence;
  }
  return null;
}

/**
 * Sets `unitValues` on the entries that need it, from their records' earlier entries.
 *
 * @param {(sequence: number) => Promise<TrailEntry>} readEntry
 * @param {TrailEntry[]} entries
 * @returns {Promise<TrailEntry[]>}
 */
export async function addStoredUnitValues(readEntry, entries) {
  const results = [...entries];
  for (const [index, entry] of entries.entries()) {
    const fieldName = findMissingUnitField(entry);
    if (!fieldName) continue;
    const value = await readPreviousValue(readEntry, entry, fieldName);
    results[index] = { ...entry, unitValues: { [fieldName]: value } };
  }
  return results;
}

/**
 * Sets `unitValues` on an unsynced entry that needs it, from its record and later unsynced changes.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {TrailEntry} entry
 * @returns {TrailEntry}
 */
export function addUnsyncedUnitValues(client, entry) {
  const fieldName = findMissingUnitField(entry);
  if (!fieldName) return entry;
  const { entityType, entityId, outboxItem } = entry;
  const nextItem = getRecordOutboxItems(client, entityType, entityId).find(
    (item) => item.order > outboxItem.order && fieldName in item.change.newValues,
  );
  const values = nextItem?.change.oldValues ?? getRecord(client, entityType, entityId);
  return { ...entry, unitValues: { [fieldName]: values?.[fieldName] ?? null } };
}
