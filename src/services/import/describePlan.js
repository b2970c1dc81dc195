import { getFieldDefinition, getRecordLabel } from '../../entities';
import {
  createReferenceLabels,
  getEntityName,
  getEntityTitle,
  getFieldLabel,
  getOptionLabel,
} from '../../entities/labels';
import { sanitizeText } from '../../utils/text';
import { describeFields } from '../audit/describeEntry';
import { getRecord } from '../queryRecords';

const DEFAULT_SUMMARY_LENGTH = 80;
/** A value up to this length, such as a phone number, is not split over two lines. */
const MAX_UNBROKEN_LENGTH = 24;

/** @typedef {import('i18next').TFunction} Translate */
/** @typedef {import('./types').PlannedRow} PlannedRow */

/**
 * @param {string[]} cells
 * @param {number} [maxLength]
 * @returns {string} One short line, however many and however long the cells are.
 */
export function summarizeCells(cells, maxLength = DEFAULT_SUMMARY_LENGTH) {
  const text = cells.filter(Boolean).slice(0, maxLength).join(' · ');
  const summary = sanitizeText(text.slice(0, maxLength)).replace(/\s+/g, ' ');
  return text.length > maxLength ? `${summary}…` : summary;
}

/**
 * @param {import('./types').Column} column
 * @param {Translate} t
 * @returns {string} Its header, or else its position.
 */
export function getColumnTitle({ header, indexes }, t) {
  return summarizeCells([header]) || t('import.columns.unnamed', { position: indexes[0] + 1 });
}

/**
 * @param {string} entityType
 * @param {PlannedRow} plannedRow
 * @returns {string} The record's name, or else the row's cells.
 */
export function getRowTitle(entityType, { row, record, values }) {
  const label = getRecordLabel({ entityType, ...record, ...values });
  return summarizeCells(label ? [label] : row.cells);
}

/**
 * @param {string} entityType
 * @param {import('./types').Problem} problem
 * @param {Translate} t
 * @returns {{ reason: string, location: string | null }} `location` names the column and its text.
 */
export function describeProblem(entityType, { code, params, fieldName, column, text }, t) {
  const { target, options } = getFieldDefinition(entityType, fieldName) ?? {};
  const reason = t([`import.problems.${code}`, `errors.${code}`], {
    ...params,
    list: target && getEntityTitle(target, t),
    choices: options?.map((option) => getOptionLabel(entityType, fieldName, option, t)).join(', '),
  });

  if (!fieldName) return { reason, location: null };
  if (!column) {
    const field = getFieldLabel(entityType, fieldName, t);
    return { reason, location: t('import.locations.noColumn', { field }) };
  }
  const locationKey = text ? 'import.locations.cell' : 'import.locations.emptyCell';
  const cell = { column: getColumnTitle(column, t), text: summarizeCells([text]) };
  return { reason, location: t(locationKey, cell) };
}

function findPlannedCategory({ categoryDrafts }, id) {
  const draft = categoryDrafts.find((candidate) => candidate.id === id);
  return draft && { entityType: draft.entityType, ...draft.values };
}

/**
 * Describes what a new or changed row saves, as its audit entry will.
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('./types').ImportPlan} plan
 * @param {PlannedRow} plannedRow
 * @param {import('../audit/describeValue').TextContext} context
 * @returns {import('../audit/describeEntry').DescribedField[]}
 */
export function describeRowFields(client, plan, { record, values }, context) {
  const oldValues = record ?? {};
  const findRecord = (targetType, id) =>
    getRecord(client, targetType, id) ?? findPlannedCategory(plan, id);
  const entry = {
    entityType: plan.entityType,
    action: record ? 'update' : 'create',
    oldValues,
    newValues: values,
    conflicts: {},
    recordLabels: createReferenceLabels(plan.entityType, [oldValues, values], findRecord),
  };
  return describeFields(entry, context);
}

/**
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('./types').ImportPlan} plan
 * @param {PlannedRow} plannedRow
 * @param {import('../audit/describeValue').TextContext} context
 * @returns {string} The values of a new record as they were read, besides those in its title.
 */
export function summarizeNewRow(client, plan, plannedRow, context) {
  const { entityType } = plan;
  const record = { entityType, ...plannedRow.values };
  const isInTitle = (name) =>
    getRecordLabel({ ...record, [name]: null }) !== getRecordLabel(record);

  const texts = describeRowFields(client, plan, plannedRow, context)
    .filter(({ name }) => !isInTitle(name))
    .map(({ name, label, newValue: { text } }) =>
      typeof record[name] === 'boolean'
        ? context.t('common.labelWithValue', { label, value: text })
        : text,
    )
    .map((text) => (text.length > MAX_UNBROKEN_LENGTH ? text : text.replace(/ /g, '\u00a0')));
  return texts.join(' · ') || getEntityName(entityType, context.t);
}
