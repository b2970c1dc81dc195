import { getEmptyValue } from '../../entities/normalizeValues';
import { createCellParser } from './cellParsers';
import { getCellText } from './cellText';

/**
 * Converts a row's cells. A field is left out of `values` when the row says nothing about it.
 * @typedef {(row: import('./types').Row, record?: import('../../entities/types').RecordValues) => {
 *   values: import('../../entities/types').RecordValues,
 *   fieldErrors: import('../../entities/types').FieldErrors,
 * }} RowReader
 */

/**
 * @param {import('./types').MappedColumn[]} columns
 * @param {import('./cellParsers').ParserContext} context
 * @returns {RowReader}
 */
export function createRowReader(columns, context) {
  const parsers = columns.map(({ field }) => createCellParser(field, context));

  return (row, record) => {
    const values = {};
    const fieldErrors = {};
    const mergedRecord = { ...record };
    columns.forEach((column, index) => {
      const { name, kind } = column.field;
      const text = getCellText(row, column, context.answers);
      // Every record has a code and a status, so an empty cell cannot mean "clear it".
      if (text === undefined || (text === '' && (kind === 'code' || name === 'active'))) return;

      const { value, error } =
        text === '' ? { value: getEmptyValue(kind) } : parsers[index](text, mergedRecord);
      if (error) {
        fieldErrors[name] = error;
      } else {
        values[name] = value;
        mergedRecord[name] = value;
      }
    });
    return { values, fieldErrors };
  };
}
