import { splitIntoBatches } from '../../utils/batches';
import { yieldToEventLoop } from '../../utils/timeSlices';
import { saveRecords } from '../saveRecord';

/** A batch is validated without yielding, so it is smaller than a save allows. */
export const IMPORT_BATCH_SIZE = 250;

/**
 * Saves the plan's categories and then its rows, in atomic batches. After a failure or an abort the
 * saved batches stay, and a new plan of the same file holds only the rest.
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {import('./types').ImportPlan} plan
 * @param {{ signal?: AbortSignal, onProgress?: (savedRowCount: number) => void }} [options]
 * @returns {Promise<void>} Rejects like `saveRecords`.
 */
export async function runImport(client, plan, { signal, onProgress } = {}) {
  const { entityType, categoryDrafts, rowsByStatus } = plan;
  const rowDrafts = rowsByStatus.new.concat(rowsByStatus.changed).map(({ record, values }) => ({
    entityType,
    id: record?.id,
    values,
  }));

  let savedCount = 0;
  for (const drafts of splitIntoBatches(categoryDrafts.concat(rowDrafts), IMPORT_BATCH_SIZE)) {
    await yieldToEventLoop();
    if (signal?.aborted) return;
    await saveRecords(client, drafts);
    savedCount += drafts.length;
    onProgress?.(Math.max(savedCount - categoryDrafts.length, 0));
  }
}
