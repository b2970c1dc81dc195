import { getEntityDefinition } from '../entities';
import { iterateAuditPages } from '../storage/auditPages';
import { createRecordsStore } from '../stores/recordsStore';
import { createSyncStore } from '../stores/syncStore';
import { createTaskQueue } from '../utils/taskQueue';
import { runExclusively } from './loadRecords';
import { addNotices } from './notices';
import { createRetryItem, isFailed, listOutboxItems, SOURCE_APP } from './outbox';
import { pullChanges } from './pull';
import { runTransaction } from './transaction';
import { requeueUploads } from './uploads';

async function createStagingClient(client) {
  return {
    ...client,
    storage: await client.storageSlots.openEmptySpare(),
    recordsStore: createRecordsStore(),
    syncStore: createSyncStore(client.session.workspace),
    enqueueTask: createTaskQueue(),
  };
}

function iterateStoredPages({ storage, syncStore }) {
  return iterateAuditPages(storage, syncStore.getState().checkpoint.auditSequence);
}

async function readEntryIds(client) {
  const entryIds = new Set();
  for await (const entries of iterateStoredPages(client)) {
    for (const entry of entries) entryIds.add(entry.id);
  }
  return entryIds;
}

/** Returns the stored entries that are not in `serverEntryIds`, oldest first. */
async function findMissingEntries(client, serverEntryIds) {
  const missingEntries = [];
  for await (const entries of iterateStoredPages(client)) {
    missingEntries.push(...entries.filter((entry) => !serverEntryIds.has(entry.id)));
  }
  return missingEntries.reverse();
}

function canRequeue(client, entry) {
  const isOwnChange = entry.userId === client.session.user.id && entry.sourceApp === SOURCE_APP;
  return isOwnChange && getEntityDefinition(entry.entityType) !== undefined;
}

function convertToOutboxItem(entry) {
  const { id, entityType, entityId, action, oldValues, newValues, at, sourceApp } = entry;
  return {
    change: { id, entityType, entityId, action, oldValues, newValues, at, sourceApp },
    status: 'pending',
    error: null,
    isFix: false,
    userId: entry.userId,
    userName: entry.userName,
    recordLabels: entry.recordLabels,
  };
}

function appendItems(client, items) {
  return runTransaction(client, (transaction) => {
    for (const item of items) {
      const { entityType, entityId } = item.change;
      transaction.setOutboxItems(entityType, entityId, [
        ...transaction.getRow(entityType, entityId).items,
        { ...item, order: transaction.allocateOrder() },
      ]);
    }
  });
}

async function copyUnsyncedData(client, stagingClient) {
  const { createUuid } = client.adapters;
  const serverEntryIds = await readEntryIds(stagingClient);
  const missingEntries = await findMissingEntries(client, serverEntryIds);
  const requeuedItems = missingEntries
    .filter((entry) => canRequeue(client, entry))
    .map(convertToOutboxItem);
  // A change can have failed only because the changes before it were missing.
  const outboxItems = listOutboxItems(client)
    .filter((item) => !serverEntryIds.has(item.change.id))
    .map((item) => (isFailed(item) ? createRetryItem(item, createUuid()) : item));
  await appendItems(stagingClient, [...requeuedItems, ...outboxItems]);
  // A change that the restored server has just accepted can name a file from before the restore.
  await requeueUploads(client, [...requeuedItems, ...listOutboxItems(client)]);

  const at = stagingClient.syncStore.getState().checkpoint.lastSyncedAt;
  await addNotices(stagingClient, [
    ...client.syncStore
      .getState()
      .notices.filter((notice) => notice.type !== 'lostEdit' || serverEntryIds.has(notice.id)),
    { id: createUuid(), type: 'historyChanged', at, requeuedCount: requeuedItems.length },
    ...missingEntries
      .filter((entry) => !canRequeue(client, entry))
      .map((entry) => ({ id: entry.id, type: 'missingChange', entry })),
  ]);
}

/**
 * Handles `history_changed`: runs a first sync into the spare storage, copies over whatever the
 * server lacks, and then switches to it. A crash before the switch leaves the old storage intact.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @returns {Promise<void>}
 */
export async function recoverFromHistoryChange(client) {
  const stagingClient = await createStagingClient(client);
  await pullChanges(stagingClient);

  await runExclusively(client, async () => {
    await copyUnsyncedData(client, stagingClient);
    await client.storageSlots.activate(stagingClient.storage);

    const oldStorage = client.storage;
    const { checkpoint, notices } = stagingClient.syncStore.getState();
    client.storage = stagingClient.storage;
    client.syncStore.setState({ checkpoint, notices });
    client.recordsStore.setState(({ revision }) => ({
      ...stagingClient.recordsStore.getState(),
      revision: revision + 1,
    }));
    await oldStorage.clear();
  });
}
