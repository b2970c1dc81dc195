import { useCallback, useMemo, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';

import {
  getRecord,
  getRecordOutboxItems,
  getSettings,
  listRecords,
} from '../services/queryRecords';
import { isFailed } from '../sync/outbox';
import { useWorkspaceClient } from './useWorkspaceClient';

/** @typedef {import('../entities/types').EntityRecord} EntityRecord */

const subscribeToNothing = () => () => {};

function useRecordsStore(selector) {
  return useStore(useWorkspaceClient().recordsStore, selector);
}

/** @returns {number} Increases whenever a record or the outbox changes. */
export function useRecordsRevision() {
  return useRecordsStore((state) => state.revision);
}

/**
 * Runs `query` again whenever it, a record or the outbox changes.
 *
 * @template T
 * @param {(client: import('../services/workspaceClient').WorkspaceClient) => T} query A stable function.
 * @returns {T}
 */
export function useRecordsQuery(query) {
  const client = useWorkspaceClient();
  const revision = useRecordsRevision();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- `revision` stands for the mutable tables.
  return useMemo(() => query(client), [client, query, revision]);
}

/**
 * @param {string} entityType
 * @param {import('../services/queryRecords').ListOptions} [options]
 * @returns {EntityRecord[]} Sorted by name.
 */
export function useRecords(entityType, { query, status } = {}) {
  return useRecordsQuery(
    useCallback(
      (client) => listRecords(client, entityType, { query, status }),
      [entityType, query, status],
    ),
  );
}

/**
 * @param {string} entityType
 * @param {string | null | undefined} id
 * @returns {EntityRecord | undefined}
 */
export function useRecord(entityType, id) {
  const client = useWorkspaceClient();
  return useRecordsStore(() => getRecord(client, entityType, id));
}

/**
 * @param {string} entityType
 * @param {string | null | undefined} id
 * @returns {import('../stores/recordRow').OutboxItem | undefined} The record's newest failed change.
 */
export function useFailedItem(entityType, id) {
  const client = useWorkspaceClient();
  return useRecordsStore(() => getRecordOutboxItems(client, entityType, id).findLast(isFailed));
}

/** @returns {EntityRecord | null} `null` before sign-in and until the first sync. */
export function useSettings() {
  const client = useWorkspaceClient();
  return useSyncExternalStore(client?.recordsStore.subscribe ?? subscribeToNothing, () =>
    client ? getSettings(client) : null,
  );
}

/** @returns {Record<string, number | undefined>} By entity type; available before the records load. */
export function useRecordCounts() {
  return useRecordsStore((state) => state.summary.counts);
}

/** @returns {boolean} Throws a failed load to the error boundary. */
export function useAreRecordsLoaded() {
  const loadError = useRecordsStore((state) => state.loadError);
  const isLoaded = useRecordsStore((state) => state.isLoaded);
  if (loadError) throw loadError;
  return isLoaded;
}
