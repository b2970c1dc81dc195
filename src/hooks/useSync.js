import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { isFailed, isPending, listOutboxItems } from '../sync/outbox';
import { useRecordsQuery } from './useRecords';
import { useUnfinishedUploads } from './useUploads';
import { useWorkspaceClient } from './useWorkspaceClient';

/** @typedef {import('../stores/syncStore').SyncState} SyncState */

function selectStatus({ checkpoint, connection, isSyncing, errorCode, accessError, notices }) {
  const { lastSyncedAt, hasRecords, recordSequence, auditSequence, latestSequence } = checkpoint;
  const getProgress = (sequence) => (latestSequence === 0 ? 0 : sequence / latestSequence);
  return {
    connection,
    isSyncing,
    errorCode,
    accessError,
    lastSyncedAt,
    hasRecords,
    recordProgress: hasRecords ? 1 : getProgress(recordSequence),
    historyProgress: getProgress(auditSequence),
    noticeCount: notices.length,
  };
}

function selectMembership({ checkpoint: { membership } }) {
  return { ...membership, isAdmin: membership.role === 'admin' };
}

/**
 * @template T
 * @param {(state: SyncState) => T} selector Its result is compared shallowly.
 * @returns {T}
 */
export function useSyncState(selector) {
  return useStore(useWorkspaceClient().syncStore, useShallow(selector));
}

/** @returns {ReturnType<typeof selectStatus> & { pendingCount: number, failedCount: number }} The counts include uploads. */
export function useSyncStatus() {
  const { recordsStore } = useWorkspaceClient();
  const pendingCount = useStore(recordsStore, (state) => state.summary.pendingCount);
  const failedCount = useStore(recordsStore, (state) => state.summary.failedCount);
  const uploads = useUnfinishedUploads();
  return {
    ...useSyncState(selectStatus),
    pendingCount: pendingCount + uploads.filter(isPending).length,
    failedCount: failedCount + uploads.filter(isFailed).length,
  };
}

/** @returns {import('../stores/recordRow').OutboxItem[]} Oldest first. */
export function useOutbox() {
  return useRecordsQuery(listOutboxItems);
}

/** @returns {import('../stores/syncStore').Membership & { isAdmin: boolean }} */
export function useMembership() {
  return useSyncState(selectMembership);
}
