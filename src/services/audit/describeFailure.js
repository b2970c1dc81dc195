import { getRecordLabel } from '../../entities';
import { validateFields } from '../../entities/validateFields';
import { isFailed } from '../../sync/outbox';
import { getRecord, getRecordOutboxItems } from '../queryRecords';
import { findReferences } from '../references';
import { findBlockingRecord } from './blockingRecords';
import { getAuditedFieldLabel } from './describeValue';

/** @typedef {'changeCode' | 'edit' | 'showReferrers' | 'retry'} Remedy */

/**
 * @typedef {object} DescribedFailure
 * @property {string} reason
 * @property {string} explanation The cause as it stands now, which may be that it is gone.
 * @property {Remedy[]} remedies Best first. A failed change can also always be discarded.
 */

function explainCodeInUse(client, record, error, t) {
  const holder = findBlockingRecord(client, record, error);
  if (!holder) return [t('sync.causes.codeFree', { code: record.code }), ['retry']];
  const names = { name: getRecordLabel(holder), code: holder.code };
  return [t('sync.causes.codeTaken', names), ['changeCode']];
}

function explainMissingReference(client, record, error, t) {
  const target = findBlockingRecord(client, record, error);
  const names = {
    field: getAuditedFieldLabel(record.entityType, error.field, t),
    name: target && getRecordLabel(target),
  };
  if (!target) return [t('sync.causes.targetMissing', names), ['edit']];
  if (target.deleted) return [t('sync.causes.targetDeleted', names), ['edit']];
  if (getRecordOutboxItems(client, target.entityType, target.id).some(isFailed)) {
    return [t('sync.causes.targetFailed', names), ['edit']];
  }
  return [t('sync.causes.targetAvailable', names), ['retry']];
}

function explainRecordInUse(client, record, _error, t) {
  const count = findReferences(client, record).length;
  if (count === 0) return [t('sync.causes.unused'), ['retry']];
  return [t('sync.causes.inUse', { count }), ['showReferrers']];
}

function explainInvalidField(_client, record, error, t) {
  if (!error.field) return [t('sync.causes.unknown'), ['edit', 'retry']];
  const fieldError = validateFields(record.entityType, record)[error.field];
  const explanation = t('common.labelWithValue', {
    label: getAuditedFieldLabel(record.entityType, error.field, t),
    value: t(`errors.${fieldError?.code ?? error.code}`, fieldError?.params),
  });
  return [explanation, fieldError ? ['edit'] : ['edit', 'retry']];
}

function explainMissingRecord(_client, _record, _error, t) {
  return [t('sync.causes.createFailed'), ['edit']];
}

function explainForbidden(_client, record, _error, t) {
  const cause = record.entityType === 'settings' ? 'adminOnly' : 'forbidden';
  return [t(`sync.causes.${cause}`), ['retry']];
}

const EXPLAINERS_BY_ERROR_CODE = {
  code_in_use: explainCodeInUse,
  reference_not_found: explainMissingReference,
  record_in_use: explainRecordInUse,
  record_not_found: explainMissingRecord,
  invalid_field: explainInvalidField,
  forbidden: explainForbidden,
};

/**
 * @param {{ code: string }} error
 * @param {import('./describeValue').TextContext['t']} t
 * @returns {string} A few words.
 */
export function getFailureReason({ code }, t) {
  return t([`sync.reasons.${code}`, `errors.${code}`, 'sync.reasons.unknown']);
}

/**
 * Says why the server refused a change, and what the user can do about it.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('../../stores/recordRow').OutboxItem} item A failed item.
 * @param {import('./describeValue').TextContext['t']} t
 * @returns {DescribedFailure}
 */
export function describeFailure(client, { change, error }, t) {
  const reason = getFailureReason(error, t);
  const record = getRecord(client, change.entityType, change.entityId);
  if (!record) return { reason, explanation: t('sync.causes.recordMissing'), remedies: ['retry'] };

  const explainError = EXPLAINERS_BY_ERROR_CODE[error.code];
  if (!explainError) return { reason, explanation: t('sync.causes.unknown'), remedies: ['retry'] };
  const refusedRecord = { ...record, ...change.newValues };
  const [explanation, remedies] = explainError(client, refusedRecord, error, t);
  return { reason, explanation, remedies };
}
