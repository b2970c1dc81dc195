import { getExtension } from '../../utils/fileNames';
import { yieldToEventLoop } from '../../utils/timeSlices';
import { pickFileBytes } from '../files/pickFile';
import { createTable } from './createTable';
import { decodeText, DEFAULT_ENCODING } from './decodeText';
import { detectLayout } from './detectLayout';
import { ImportFileError } from './ImportFileError';
import { IMPORT_LIMITS, MAX_IMPORT_SIZE_BYTES } from './limits';
import { normalizeFileText, parseRows } from './parseRows';

const SPREADSHEET_EXTENSIONS = ['xlsx', 'xlsm', 'xlsb', 'xls', 'ods', 'numbers'];
const OTHER_FORMAT_EXTENSIONS = 'pdf doc docx zip jpg jpeg png heic json xml html vcf'.split(' ');
/** The first bytes of an .xlsx and of an .xls file, which reveal one that was renamed to .csv. */
const SPREADSHEET_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];
const INTERLEAVED_NUL_PATTERN = /\0[^\0]\0[^\0]\0/;
const TEXT_CHECK_LENGTH = 1000;

/** @typedef {import('./types').ImportFile} ImportFile */

function assertTextFile({ name, bytes }) {
  const extension = getExtension(name ?? '');
  if (OTHER_FORMAT_EXTENSIONS.includes(extension)) {
    throw new ImportFileError('not_csv', `The extension "${extension}" is not that of a CSV file`);
  }
  const hasSignature = (signature) => signature.every((byte, index) => bytes[index] === byte);
  if (SPREADSHEET_EXTENSIONS.includes(extension) || SPREADSHEET_SIGNATURES.some(hasSignature)) {
    throw new ImportFileError('spreadsheet', `The file "${name}" is a spreadsheet`);
  }
}

/** A wrong character width decodes without an error, to text with NULs or without line breaks. */
function assertLegibleText(text, encoding) {
  const isGarbled =
    encoding === 'utf-16'
      ? !text.includes('\n')
      : INTERLEAVED_NUL_PATTERN.test(text.slice(0, TEXT_CHECK_LENGTH));
  if (isGarbled) throw new ImportFileError('wrong_encoding', `The text is not ${encoding}`);
}

/**
 * Offers every file type, because storage providers report CSV files under many.
 * @param {import('../../platform/createPhoneAdapters').Adapters} adapters
 * @returns {Promise<ImportFile | null>} Null when the user cancels. Rejects with a `FileError`.
 */
export function pickImportFile(adapters) {
  return pickFileBytes(adapters, { maxSizeBytes: MAX_IMPORT_SIZE_BYTES });
}

/**
 * @param {ImportFile} file
 * @param {{ entityType: string, encoding?: string }} options
 * @returns {Promise<import('./types').Table>} Rejects with an `ImportFileError`.
 */
export async function readTable(file, { entityType, encoding = DEFAULT_ENCODING }) {
  assertTextFile(file);
  const text = normalizeFileText(decodeText(file.bytes, encoding));
  assertLegibleText(text, encoding);
  await yieldToEventLoop();

  const { delimiter, headerIndex } = detectLayout(text, entityType);
  const leadingRowCount = headerIndex + 1;
  const maxRowCount = leadingRowCount + IMPORT_LIMITS.maxRowCount;
  const rows = await parseRows(text, { delimiter, maxRowCount });
  if (rows.length <= leadingRowCount) {
    throw new ImportFileError('no_rows', `The file "${file.name}" has no row below its header`);
  }
  return createTable({ entityType, rows, headerIndex });
}

/**
 * Any bytes decode as Windows-1252, so only the user can tell whether the result is right.
 * @param {import('./types').Row[]} rows
 * @returns {string | undefined} The first cell whose text depends on the encoding.
 */
export function findEncodingSample(rows) {
  const isNonAscii = (text) => /[\u0080-\uffff]/.test(text);
  return rows.find(({ cells }) => isNonAscii(cells.join('')))?.cells.find(isNonAscii);
}
