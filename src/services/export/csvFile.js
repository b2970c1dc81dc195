import Papa from 'papaparse';

import { splitIntoBatches } from '../../utils/batches';
import { toCalendarDate } from '../../utils/dates';
import { escapeFormulas } from '../../utils/formulaEscaping';
import { forEachInSlices } from '../../utils/timeSlices';
import { shareTextFile } from '../files/shareFile';

/** Without it, Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_ENDING = '\r\n';
const ROW_BATCH_SIZE = 100;

/** @typedef {import('../../utils/formatters').Formatters} Formatters */

/**
 * @param {Formatters} formatters
 * @returns {{ delimiter: string, decimalSeparator: string }} What spreadsheets expect in the
 *   device's region.
 */
export function getCsvDialect({ decimalSeparator }) {
  return decimalSeparator === ','
    ? { delimiter: ';', decimalSeparator: ',' }
    : { delimiter: ',', decimalSeparator: '.' };
}

/**
 * @param {string[][]} rows
 * @param {Formatters} formatters
 * @returns {Promise<string>} CSV text in which no cell is a formula.
 */
export async function createCsvText(rows, formatters) {
  const options = {
    delimiter: getCsvDialect(formatters).delimiter,
    newline: LINE_ENDING,
  };
  const parts = [BYTE_ORDER_MARK];
  await forEachInSlices(splitIntoBatches(rows, ROW_BATCH_SIZE), (batch) => {
    const escapedRows = batch.map((cells) => cells.map((cell) => escapeFormulas(cell.trim())));
    parts.push(Papa.unparse(escapedRows, options), LINE_ENDING);
  });
  return parts.join('');
}

/**
 * Opens the share sheet with a CSV file, named after `title` and today's date.
 * @param {import('../../platform/createPhoneAdapters').Adapters} adapters
 * @param {{ title: string, rows: string[][], formatters: Formatters }} options
 * @returns {Promise<void>} Rejects with a `FileError`.
 */
export async function shareCsvFile(adapters, { title, rows, formatters }) {
  await shareTextFile(adapters, {
    text: await createCsvText(rows, formatters),
    title: `${title} ${toCalendarDate(adapters.clock.now())}`,
    mimeType: 'text/csv',
  });
}
