// An update holds only the changed fields, so the unit of a changed number has to be looked up.
import { findMissingUnitField } from '../../entities/unitFields';
import { getRecord, getRecordOutboxItems } from '../queryRecords';
import { getAppliedValues } from './entryValues';

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */

function findUnchangedUnitField({ action, entityType, newValues }) {
  return action === 'update' ? findMissingUnitField(entityType, newValues) : undefined;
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
    const fieldName = findUnchangedUnitField(entry);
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
  const fieldName = findUnchangedUnitField(entry);
  if (!fieldName) return entry;
  const { entityType, entityId, outboxItem } = entry;
  const nextItem = getRecordOutboxItems(client, entityType, entityId).find(
    (item) => item.order > outboxItem.order && fieldName in item.change.newValues,
  );
  const values = nextItem?.change.oldValues ?? getRecord(client, entityType, entityId);
  return { ...entry, unitValues: { [fieldName]: values?.[fieldName] ?? null } };
}
