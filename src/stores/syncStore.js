import { createStore } from 'zustand/vanilla';

/** @typedef {{ id: string, name: string, role: 'admin' | 'user', displayName: string }} Membership */

/**
 * The result of the last pulled page. Stored with that page.
 *
 * @typedef {object} Checkpoint
 * @property {string | null} cursor
 * @property {number} serverTime Epoch milliseconds.
 * @property {number} clockOffset Server time minus device time, in milliseconds.
 * @property {string | null} lastSyncedAt When a pull last reached the end.
 * @property {boolean} hasRecords Whether the first sync has delivered every record.
 * @property {number} recordSequence Sequence of the newest stored record.
 * @property {number} auditSequence Sequence of the newest stored audit entry.
 * @property {number} latestSequence Sequence of the server's newest audit entry.
 * @property {number | null} initialSequence `latestSequence` at this device's first pull.
 * @property {Record<string, string>} userNames The newest name of everyone in the trail, by user id.
 * @property {Membership} membership
 * @property {'member_removed' | 'forbidden'} [membershipError] The server's refusal since that page.
 */

/**
 * @typedef {object} SyncState
 * @property {Checkpoint} checkpoint
 * @property {'online' | 'offline' | 'retrying'} connection
 * @property {boolean} isSyncing
 * @property {number} requestCount Increases when the user asks for a sync.
 * @property {string | null} errorCode Why the last cycle failed.
 * @property {'unauthorized' | 'member_removed' | 'forbidden' | null} accessError Only a successful cycle clears it.
 * @property {import('../sync/notices').SyncNotice[]} notices
 */

/**
 * @param {Membership} membership
 * @returns {import('zustand/vanilla').StoreApi<SyncState>}
 */
export function createSyncStore(membership) {
  return createStore(() => ({
    checkpoint: {
      cursor: null,
      serverTime: 0,
      clockOffset: 0,
      lastSyncedAt: null,
      hasRecords: false,
      recordSequence: 0,
      auditSequence: 0,
      latestSequence: 0,
      initialSequence: null,
      userNames: {},
      membership,
    },
    connection: 'online',
    isSyncing: false,
    requestCount: 0,
    errorCode: null,
    accessError: null,
    notices: [],
  }));
}

/**
 * @param {{ syncStore: import('zustand/vanilla').StoreApi<SyncState> }} client
 * @returns {Membership} As of the last pull.
 */
export function getMembership({ syncStore }) {
  return syncStore.getState().checkpoint.membership;
}

/**
 * @param {SyncState} state
 * @returns {boolean} Whether this device has every audit entry that the server has reported.
 */
export function selectIsHistoryComplete({ checkpoint }) {
  return checkpoint.auditSequence >= checkpoint.latestSequence;
}
