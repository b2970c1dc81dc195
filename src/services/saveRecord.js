import { getEntityDefinition } from '../entities';
import { normalizeValues } from '../entities/normalizeValues';
import { validateFields } from '../entities/validateFields';
import { createBlankValues } from '../stores/recordRow';
import { getOccupiedCode } from '../stores/RecordTable';
import { appendChange, getBaseRecord, isFailed, removeItems } from '../sync/outbox';
import { runTransaction, Transaction } from '../sync/transaction';
import { diffValues, getFilledValues } from './recordValues';

/** Keeps a batch, with the failed changes that it replaces, within one atomic storage call. */
export const MAX_SAVE_BATCH_SIZE = 400;

/** @typedef {import('./workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../entities/types').EntityRecord} EntityRecord */
/** @typedef {import('../entities/types').FieldErrors} FieldErrors */

/**
 * @typedef {object} Draft
 * @property {string} entityType
 * @property {string} [id] Omitted for a new record.
 * @property {import('../entities/types').RecordValues} values Only the fields that the user changed.
 */

export class ValidationError extends Error {
  /** @param {FieldErrors} fieldErrors */
  constructor(fieldErrors) {
    super(`Invalid fields: ${JSON.stringify(fieldErrors)}`);
    this.name = 'ValidationError';
    this.fieldErrors = fieldErrors;
  }
}

function resolveDraft(transaction, { entityType, id, values }) {
  const row = transaction.getRow(entityType, id);
  const currentValues = row.record ?? { entityType, id, ...createBlankValues(entityType) };
  return {
    base: getBaseRecord(row),
    target: { ...currentValues, ...normalizeValues(entityType, values) },
  };
}

/** Checks only the code and references that this save sets, so another record's fault cannot block it. */
function validateRelations(transaction, base, target) {
  if (target.deleted) return {};
  const { entityType, id } = target;
  const fieldErrors = {};

  const code = getOccupiedCode(target);
  if (code && code !== getOccupiedCode(base) && transaction.isCodeInUse(entityType, id, code)) {
    fieldErrors.code = { code: 'code_in_use' };
  }

  const checkedValues = base && !base.deleted ? base : {};
  for (const field of getEntityDefinition(entityType).fields) {
    const value = target[field.name];
    if (field.kind !== 'reference' || !value || value === checkedValues[field.name]) continue;
    const { record } = transaction.getRow(field.target, value);
    if (!record || record.deleted) fieldErrors[field.name] = { code: 'reference_not_found' };
  }
  return fieldErrors;
}

function findFieldErrors(transaction, { base, target }) {
  return {
    ...validateRelations(transaction, base, target),
    ...validateFields(target.entityType, target),
  };
}

/**
 * Saves within `transaction`, for a service that must read and write in one step.
 *
 * @param {Transaction} transaction
 * @param {Draft} draft
 * @returns {EntityRecord}
 */
export function saveDraft(transaction, draft) {
  const { entityType } = draft;
  const entityId = draft.id ?? transaction.client.adapters.createUuid();
  const { base, target } = resolveDraft(transaction, { ...draft, id: entityId });
  const fieldErrors = findFieldErrors(transaction, { base, target });
  if (Object.keys(fieldErrors).length > 0) throw new ValidationError(fieldErrors);

  const patch = base
    ? { action: 'update', ...diffValues(entityType, base, target) }
    : { action: 'create', oldValues: {}, newValues: getFilledValues(entityType, target) };
  if (Object.keys(patch.newValues).length > 0) {
    appendChange(transaction, { entityType, entityId, ...patch });
  } else {
    removeItems(transaction, { entityType, entityId }, isFailed);
  }
  return transaction.getRow(entityType, entityId).record;
}

/**
 * Returns the errors that saving `draft` would raise, or `{}`. Needs loaded records.
 *
 * @param {WorkspaceClient} client
 * @param {Draft} draft
 * @returns {FieldErrors}
 */
export function validateRecord(client, draft) {
  const transaction = new Transaction(client);
  return findFieldErrors(transaction, resolveDraft(transaction, draft));
}

/**
 * Saves all of `drafts` or none, with one audited change for each record that differs.
 *
 * @param {WorkspaceClient} client
 * @param {Draft[]} drafts At most `MAX_SAVE_BATCH_SIZE`.
 * @returns {Promise<EntityRecord[]>} Rejects with a `ValidationError` or the storage's error.
 */
export function saveRecords(client, drafts) {
  return runTransaction(client, (transaction) => {
    if (drafts.length > MAX_SAVE_BATCH_SIZE) {
      throw new RangeError(`drafts.length ${drafts.length} exceeds ${MAX_SAVE_BATCH_SIZE}`);
    }
    return drafts.map((draft) => saveDraft(transaction, draft));
  });
}

/**
 * Creates or updates one record.
 *
 * @param {WorkspaceClient} client
 * @param {Draft} draft
 * @returns {Promise<EntityRecord>} Rejects with a `ValidationError` or the storage's error.
 */
export async function saveRecord(client, draft) {
  const [record] = await saveRecords(client, [draft]);
  return record;
}

/**
 * @param {WorkspaceClient} client
 * @param {{ entityType: string, id: string }} record
 * @param {boolean} active
 * @returns {Promise<EntityRecord>}
 */
export function setRecordActive(client, { entityType, id }, active) {
  return saveRecord(client, { entityType, id, values: { active } });
}
