import { createSearchMatcher, createSearchText } from '../../utils/text';
import { describeValue, getAuditedTypeName } from './describeValue';
import { getOldValues } from './entryValues';

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */

/** Leaves out field labels, "Not set", "Yes" and "No", which nearly every entry would match. */
function listSearchValues(entry, context) {
  const { entityType, recordLabels, unitValues } = entry;
  const { name, code } = recordLabels[entry.entityId] ?? {};
  const texts = [
    entityType === 'settings' ? getAuditedTypeName(entityType, context.t) : name,
    code,
  ];
  for (const values of [getOldValues(entry), entry.newValues]) {
    const record = { ...unitValues, ...values, entityType };
    for (const [fieldName, value] of Object.entries(values)) {
      if (value === null || typeof value === 'boolean') continue;
      texts.push(describeValue(record, fieldName, recordLabels, context).text);
    }
  }
  return texts;
}

/**
 * Returns a predicate that accepts an entry whose record name, code or displayed values contain
 * every word of `query`.
 *
 * @param {string} query
 * @param {import('./describeValue').TextContext} context
 * @returns {(entry: TrailEntry) => boolean}
 */
export function createEntryMatcher(query, context) {
  const matchesQuery = createSearchMatcher(query);
  return (entry) => matchesQuery(createSearchText(listSearchValues(entry, context)));
}
