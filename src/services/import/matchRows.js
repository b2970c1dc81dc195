import { getOccupiedCode } from '../../stores/RecordTable';
import { forEachInSlices } from '../../utils/timeSlices';
import { getMatchFieldNames } from './importFields';
import { createNameKey, indexRecords } from './recordIndex';

/** @typedef {import('../../entities/types').EntityRecord} EntityRecord */

/**
 * @typedef {object} RowMatch
 * @property {string | undefined} code The row's own code.
 * @property {'code' | 'name' | null} matchedBy Null for a row that has neither.
 * @property {EntityRecord[]} records The existing records that the row can mean.
 * @property {number} ownerLine The line of the row that this code or name belongs to. Any other row
 *   with it is a duplicate.
 */

function createMatchKey(fieldNames, values) {
  if (!fieldNames.every((name) => values[name])) return null;
  return fieldNames.map((name) => createNameKey(values[name])).join('\n');
}

function addFirstLine(linesByKey, key, line) {
  if (key !== null && !linesByKey.has(key)) linesByKey.set(key, line);
}

/**
 * Matches each row by its code or, when it has none, by its name.
 * @param {import('./types').Table} table
 * @param {EntityRecord[]} records
 * @param {import('./readRow').RowReader} readIdentity Reads the code and the match fields.
 * @returns {Promise<RowMatch[]>} One for each of the table's data rows.
 */
export async function matchRows({ entityType, dataRows }, records, readIdentity) {
  const fieldNames = getMatchFieldNames(entityType);
  const identities = [];
  const linesByCode = new Map();
  const codedLinesByName = new Map();
  const uncodedLinesByName = new Map();
  await forEachInSlices(dataRows, (row) => {
    const { values } = readIdentity(row);
    const codeKey = getOccupiedCode(values);
    const nameKey = createMatchKey(fieldNames, values);
    identities.push({ line: row.line, code: values.code, codeKey, nameKey });
    addFirstLine(linesByCode, codeKey, row.line);
    addFirstLine(codeKey === null ? uncodedLinesByName : codedLinesByName, nameKey, row.line);
  });

  const recordsByCode = await indexRecords(records, getOccupiedCode);
  // A record that the file names by code may be renamed by that row, so its name matches no other.
  const recordsByName = await indexRecords(uncodedLinesByName.size > 0 ? records : [], (record) =>
    linesByCode.has(getOccupiedCode(record)) ? null : createMatchKey(fieldNames, record),
  );

  function matchIdentity({ line, code, codeKey, nameKey }) {
    if (codeKey !== null) {
      const ownerLine = linesByCode.get(codeKey);
      return { code, matchedBy: 'code', records: recordsByCode.get(codeKey) ?? [], ownerLine };
    }
    if (nameKey === null) return { code, matchedBy: null, records: [], ownerLine: line };
    const ownerLine = codedLinesByName.get(nameKey) ?? uncodedLinesByName.get(nameKey);
    return { code, matchedBy: 'name', records: recordsByName.get(nameKey) ?? [], ownerLine };
  }

  const matches = [];
  await forEachInSlices(identities, (identity) => matches.push(matchIdentity(identity)));
  return matches;
}
