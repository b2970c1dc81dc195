import { getEntityDefinition, getFieldDefinition } from '../../entities';
import { createReferenceLabels } from '../../entities/labels';
import { getMembership } from '../../stores/syncStore';
import { isSuperseded } from '../../utils/conflicts';
import { getRecord } from '../queryRecords';
import { diffValues, getFilledValues } from '../recordValues';
import { validateRecord } from '../saveRecord';
import { findBlockingRecord } from './blockingRecords';
import { describeFields } from './describeEntry';
import { getEntryStatus, getOldValues } from './entryValues';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */
/** @typedef {import('../saveRecord').Draft} Draft */

/** Other suite apps write these types; this app only reads them. */
export const RELATED_ENTITY_TYPES = ['relatedQuote', 'relatedInvoice'];

/** The file fields describe the stored file, and every stored amount is in `currencyCode`. */
const UNRESTORABLE_FIELD_NAMES = [
  'fileKey',
  'uploadState',
  'mimeType',
  'sizeBytes',
  'width',
  'height',
  'currencyCode',
];

function canWrite(client, entityType) {
  const { role } = getMembership(client);
  return entityType === 'settings' ? role === 'admin' : !RELATED_ENTITY_TYPES.includes(entityType);
}

function isRestorable(entityType, fieldName) {
  if (UNRESTORABLE_FIELD_NAMES.includes(fieldName)) return false;
  return fieldName === 'active' || getFieldDefinition(entityType, fieldName) !== undefined;
}

function createDraft(client, { entityType, entityId, action, unitValues }, values) {
  const isKnown = getEntityDefinition(entityType) && getRecord(client, entityType, entityId);
  if (!isKnown || !canWrite(client, entityType)) return null;
  const restorableValues = Object.entries({ ...unitValues, ...values }).filter(([fieldName]) =>
    isRestorable(entityType, fieldName),
  );
  if (restorableValues.length === 0 && action !== 'delete') return null;
  return {
    entityType,
    id: entityId,
    values: { ...Object.fromEntries(restorableValues), deleted: false },
  };
}

/**
 * Returns the draft for `saveRecord` that undoes `entry`. It also brings a deleted record back.
 *
 * @param {WorkspaceClient} client
 * @param {TrailEntry} entry
 * @returns {Draft | null} Null when the entry cannot be undone, or not by this user.
 */
export function getRestoreDraft(client, entry) {
  if (entry.action === 'create' || getEntryStatus(entry) === 'failed') return null;
  return createDraft(client, entry, entry.action === 'delete' ? {} : getOldValues(entry));
}

/**
 * Returns the draft for `saveRecord` that sets the user's values of a lost edit again.
 *
 * @param {WorkspaceClient} client
 * @param {{ entry: TrailEntry, fieldNames: string[] }} lostEdit
 * @returns {Draft | null}
 */
export function getLostEditDraft(client, { entry, fieldNames }) {
  const getOwnValue = (name) =>
    isSuperseded(entry, name) ? entry.newValues[name] : entry.conflicts[name].storedValue;
  const values = Object.fromEntries(fieldNames.map((name) => [name, getOwnValue(name)]));
  // A delete has its own checks, so a lost one is repeated from the record's list.
  return values.deleted ? null : createDraft(client, entry, values);
}

/** A record that only comes back is previewed like a new one, with all of its values. */
function createPreviewPatch(record, restoredRecord) {
  const { entityType } = record;
  const patch = diffValues(entityType, { ...record, deleted: false }, restoredRecord);
  if (record.deleted && Object.keys(patch.newValues).length === 0) {
    return { action: 'create', oldValues: {}, newValues: getFilledValues(entityType, record) };
  }
  return { action: 'update', ...patch };
}

/**
 * @typedef {object} RestorePreview
 * @property {import('./describeEntry').DescribedField[]} fields From the current value to the draft's.
 * @property {import('../../entities/types').EntityRecord} record As it is now.
 * @property {{ fieldName: string, code: string, params?: object, blockingRecord?: object }[]} errors
 */

/**
 * Describes what saving `draft` would change, and what would refuse it. Needs loaded records.
 *
 * @param {WorkspaceClient} client
 * @param {Draft} draft
 * @param {import('./describeValue').TextContext} context
 * @returns {RestorePreview | null} Null when the record no longer exists.
 */
export function previewRestore(client, draft, context) {
  const { entityType } = draft;
  const record = getRecord(client, entityType, draft.id);
  if (!record) return null;
  const restoredRecord = { ...record, ...draft.values };
  const patch = createPreviewPatch(record, restoredRecord);
  const recordLabels = createReferenceLabels(
    entityType,
    [patch.oldValues, patch.newValues],
    (targetType, id) => getRecord(client, targetType, id),
  );
  return {
    fields: describeFields(
      { entityType, ...patch, conflicts: {}, recordLabels, unitValues: record },
      context,
    ),
    record,
    errors: Object.entries(validateRecord(client, draft)).map(([fieldName, error]) => ({
      ...error,
      fieldName,
      blockingRecord: findBlockingRecord(client, restoredRecord, {
        code: error.code,
        field: fieldName,
      }),
    })),
  };
}
