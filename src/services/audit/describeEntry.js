import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { SOURCE_APP } from '../../sync/outbox';
import { hasConflicts, isSuperseded } from '../../utils/conflicts';
import {
  describeValue,
  getAuditedFieldLabel,
  getAuditedTypeName,
  sortFieldNames,
} from './describeValue';
import { getAppliedValues, getEntryEvent, getEntryStatus, getOldValues } from './entryValues';

/** A delay is told in the first unit whose minimum it reaches. A shorter one is not mentioned. */
const DELAY_UNITS = [
  { name: 'days', durationMs: millisecondsInDay, minimumCount: 2 },
  { name: 'hours', durationMs: millisecondsInHour, minimumCount: 2 },
  { name: 'minutes', durationMs: millisecondsInMinute, minimumCount: 10 },
];

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */
/** @typedef {import('./describeValue').DescribedValue} DescribedValue */
/** @typedef {import('./describeValue').TextContext} TextContext */

/**
 * @typedef {object} DescribedField
 * @property {string} name
 * @property {string} label
 * @property {DescribedValue | null} oldValue Null in a create.
 * @property {DescribedValue | null} newValue Null for the last values of a deleted record.
 * @property {boolean} isApplied False when the new value lost to a later edit.
 * @property {string | null} conflictText Which value was kept, and why.
 */

/**
 * @typedef {object} DescribedEntry
 * @property {string} title The name that the record had then.
 * @property {string | undefined} code The record's code, unless it is the title.
 * @property {string} typeName
 * @property {import('./entryValues').EntryEvent} event
 * @property {string} eventLabel
 * @property {DescribedField[]} fields In editor order.
 * @property {string} userName
 * @property {string} appName
 * @property {'synced' | 'pending' | 'failed'} status
 * @property {string | null} flagText Set for a flagged entry.
 * @property {boolean} hasConflicts
 * @property {string | null} delayText Set when the entry reached the server long after it was made.
 */

function listFieldNames(entry, oldValues) {
  if (entry.action !== 'create' && entry.action !== 'delete') return Object.keys(entry.newValues);
  const values = entry.action === 'create' ? entry.newValues : oldValues;
  const isDefault = (name) =>
    values[name] === null || name === 'deleted' || (name === 'active' && values.active);
  return Object.keys(values).filter((name) => name in entry.conflicts || !isDefault(name));
}

function getConflictKind(entry, fieldName) {
  if (!(fieldName in entry.newValues)) return 'changedBeforeDelete';
  if (entry.newValues[fieldName] === entry.conflicts[fieldName].storedValue) return 'sameValue';
  return isSuperseded(entry, fieldName) ? 'superseded' : 'applied';
}

/**
 * Describes the old and new value of each field of `entry`.
 *
 * @param {Pick<TrailEntry, 'entityType' | 'action' | 'oldValues' | 'newValues' | 'conflicts' | 'recordLabels' | 'unitValues'> & { userName?: string }} entry
 * @param {TextContext} context
 * @returns {DescribedField[]}
 */
export function describeFields(entry, context) {
  const { entityType, action, recordLabels, newValues } = entry;
  const oldValues = getOldValues(entry);
  const oldRecord = { ...entry.unitValues, ...oldValues, entityType };
  const newRecord = { ...oldRecord, ...getAppliedValues(entry) };
  const authorOldRecord = { ...oldRecord, ...entry.oldValues };
  const authorNewRecord = { ...authorOldRecord, ...newValues };

  return sortFieldNames(entityType, listFieldNames(entry, oldValues)).map((name) => {
    const describeIn = (record) => describeValue(record, name, recordLabels, context);
    const describeConflict = () =>
      context.t(`audit.conflicts.${getConflictKind(entry, name)}`, {
        userName: entry.userName,
        seenValue: describeIn(authorOldRecord).text,
        storedValue: describeIn(oldRecord).text,
        newValue: describeIn(authorNewRecord).text,
      });
    const isApplied = !isSuperseded(entry, name);
    return {
      name,
      label: getAuditedFieldLabel(entityType, name, context.t),
      oldValue: action === 'create' ? null : describeIn(oldRecord),
      newValue: name in newValues ? describeIn(isApplied ? newRecord : authorNewRecord) : null,
      isApplied,
      conflictText: name in entry.conflicts ? describeConflict() : null,
    };
  });
}

function describeDelay({ at, receivedAt }, t) {
  const delayMs = Date.parse(receivedAt ?? at) - Date.parse(at);
  const unit = DELAY_UNITS.find(
    ({ durationMs, minimumCount }) => delayMs >= durationMs * minimumCount,
  );
  if (!unit) return null;
  return t(`audit.lateArrival.${unit.name}`, { count: Math.round(delayMs / unit.durationMs) });
}

/**
 * @param {Pick<TrailEntry, 'entityType' | 'entityId' | 'recordLabels'>} entry
 * @param {TextContext['t']} t
 * @returns {string} The name that the record had then, or else its type's.
 */
export function getEntryTitle({ entityType, entityId, recordLabels }, t) {
  const name = entityType === 'settings' ? undefined : recordLabels[entityId]?.name;
  return name || getAuditedTypeName(entityType, t);
}

/**
 * Turns an entry into the text that screens and exports show: names and formatted values as they
 * were at the time, never ids or JSON.
 *
 * @param {TrailEntry} entry
 * @param {TextContext} context
 * @returns {DescribedEntry}
 */
export function describeEntry(entry, context) {
  const { t } = context;
  const { name, code } = entry.recordLabels[entry.entityId] ?? {};
  const isSettings = entry.entityType === 'settings';
  const event = getEntryEvent(entry);
  return {
    title: getEntryTitle(entry, t),
    code: code === name ? undefined : code,
    typeName: getAuditedTypeName(isSettings ? 'workspace' : entry.entityType, t),
    event,
    eventLabel: t([
      `audit.accountTypes.${entry.entityType}.events.${event}`,
      `audit.events.${event}`,
    ]),
    fields: describeFields(entry, context),
    userName: entry.userName,
    appName: entry.sourceApp === SOURCE_APP ? t('common.appName') : entry.sourceApp,
    status: getEntryStatus(entry),
    flagText: entry.flagged ? t('audit.flagged', { app: entry.sourceApp }) : null,
    hasConflicts: hasConflicts(entry),
    delayText: describeDelay(entry, t),
  };
}
