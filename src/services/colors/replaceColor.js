import { loadRecords } from '../../sync/loadRecords';
import { splitIntoBatches } from '../../utils/batches';
import { getRecord } from '../queryRecords';
import { findReferences } from '../references';
import { MAX_SAVE_BATCH_SIZE, saveRecords, validateRecord } from '../saveRecord';
import { assertAdmin } from '../settings';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {{ entityType: string, id: string, fieldNames: string[] }} Referrer */

/**
 * @param {WorkspaceClient} client
 * @param {string} colorId
 * @returns {Referrer[]} One per record, although the settings can refer to a color twice.
 */
export function listColorReferrers(client, colorId) {
  const referrersById = new Map();
  const references = findReferences(client, { entityType: 'color', id: colorId });
  for (const { record, fieldName } of references) {
    const { entityType, id } = record;
    if (!referrersById.has(id)) referrersById.set(id, { entityType, id, fieldNames: [] });
    referrersById.get(id).fieldNames.push(fieldName);
  }
  return [...referrersById.values()];
}

/** Reads each record again, because a pull between two batches may have changed or deleted it. */
function createDrafts(client, referrers, { sourceId, targetId }) {
  return referrers.flatMap(({ entityType, id, fieldNames }) => {
    const record = getRecord(client, entityType, id);
    const names = fieldNames.filter((name) => record?.[name] === sourceId);
    if (names.length === 0 || record.deleted) return [];
    return { entityType, id, values: Object.fromEntries(names.map((name) => [name, targetId])) };
  });
}

/**
 * Moves every referrer of one color to another, with one audited change each. Each batch is atomic,
 * so after a failure another call moves the remaining records.
 * @param {WorkspaceClient} client
 * @param {object} options
 * @param {string} options.sourceId
 * @param {string} options.targetId
 * @param {(progress: { processedCount: number, totalCount: number }) => void} [options.onProgress]
 *   Called before each batch.
 * @returns {Promise<{ movedCount: number, skippedCount: number }>} A record that is invalid for
 *   another reason, such as a rejected code, is skipped. Rejects with the storage's error, or with
 *   an `AdminRequiredError` before any change when the source color is a default.
 */
export async function replaceColor(client, { sourceId, targetId, onProgress }) {
  const referrers = listColorReferrers(client, sourceId);
  if (referrers.some(({ entityType }) => entityType === 'settings')) assertAdmin(client);

  const isValid = (draft) => Object.keys(validateRecord(client, draft)).length === 0;
  const result = { movedCount: 0, skippedCount: 0 };
  let processedCount = 0;
  for (const batch of splitIntoBatches(referrers, MAX_SAVE_BATCH_SIZE)) {
    onProgress?.({ processedCount, totalCount: referrers.length });
    // Waits for queued writes, so that `createDrafts` sees them.
    await loadRecords(client);
    const drafts = createDrafts(client, batch, { sourceId, targetId });
    const movedRecords = await saveRecords(client, drafts.filter(isValid));
    result.movedCount += movedRecords.length;
    result.skippedCount += drafts.length - movedRecords.length;
    processedCount += batch.length;
  }
  return result;
}
