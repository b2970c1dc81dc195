import { postChanges } from '../api/syncApi';
import { applyChangeResults } from './changeResults';

/** The server's limit for one push. */
export const MAX_PUSH_BATCH_SIZE = 1000;

/**
 * Sends `changes` in order. A 413 or a timeout halves `client.pushBatchSize`, until all are sent.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @param {import('../stores/recordRow').OutboxItem['change'][]} changes
 * @returns {Promise<void>}
 */
export async function pushChanges(client, changes) {
  const acceptedIds = new Set();
  let sentCount = 0;
  while (sentCount < changes.length) {
    const batch = changes.slice(sentCount, sentCount + client.pushBatchSize);
    try {
      const { results } = await postChanges(client.api, batch);
      await applyChangeResults(
        client,
        batch.map((change, index) => ({ change, error: results[index].error })),
        acceptedIds,
      );
      sentCount += batch.length;
    } catch (error) {
      const isTooLarge = error.status === 413;
      if (isTooLarge || error.code === 'timeout')
        client.pushBatchSize = Math.ceil(batch.length / 2);
      const canRetryNow = isTooLarge && batch.length > 1;
      if (!canRetryNow) throw error;
    }
  }
  client.pushBatchSize = MAX_PUSH_BATCH_SIZE;
}
