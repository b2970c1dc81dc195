import { getEntityDefinition, getFieldDefinition } from '../../entities';
import { loadRecords } from '../../sync/loadRecords';
import { forEachInSlices } from '../../utils/timeSlices';
import { listRecords } from '../queryRecords';
import { getDefaultValue } from '../suggestValues';
import { createCodeGenerator } from './codeGenerator';
import { getMatchFieldNames, listMappedColumns } from './importFields';
import { matchRows } from './matchRows';
import { planRow } from './planRow';
import { createRowReader } from './readRow';
import { ReferenceResolver } from './ReferenceResolver';

/** @typedef {import('./types').ImportPlan} ImportPlan */

function getDefaultValues(client, entityType) {
  const entries = getEntityDefinition(entityType)
    .fields.map((field) => [field.name, getDefaultValue(client, field)])
    .filter(([, value]) => value !== null);
  return Object.fromEntries(entries);
}

async function addMissingCodes(client, entityType, newRows, matches) {
  const uncodedRows = newRows.filter(({ values }) => !values.code);
  if (!getFieldDefinition(entityType, 'code') || uncodedRows.length === 0) return;
  const fileCodes = matches.map(({ code }) => code).filter(Boolean);
  const generateCode = await createCodeGenerator(client, entityType, fileCodes);
  await forEachInSlices(uncodedRows, ({ values }) => {
    values.code = generateCode();
  });
}

/**
 * @param {ImportPlan} plan
 * @returns {number}
 */
export function countRowsToSave({ rowsByStatus }) {
  return rowsByStatus.new.length + rowsByStatus.changed.length;
}

/**
 * Works out what importing `table` would do. Writes nothing.
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('./types').Table} table
 * @param {object} options
 * @param {import('./types').Answers} options.answers
 * @param {boolean} options.createsCategories
 * @param {import('../../utils/formatters').Formatters} options.formatters
 * @returns {Promise<ImportPlan>}
 */
export async function planImport(client, table, { answers, createsCategories, formatters }) {
  await loadRecords(client);
  const { entityType } = table;
  const columns = listMappedColumns(table);
  const references = new ReferenceResolver(client, createsCategories);
  await references.indexTargets(columns.map(({ field }) => field));
  const parserContext = { entityType, answers, formatters, references };

  const identityNames = ['code', ...getMatchFieldNames(entityType)];
  const identityColumns = columns.filter(({ fieldName }) => identityNames.includes(fieldName));
  const readIdentity = createRowReader(identityColumns, parserContext);
  const matches = await matchRows(table, listRecords(client, entityType), readIdentity);

  const rowContext = {
    table,
    answers,
    readRow: createRowReader(columns, parserContext),
    defaultValues: getDefaultValues(client, entityType),
  };
  const rowsByStatus = { new: [], changed: [], unchanged: [], rejected: [] };
  const usedCategoryIds = new Set();
  await forEachInSlices(table.dataRows, (row, index) => {
    const plannedRow = planRow(row, matches[index], rowContext);
    rowsByStatus[plannedRow.status].push(plannedRow);
    if (plannedRow.status !== 'rejected') usedCategoryIds.add(plannedRow.values.categoryId);
  });
  await addMissingCodes(client, entityType, rowsByStatus.new, matches);

  const missingCategories = references.listCategoryDrafts();
  const categoryDrafts = missingCategories.filter(({ id }) => usedCategoryIds.has(id));
  const offeredCategories = createsCategories ? categoryDrafts : missingCategories;
  const missingCategoryNames = offeredCategories.map(({ values }) => values.name);
  return { entityType, rowsByStatus, categoryDrafts, missingCategoryNames };
}
