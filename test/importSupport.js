// Runs the steps of an import without its screen.
import { planImport } from '../src/services/import/planImport';
import { findQuestions, resolveAnswers } from '../src/services/import/questions';
import { readTable } from '../src/services/import/readTable';
import { runImport } from '../src/services/import/runImport';
import { createFormatContext } from './createFormatContext';

/** @param {string | Buffer} content */
export function readCsv(entityType, content, { name = 'list.csv', encoding } = {}) {
  return readTable({ name, bytes: new Uint8Array(Buffer.from(content)) }, { entityType, encoding });
}

/** Returns the plan, with the `table` and the `questions` that led to it. */
export async function planCsv(client, entityType, content, options = {}) {
  const { answers = {}, createsCategories = true } = options;
  const table = await readCsv(entityType, content, options);
  const questions = await findQuestions(table);
  const plan = await planImport(client, table, {
    answers: resolveAnswers(questions, answers),
    createsCategories,
    formatters: createFormatContext(client, options).formatters,
  });
  return { ...plan, table, questions };
}

export async function importCsv(client, entityType, content, options) {
  const plan = await planCsv(client, entityType, content, options);
  await runImport(client, plan);
  return plan;
}

/** Returns the row count of each status that has rows. */
export function countRows({ rowsByStatus }) {
  const counts = Object.entries(rowsByStatus).map(([status, rows]) => [status, rows.length]);
  return Object.fromEntries(counts.filter(([, count]) => count > 0));
}

export function listProblems({ rowsByStatus }) {
  return rowsByStatus.rejected.flatMap(({ row, problems }) =>
    problems.map(({ column, code }) => ({ line: row.line, column: column?.header, code })),
  );
}

export function listNewValues({ rowsByStatus }, fieldName) {
  return rowsByStatus.new.map(({ values }) => values[fieldName]);
}

/** Returns a file of `rowCount` distinct names. */
export function createNamesCsv(rowCount) {
  return ['Name', ...Array.from({ length: rowCount }, (_, index) => `Shop ${index + 1}`)].join(
    '\n',
  );
}
