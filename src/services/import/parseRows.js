import Papa from 'papaparse';

import { unescapeFormulas } from '../../utils/formulaEscaping';
import { sanitizeText } from '../../utils/text';
import { yieldToEventLoop } from '../../utils/timeSlices';
import { ImportFileError } from './ImportFileError';

const CHUNK_LENGTH = 128 * 1024;
const SPECIAL_CHARACTER_PATTERN = /['"\0]/;
/** `="0042"` keeps zeros in Excel. Papa Parse leaves the quotes on a cell that starts with a space. */
const WRAPPED_CELL_PATTERN = /^(?:=| +)"([^"]*)" *$/;
/** Text reports draw lines such as `-----` between their rows. */
const EMPTY_ROW_PATTERN = /^[-=_`]*$/;

/** @typedef {import('./types').Row} Row */

function cleanCell(cell) {
  if (!SPECIAL_CHARACTER_PATTERN.test(cell)) return cell.trim();
  return unescapeFormulas(sanitizeText(cell.replace(WRAPPED_CELL_PATTERN, '$1')));
}

const isEmptyRow = (cells) => cells.every((cell) => EMPTY_ROW_PATTERN.test(cell));

/**
 * @param {string} text
 * @returns {string} With composed accents and `\n` line endings, as the parser expects.
 */
export function normalizeFileText(text) {
  return text.replace(/\r\n?/g, '\n').normalize('NFC');
}

/**
 * @param {string} text From `normalizeFileText`.
 * @param {{ delimiter: string, rowCount: number }} options
 * @returns {string[][]} The cells of the first rows that `parseRows` would return.
 */
export function parseFirstRows(text, { delimiter, rowCount }) {
  const rows = [];
  Papa.parse(text.slice(0, CHUNK_LENGTH), {
    delimiter,
    newline: '\n',
    step({ data }, parser) {
      const cells = data.map(cleanCell);
      if (!isEmptyRow(cells)) rows.push(cells);
      if (rows.length === rowCount) parser.abort();
    },
  });
  return rows;
}

/**
 * Parses `text` in chunks, and yields to the event loop between them.
 * @param {string} text From `normalizeFileText`.
 * @param {{ delimiter: string, maxRowCount: number }} options
 * @returns {Promise<Row[]>} Without empty rows. Rejects with an `ImportFileError`.
 */
export function parseRows(text, { delimiter, maxRowCount }) {
  const rows = [];
  let line = 1;

  function addChunk({ data, errors }) {
    data.forEach((rawCells, index) => {
      // After a stray quote the parser joins the following rows into one cell, so none is reliable.
      if (index === errors[0]?.row) {
        throw new ImportFileError('stray_quote', `${errors[0].code} on line ${line}`, { line });
      }
      const cells = rawCells.map(cleanCell);
      if (!isEmptyRow(cells)) rows.push({ line, cells });
      line += rawCells.join('').split('\n').length;
    });
    if (rows.length > maxRowCount) {
      throw new ImportFileError('too_many_rows', `The row count exceeds ${maxRowCount}`);
    }
  }

  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk(results, parser) {
        parser.pause();
        yieldToEventLoop()
          .then(() => addChunk(results))
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}
