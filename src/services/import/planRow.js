import { getEntityDefinition, getFieldKind } from '../../entities';
import { normalizeValues } from '../../entities/normalizeValues';
import { validateFields } from '../../entities/validateFields';
import { getCellText } from './cellText';
import { getMatchFieldNames } from './importFields';
import { normalizeFileText } from './parseRows';
import { findShapeProblem } from './rowShape';

/**
 * @typedef {object} RowContext
 * @property {import('./types').Table} table
 * @property {import('./types').Answers} answers
 * @property {import('./readRow').RowReader} readRow
 * @property {import('../../entities/types').RecordValues} defaultValues For fields that a new row leaves out.
 */

const hasKeys = (object) => Object.keys(object).length > 0;

function rejectRow(row, problem, { readRow }) {
  return { status: 'rejected', row, values: readRow(row).values, problems: [problem] };
}

function rejectFields({ row, record, values }, fieldErrors, { table, answers }) {
  const problems = Object.entries(fieldErrors).map(([fieldName, error]) => {
    const column = table.columns.find((candidate) => candidate.fieldName === fieldName);
    return { ...error, fieldName, column, text: column && getCellText(row, column, answers) };
  });
  return { status: 'rejected', row, record, values, problems };
}

function rejectMatch(row, { matchedBy }, error, context) {
  const fieldName = matchedBy === 'code' ? 'code' : getMatchFieldNames(context.table.entityType)[0];
  return rejectFields(
    { row, values: context.readRow(row).values },
    { [fieldName]: error },
    context,
  );
}

/** Another app can store text in a form that no file is read as, such as with CRLF. */
function isSameValue(record, fieldName, value) {
  const storedValue = record[fieldName] ?? null;
  if (storedValue === value) return true;
  if (typeof storedValue !== 'string') return false;
  const storedValues = { [fieldName]: normalizeFileText(storedValue) };
  return normalizeValues(record.entityType, storedValues)[fieldName] === value;
}

/** A stored 25% would become 25 cents if a row changed a raise's type without giving its value. */
function findUnitErrors(record, values) {
  const newRecord = { ...record, ...values };
  const staleFields = getEntityDefinition(record.entityType).fields.filter(
    (field) =>
      !(field.name in values) && getFieldKind(field, record) !== getFieldKind(field, newRecord),
  );
  return Object.fromEntries(staleFields.map(({ name }) => [name, { code: 'required' }]));
}

function readValues(row, record, { readRow }) {
  const { values, fieldErrors } = readRow(row, record);
  if (values.deleted) fieldErrors.deleted = { code: 'marked_deleted' };
  return { values, cellErrors: fieldErrors };
}

function planUpdate(row, record, context) {
  const { values, cellErrors } = readValues(row, record, context);
  const changedValues = {};
  for (const name of Object.keys(values)) {
    if (!isSameValue(record, name, values[name])) changedValues[name] = values[name];
  }
  if (!hasKeys(changedValues) && !hasKeys(cellErrors)) {
    return { status: 'unchanged', row, record, values: changedValues };
  }

  const fieldErrors = {
    ...validateFields(record.entityType, { ...record, ...changedValues }),
    ...findUnitErrors(record, values),
    ...cellErrors,
  };
  if (hasKeys(fieldErrors)) return rejectFields({ row, record, values }, fieldErrors, context);
  return { status: 'changed', row, record, values: changedValues };
}

function planCreate(row, { matchedBy }, context) {
  const { table, defaultValues } = context;
  const { values: rowValues, cellErrors } = readValues(row, defaultValues, context);
  const values = { ...defaultValues, ...rowValues };
  const schemaErrors = validateFields(table.entityType, values);
  // A code is generated later. A row without a name gets none, since a second import could not
  // match it; if it has other errors, those say what it lacks.
  if (!values.code && (matchedBy === 'name' || Object.keys(schemaErrors).length > 1)) {
    delete schemaErrors.code;
  }

  const fieldErrors = { ...schemaErrors, ...cellErrors };
  if (hasKeys(fieldErrors)) return rejectFields({ row, values }, fieldErrors, context);
  return { status: 'new', row, values };
}

/** A row that equals one of several records changes nothing, whichever of them it means. */
function planAmbiguousRow(row, match, context) {
  for (const record of match.records) {
    const plannedRow = planUpdate(row, record, context);
    if (plannedRow.status === 'unchanged') return plannedRow;
  }
  const error = { code: 'ambiguous_match', params: { recordCount: match.records.length } };
  return rejectMatch(row, match, error, context);
}

/**
 * Decides what importing `row` would do.
 * @param {import('./types').Row} row
 * @param {import('./matchRows').RowMatch} match
 * @param {RowContext} context
 * @returns {import('./types').PlannedRow}
 */
export function planRow(row, match, context) {
  const { records, matchedBy, ownerLine } = match;
  const shapeProblem = findShapeProblem(row, context.table);
  if (shapeProblem) return rejectRow(row, shapeProblem, context);
  if (records.length > 1) return planAmbiguousRow(row, match, context);
  if (ownerLine !== row.line) {
    const error = { code: `duplicate_${matchedBy}`, params: { line: ownerLine } };
    return rejectMatch(row, match, error, context);
  }
  return records[0] ? planUpdate(row, records[0], context) : planCreate(row, match, context);
}
