import { MASTER_LIST_DEFINITIONS } from '../entities';
import { listRecords } from './queryRecords';

/**
 * Searches every master list.
 * @param {import('./workspaceClient').WorkspaceClient} client
 * @param {string} query
 * @returns {{ entityType: string, records: import('../entities/types').EntityRecord[] }[]} the lists that have a match
 */
export function searchRecords(client, query) {
  return MASTER_LIST_DEFINITIONS.map(({ entityType }) => ({
    entityType,
    records: listRecords(client, entityType, { query }),
  })).filter(({ records }) => records.length > 0);
}
