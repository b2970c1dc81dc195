import { removeNotices, writeNotices } from '../storage/workspaceData';
import { runExclusively } from './loadRecords';

/** @typedef {import('../services/workspaceClient').WorkspaceClient} WorkspaceClient */
/** @typedef {import('../storage/auditPages').AuditEntry} AuditEntry */

/**
 * Something that the Sync screen tells the user, until they dismiss it.
 * - `lostEdit`: in `entry`, the user's values of `fieldNames` lost to a concurrent edit.
 * - `historyChanged`: the server's history was replaced; `requeuedCount` own changes were sent again.
 * - `missingChange`: `entry`, which this user cannot send again, is not in the new history.
 *
 * @typedef {{ id: string, type: 'lostEdit', entry: AuditEntry, fieldNames: string[] }
 *   | { id: string, type: 'historyChanged', at: string, requeuedCount: number }
 *   | { id: string, type: 'missingChange', entry: AuditEntry }} SyncNotice
 */

function listOtherNotices(client, notices) {
  const ids = new Set(notices.map((notice) => notice.id));
  return client.syncStore.getState().notices.filter((notice) => !ids.has(notice.id));
}

/**
 * Stores `notices`, replacing any with the same id.
 *
 * @param {WorkspaceClient} client
 * @param {SyncNotice[]} notices
 * @returns {Promise<void>}
 */
export async function addNotices(client, notices) {
  if (notices.length === 0) return;
  await runExclusively(client, async () => {
    await writeNotices(client.storage, notices);
    client.syncStore.setState({ notices: [...listOtherNotices(client, notices), ...notices] });
  });
}

/**
 * @param {WorkspaceClient} client
 * @param {SyncNotice[]} notices
 * @returns {Promise<void>}
 */
export async function dismissNotices(client, notices) {
  if (notices.length === 0) return;
  await runExclusively(client, async () => {
    await removeNotices(client.storage, notices);
    client.syncStore.setState({ notices: listOtherNotices(client, notices) });
  });
}
