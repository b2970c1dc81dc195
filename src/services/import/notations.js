import { readDate } from './readDate';
import { readNumber, readPercent } from './readNumber';

/**
 * A way in which files differ, so that one text can have several values.
 * @typedef {object} Notation
 * @property {keyof import('./types').Answers} id
 * @property {import('../../entities/types').FieldKind[]} kinds The fields that it applies to.
 * @property {string[]} answers
 * @property {(text: string, answer: string) => string | null} readText
 */

/** @type {Notation} */
export const DATE_ORDER = {
  id: 'dateOrder',
  kinds: ['date'],
  answers: ['dayFirst', 'monthFirst', 'yearFirst'],
  readText: readDate,
};

/** @type {Notation} */
export const DECIMAL_MARK = {
  id: 'decimalMark',
  kinds: ['integer', 'percent', 'money'],
  answers: ['point', 'comma'],
  readText: readNumber,
};

/** @type {Notation} */
const PERCENT_SCALE = {
  id: 'percentScale',
  kinds: ['percent'],
  answers: ['percent', 'fraction'],
  readText: readPercent,
};

export const NOTATIONS = [DATE_ORDER, DECIMAL_MARK, PERCENT_SCALE];

/**
 * @param {Notation} notation
 * @param {string} text
 * @returns {{ answer: string, reading: string }[]} The answers under which `text` is readable.
 */
export function listReadings({ answers, readText }, text) {
  return answers
    .map((answer) => ({ answer, reading: readText(text, answer) }))
    .filter(({ reading }) => reading !== null);
}

/**
 * @param {{ reading: string }[]} readings
 * @returns {number}
 */
export function countDistinctReadings(readings) {
  return new Set(readings.map(({ reading }) => reading)).size;
}

/**
 * Reads `text` as answered. Without an answer, it has to have a single reading.
 * @param {Notation} notation
 * @param {string} text
 * @param {import('./types').Answers} answers
 * @returns {string | null}
 */
export function resolveReading(notation, text, answers) {
  const answer = answers[notation.id];
  if (answer) return notation.readText(text, answer);
  const readings = listReadings(notation, text);
  return countDistinctReadings(readings) === 1 ? readings[0].reading : null;
}
