import { ENTITY_DEFINITIONS } from '../entities';
import { listRecords } from './queryRecords';

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */

function forEachReference(client, targetType, callback) {
  for (const { entityType, fields } of ENTITY_DEFINITIONS) {
    const referenceFields = fields.filter((field) => field.target === targetType);
    if (referenceFields.length === 0) continue;
    for (const record of listRecords(client, entityType)) {
      for (const { name } of referenceFields) {
        if (record[name]) callback(record, name);
      }
    }
  }
}

/**
 * Lists the references to `target` from records that are not deleted, the settings included.
 *
 * @param {WorkspaceClient} client
 * @param {{ entityType: string, id: string }} target
 * @returns {{ record: import('../entities/types').EntityRecord, fieldName: string }[]}
 */
export function findReferences(client, target) {
  const references = [];
  forEachReference(client, target.entityType, (record, fieldName) => {
    if (record[fieldName] === target.id) references.push({ record, fieldName });
  });
  return references;
}

/**
 * Counts the references to every record of `entityType` in one pass.
 *
 * @param {WorkspaceClient} client
 * @param {string} entityType
 * @param {{ includeSettings?: boolean }} [options] Whether being a default counts.
 * @returns {Map<string, number>} By record id; an unused record has no entry.
 */
export function countReferences(client, entityType, { includeSettings = true } = {}) {
  const counts = new Map();
  forEachReference(client, entityType, (record, fieldName) => {
    if (record.entityType === 'settings' && !includeSettings) return;
    counts.set(record[fieldName], (counts.get(record[fieldName]) ?? 0) + 1);
  });
  return counts;
}
