import { getFieldKind } from '../../entities';
import { forEachInSlices } from '../../utils/timeSlices';
import { createOptionParser } from './cellParsers';
import { getCellText, isNullCell } from './cellText';
import { listMappedColumns } from './importFields';
import { countDistinctReadings, listReadings, NOTATIONS } from './notations';

/** @typedef {import('./types').Answers} Answers */
/** @typedef {import('./types').Question} Question */

/** Returns a function that gives a cell's kind, which for a raise's value depends on its row. */
function createKindReader(entityType, columns) {
  const optionColumns = columns
    .filter(({ field }) => field.kind === 'enum')
    .map((column) => ({ column, parseOption: createOptionParser(entityType, column.field) }));

  return (row, field) => {
    const values = {};
    for (const { column, parseOption } of optionColumns) {
      values[column.fieldName] = parseOption(getCellText(row, column, {}) ?? '').value;
    }
    return getFieldKind(field, values);
  };
}

/** Returns the first cell with each distinct text among the cells of `kinds`. */
async function listDistinctCells({ entityType, dataRows }, columns, kinds) {
  const readKind = createKindReader(entityType, columns);
  const cellsByText = new Map();
  for (const column of columns.filter(({ field }) => kinds.includes(getFieldKind(field, {})))) {
    await forEachInSlices(dataRows, (row) => {
      const text = getCellText(row, column, {});
      if (!text || cellsByText.has(text) || !kinds.includes(readKind(row, column.field))) return;
      cellsByText.set(text, { line: row.line, column, text });
    });
  }
  return [...cellsByText.values()];
}

async function findNotationQuestion(table, columns, notation) {
  let question = null;
  let maxReadingCount = 1;
  let viableAnswers = notation.answers;

  await forEachInSlices(await listDistinctCells(table, columns, notation.kinds), (cell) => {
    const options = listReadings(notation, cell.text);
    if (options.length === 0) return;
    viableAnswers = viableAnswers.filter((viable) =>
      options.some(({ answer }) => answer === viable),
    );
    const readingCount = countDistinctReadings(options);
    if (readingCount <= maxReadingCount) return;
    maxReadingCount = readingCount;
    question = { id: notation.id, example: cell, options };
  });

  const inferredAnswer = viableAnswers.length === 1 ? viableAnswers[0] : undefined;
  return question && { ...question, inferredAnswer };
}

async function findNullQuestion({ dataRows }, columns) {
  let example = null;
  await forEachInSlices(dataRows, ({ line, cells }) => {
    if (example || !cells.some(isNullCell)) return;
    for (const column of columns) {
      const text = column.indexes.map((index) => cells[index]).find(isNullCell);
      if (text) example ??= { line, column, text };
    }
  });
  return (
    example && { id: 'nullCells', example, options: [{ answer: 'empty' }, { answer: 'text' }] }
  );
}

/**
 * Finds what can be read in more than one way in the used columns: one question for each kind.
 * @param {import('./types').Table} table
 * @returns {Promise<Question[]>}
 */
export async function findQuestions(table) {
  const columns = listMappedColumns(table);
  const questions = [];
  for (const notation of NOTATIONS) {
    questions.push(await findNotationQuestion(table, columns, notation));
  }
  questions.push(await findNullQuestion(table, columns));
  return questions.filter(Boolean);
}

/**
 * @param {Question[]} questions
 * @param {Answers} userAnswers
 * @returns {Answers} The user's answers, completed with those that the file itself gives.
 */
export function resolveAnswers(questions, userAnswers) {
  return Object.fromEntries(
    questions.map(({ id, inferredAnswer }) => [id, userAnswers[id] ?? inferredAnswer]),
  );
}
