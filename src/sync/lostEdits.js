import { createAuditEntryReader } from '../storage/auditPages';
import { isSuperseded } from '../utils/conflicts';

/** Returns the entry that wrote the value which `entry` found in `fieldName`. */
async function findPreviousWrite(readEntry, entry, fieldName) {
  let sequence = entry.previousSequence;
  while (sequence) {
    const previous = await readEntry(sequence);
    if (fieldName in previous.newValues && !isSuperseded(previous, fieldName)) return previous;
    sequence = previous.previousSequence;
  }
  return undefined;
}

/**
 * Finds the conflicts that the signed-in user lost: their edit arrived after a newer one, or a
 * newer one replaced it without having seen it. History from before this device's first sync is
 * left out.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @param {import('../storage/auditPages').AuditEntry[]} entries A pulled page that is not stored yet.
 * @returns {Promise<import('./notices').SyncNotice[]>}
 */
export async function findLostEdits(client, entries) {
  const { initialSequence } = client.syncStore.getState().checkpoint;
  if (initialSequence === null) return [];
  const readStoredEntry = createAuditEntryReader(client.storage);
  const readEntry = (sequence) =>
    entries[sequence - entries[0].sequence] ?? readStoredEntry(sequence);

  const notices = [];
  for (const entry of entries.filter(({ sequence }) => sequence > initialSequence)) {
    const fieldNames = [];
    for (const [fieldName, { outcome, storedValue }] of Object.entries(entry.conflicts)) {
      if (!(fieldName in entry.newValues) || entry.newValues[fieldName] === storedValue) continue;
      const losingEntry =
        outcome === 'superseded' ? entry : await findPreviousWrite(readEntry, entry, fieldName);
      if (losingEntry?.userId === client.session.user.id && !losingEntry.appTokenId) {
        fieldNames.push(fieldName);
      }
    }
    if (fieldNames.length > 0) notices.push({ id: entry.id, type: 'lostEdit', entry, fieldNames });
  }
  return notices;
}
