import { fetchPage } from '../api/syncApi';
import { getAuthorId } from '../storage/auditPages';
import { yieldToEventLoop } from '../utils/timeSlices';
import { applyChangeResults } from './changeResults';
import { findLostEdits } from './lostEdits';
import { addNotices, dismissNotices } from './notices';
import { removeItems } from './outbox';
import { runTransaction } from './transaction';

async function requestPage(client, cursor) {
  const page = await fetchPage(client.api, cursor);
  return { ...page, clockOffset: Date.parse(page.serverTime) - client.adapters.clock.now() };
}

function createCheckpoint(previous, page) {
  const userNames = { ...previous.userNames };
  for (const entry of page.auditEntries) {
    userNames[getAuthorId(entry)] = entry.userName;
  }
  return {
    cursor: page.cursor,
    serverTime: Date.parse(page.serverTime),
    clockOffset: page.clockOffset,
    lastSyncedAt: page.hasMore ? previous.lastSyncedAt : page.serverTime,
    hasRecords: previous.hasRecords || !page.hasMoreRecords,
    recordSequence: page.records.at(-1)?.sequence ?? previous.recordSequence,
    auditSequence: page.auditEntries.at(-1)?.sequence ?? previous.auditSequence,
    latestSequence: page.latestSequence,
    initialSequence: previous.initialSequence ?? page.latestSequence,
    userNames,
    membership: page.workspace,
  };
}

function findRecoveredChanges(client, entries) {
  const entryIds = new Set(entries.map((entry) => entry.id));
  const { notices } = client.syncStore.getState();
  return notices.filter((notice) => notice.type === 'missingChange' && entryIds.has(notice.id));
}

async function storePage(client, page) {
  // An audit entry proves acceptance, also when the push response was lost. These steps are
  // idempotent and precede the cursor, so a crash cannot skip them.
  await applyChangeResults(
    client,
    page.auditEntries.map((entry) => ({ change: entry })),
  );
  await dismissNotices(client, findRecoveredChanges(client, page.auditEntries));
  await addNotices(client, await findLostEdits(client, page.auditEntries));

  await runTransaction(client, (transaction) => {
    for (const record of page.records) transaction.setConfirmedRecord(record);
    for (const entry of page.auditEntries) {
      removeItems(transaction, entry, (item) => item.change.id === entry.id);
    }
    transaction.auditEntries = page.auditEntries;
    transaction.checkpoint = createCheckpoint(client.syncStore.getState().checkpoint, page);
  });
}

/**
 * Pulls and stores pages until the server has no more. Each page downloads while the previous one
 * is being stored.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @returns {Promise<void>}
 */
export async function pullChanges(client) {
  let request = requestPage(client, client.syncStore.getState().checkpoint.cursor);
  while (request) {
    const page = await request;
    request = page.hasMore ? requestPage(client, page.cursor) : null;
    // The next iteration throws a failure of `request`; until then it must not count as unhandled.
    request?.catch(() => {});
    // Storing occupies the thread, so the request and any pending touch go first.
    if (request) await yieldToEventLoop();
    await storePage(client, page);
  }
}
