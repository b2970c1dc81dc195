import { ApiError } from '../api/ApiError';
import { recoverFromHistoryChange } from './historyRecovery';
import { loadRecords } from './loadRecords';
import { isPending, listOutboxItems } from './outbox';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import { runTransaction } from './transaction';

/** The server accepts the session, but not its user as a member of the workspace. */
export const MEMBERSHIP_ERROR_CODES = ['member_removed', 'forbidden'];
export const ACCESS_ERROR_CODES = ['unauthorized', ...MEMBERSHIP_ERROR_CODES];

async function pullOrRecover(client) {
  try {
    await pullChanges(client);
  } catch (error) {
    if (error.code !== 'history_changed') throw error;
    await recoverFromHistoryChange(client);
  }
}

async function pushAndPull(client) {
  await loadRecords(client);
  const pushedIds = new Set();
  const listUnpushedChanges = () =>
    listOutboxItems(client)
      .filter((item) => isPending(item) && !pushedIds.has(item.change.id))
      .map((item) => item.change);

  // An accepted fix and a recovery both add pending changes, which need another round.
  let changes = listUnpushedChanges();
  do {
    for (const change of changes) pushedIds.add(change.id);
    try {
      await pushChanges(client, changes);
    } finally {
      await pullOrRecover(client);
    }
    changes = listUnpushedChanges();
  } while (changes.length > 0);
}

function describeFailure(error) {
  const errorCode = error instanceof ApiError ? error.code : 'storage_failed';
  return {
    connection: errorCode === 'offline' ? 'offline' : 'retrying',
    errorCode,
    ...(ACCESS_ERROR_CODES.includes(errorCode) && { accessError: errorCode }),
  };
}

function storeMembershipError(client, membershipError) {
  return runTransaction(client, (transaction) => {
    transaction.checkpoint = { ...client.syncStore.getState().checkpoint, membershipError };
  });
}

/**
 * Pushes the outbox, then pulls, also when the push failed. Cycles run one at a time, and report
 * their outcome in the sync store.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @returns {Promise<void>} Rejects with the failure.
 */
export function runSyncCycle(client) {
  const { syncStore } = client;
  return client.enqueueSyncCycle(async () => {
    syncStore.setState({ isSyncing: true });
    try {
      await pushAndPull(client);
    } catch (error) {
      if (MEMBERSHIP_ERROR_CODES.includes(error.code)) {
        // A failed write must not hide the refusal. The next refusal repeats the write.
        await storeMembershipError(client, error.code).catch(() => {});
      }
      syncStore.setState({ isSyncing: false, ...describeFailure(error) });
      throw error;
    }
    syncStore.setState({
      isSyncing: false,
      connection: 'online',
      errorCode: null,
      accessError: null,
    });
  });
}
