import { normalizeCode } from '../../utils/text';
import { forEachInSlices } from '../../utils/timeSlices';

/** @typedef {import('../../entities/types').EntityRecord} EntityRecord */

/**
 * @param {string} name
 * @returns {string} The same key for names that differ only in case or in white space.
 */
export function createNameKey(name) {
  return normalizeCode(name).replace(/\s+/g, ' ');
}

/**
 * @param {EntityRecord[]} records
 * @param {(record: EntityRecord) => string | null} getKey Null leaves the record out.
 * @returns {Promise<Map<string, EntityRecord[]>>}
 */
export async function indexRecords(records, getKey) {
  const recordsByKey = new Map();
  await forEachInSlices(records, (record) => {
    const key = getKey(record);
    if (key === null) return;
    if (!recordsByKey.has(key)) recordsByKey.set(key, []);
    recordsByKey.get(key).push(record);
  });
  return recordsByKey;
}
