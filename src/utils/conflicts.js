/** @typedef {Pick<import('../api/generated/types').components['schemas']['AuditEntry'], 'conflicts'>} Entry */

/**
 * @param {Entry} entry
 * @returns {boolean}
 */
export function hasConflicts(entry) {
  return Object.keys(entry.conflicts).length > 0;
}

/**
 * @param {Entry} entry
 * @param {string} fieldName
 * @returns {boolean} Whether the field's new value lost to a later edit.
 */
export function isSuperseded(entry, fieldName) {
  return entry.conflicts[fieldName]?.outcome === 'superseded';
}
