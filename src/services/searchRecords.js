import { MASTER_LIST_DEFINITIONS } from '../entities';
import { listRecords } from './queryRecords';

const SEARCHED_ENTITY_TYPES = [
  ...MASTER_LIST_DEFINITIONS.map(({ entityType }) => entityType),
  'document',
];

/**
 * Searches every master list, and the documents' titles.
 * @param {import('./workspaceClient').WorkspaceClient} client
 * @param {string} query
 * @returns {{ entityType: string, records: import('../entities/types').EntityRecord[] }[]} the lists that have a match
 */
export function searchRecords(client, query) {
  return SEARCHED_ENTITY_TYPES.map((entityType) => ({
    entityType,
    records: listRecords(client, entityType, { query }),
  })).filter(({ records }) => records.length > 0);
}
