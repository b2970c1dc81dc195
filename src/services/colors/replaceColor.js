import { runTransaction } from '../../sync/transaction';
import { splitIntoBatches } from '../../utils/batches';
import { findReferences } from '../references';
import { MAX_SAVE_BATCH_SIZE, saveDraft, ValidationError } from '../saveRecord';
import { assertAdmin } from '../settings';

/** @typedef {import('../workspaceClient').WorkspaceClient} WorkspaceClient */

/** Returns one referrer per record, although the settings can refer to a color twice. */
function listColorReferrers(client, colorId) {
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
function moveReferrers(transaction, referrers, { sourceId, targetId }) {
  const counts = { movedCount: 0, skippedCount: 0 };
  for (const { entityType, id, fieldNames } of referrers) {
    const { record } = transaction.getRow(entityType, id);
    const names = fieldNames.filter((name) => record?.[name] === sourceId);
    if (names.length === 0 || record.deleted) continue;

    const values = Object.fromEntries(names.map((name) => [name, targetId]));
    try {
      saveDraft(transaction, { entityType, id, values });
      if (entityType !== 'settings') counts.movedCount += 1;
    } catch (error) {
      if (!(error instanceof ValidationError)) throw error;
      counts.skippedCount += 1;
    }
  }
  return counts;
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
 * @returns {Promise<{ movedCount: number, skippedCount: number }>} `movedCount` leaves out the
 *   settings. A record that is invalid for another reason, such as a rejected code, is skipped.
 *   Rejects with the storage's error, or with an `AdminRequiredError` before any change when the
 *   source color is a default.
 */
export async function replaceColor(client, { sourceId, targetId, onProgress }) {
  const referrers = listColorReferrers(client, sourceId);
  if (referrers.some(({ entityType }) => entityType === 'settings')) assertAdmin(client);

  const result = { movedCount: 0, skippedCount: 0 };
  let processedCount = 0;
  for (const batch of splitIntoBatches(referrers, MAX_SAVE_BATCH_SIZE)) {
    onProgress?.({ processedCount, totalCount: referrers.length });
    const { movedCount, skippedCount } = await runTransaction(client, (transaction) =>
      moveReferrers(transaction, batch, { sourceId, targetId }),
    );
    result.movedCount += movedCount;
    result.skippedCount += skippedCount;
    processedCount += batch.length;
  }
  return result;
}
