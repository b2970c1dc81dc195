import { getEntityDefinition } from '../../entities';
import { createBlankValues } from '../../stores/recordRow';
import { describeValue, getAuditedFieldLabel } from './describeValue';
import { getAppliedValues, getEntryStatus } from './entryValues';

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */

/**
 * @typedef {object} RecordVersion
 * @property {import('../../entities/types').RecordValues & { entityType: string }} record
 * @property {TrailEntry['recordLabels']} recordLabels The last name that the history has for each id.
 * @property {string[]} changedFieldNames What the entry changed; empty for a create.
 */

/**
 * Replays a record's history up to and including one entry. A failed change counts only when it is
 * that entry.
 *
 * @param {TrailEntry[]} history Complete, newest first.
 * @param {number} entryIndex
 * @returns {RecordVersion}
 */
export function getRecordVersion(history, entryIndex) {
  const [lastEntry, ...earlierEntries] = history.slice(entryIndex);
  const { entityType } = lastEntry;
  const record = getEntityDefinition(entityType) ? createBlankValues(entityType) : {};
  const recordLabels = {};
  const acceptedEntries = earlierEntries.filter((entry) => getEntryStatus(entry) !== 'failed');
  for (const entry of [lastEntry, ...acceptedEntries].reverse()) {
    Object.assign(record, getAppliedValues(entry));
    Object.assign(recordLabels, entry.recordLabels);
  }
  return {
    record: { ...record, entityType },
    recordLabels,
    changedFieldNames:
      lastEntry.action === 'create' ? [] : Object.keys(getAppliedValues(lastEntry)),
  };
}

function getStatus(active, deleted) {
  if (deleted) return 'deleted';
  return active === false ? 'inactive' : 'active';
}

/**
 * Describes the status and every field of a version, the empty ones included, in editor order.
 *
 * @param {RecordVersion} version
 * @param {import('./describeValue').TextContext} context
 * @returns {{ name: string, label: string, value: import('./describeValue').DescribedValue, isChanged: boolean }[]}
 */
export function describeRecordVersion({ record, recordLabels, changedFieldNames }, context) {
  const { entityType, active, deleted, ...values } = record;
  const fields = Object.keys(values).map((name) => ({
    name,
    label: getAuditedFieldLabel(entityType, name, context.t),
    value: describeValue(record, name, recordLabels, context),
    isChanged: changedFieldNames.includes(name),
  }));
  const statusField = {
    name: 'active',
    label: context.t('audit.version.status'),
    value: {
      text: context.t(`records.status.${getStatus(active, deleted)}`),
      isEmpty: false,
    },
    isChanged: changedFieldNames.includes('active') || changedFieldNames.includes('deleted'),
  };
  return [statusField, ...fields];
}
