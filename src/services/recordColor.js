import { getFieldDefinition } from '../entities';
import { getRecord } from './queryRecords';

/**
 * Returns the color of a record's row: its own, else its category's.
 * @param {import('./workspaceClient').WorkspaceClient} client
 * @param {import('../entities/types').EntityRecord} record
 * @returns {import('../entities/types').EntityRecord | undefined}
 */
export function getRecordColor(client, { entityType, colorId, categoryId }) {
  if (colorId) return getRecord(client, 'color', colorId);
  if (!categoryId) return undefined;
  const categoryType = getFieldDefinition(entityType, 'categoryId').target;
  return getRecord(client, 'color', getRecord(client, categoryType, categoryId)?.colorId);
}
