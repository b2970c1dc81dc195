import { getFieldDefinition } from '../../entities';
import { getOccupiedCode } from '../../stores/RecordTable';
import { normalizeCode } from '../../utils/text';
import { getRecord, listRecords } from '../queryRecords';

/** @typedef {import('../../entities/types').EntityRecord} EntityRecord */

/**
 * Finds the other record behind an error: the holder of the code, or the target of the reference.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {EntityRecord} record With the values that were refused.
 * @param {{ code: string, field?: string }} error
 * @returns {EntityRecord | undefined}
 */
export function findBlockingRecord(client, record, error) {
  if (error.code === 'code_in_use' && record.code) {
    const code = normalizeCode(record.code);
    return listRecords(client, record.entityType, { query: record.code }).find(
      (candidate) => candidate.id !== record.id && getOccupiedCode(candidate) === code,
    );
  }
  const target = getFieldDefinition(record.entityType, error.field)?.target;
  if (error.code !== 'reference_not_found' || !target) return undefined;
  return getRecord(client, target, record[error.field]);
}
