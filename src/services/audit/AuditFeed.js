import { createStore } from 'zustand/vanilla';

import { loadRecords } from '../../sync/loadRecords';
import { createTaskQueue } from '../../utils/taskQueue';
import {
  AUDIT_PAGE_SIZE,
  iterateStoredEntries,
  iterateUnsyncedEntries,
  listStoredEntries,
} from '../auditEntries';

/** @typedef {import('../auditEntries').TrailEntry} TrailEntry */

/**
 * @typedef {object} FeedState
 * @property {TrailEntry[]} entries Newest first. Grows while a search is still running.
 * @property {'loading' | 'partial' | 'complete' | 'failed'} status `partial` can load more.
 */

/**
 * The filtered trail, a page at a time, kept current while it is started. Stored entries never
 * change, so each is read once: a new entry does not repeat a search through years of history.
 */
export class AuditFeed {
  /** @type {import('zustand/vanilla').StoreApi<FeedState>} */
  store = createStore(() => ({ entries: [], status: 'loading' }));
  limit = AUDIT_PAGE_SIZE;
  /** The stored matches from `newestSequence` down to the position of `olderBatches`. */
  scan = null;
  enqueueUpdate = createTaskQueue();
  abortController = new AbortController();

  /**
   * @param {import('../workspaceClient').WorkspaceClient} client
   * @param {import('../auditEntries').AuditFilter} filter
   */
  constructor(client, filter) {
    this.client = client;
    this.filter = filter;
  }

  /** @returns {() => void} Stops the updates, and any search that is running. */
  start() {
    const unsubscribeFunctions = [
      this.client.recordsStore.subscribe((state, previous) => {
        if (state.revision !== previous.revision) this.refresh();
      }),
      this.client.syncStore.subscribe(({ checkpoint }, previous) => {
        if (checkpoint.auditSequence !== previous.checkpoint.auditSequence) this.refresh();
      }),
    ];
    this.refresh();
    return () => {
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      this.abortController.abort();
    };
  }

  /** @returns {Promise<void>} */
  async loadMore() {
    const { entries, status } = this.store.getState();
    if (status === 'complete' || entries.length < this.limit) return;
    this.limit += AUDIT_PAGE_SIZE;
    this.store.setState({ status: 'loading' });
    await this.refresh();
  }

  /**
   * Replaces a running update with one that continues its scan. A failure sets `status`.
   *
   * @returns {Promise<void>}
   */
  refresh() {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    return this.enqueueUpdate(async () => {
      try {
        await loadRecords(this.client);
        if (!signal.aborted) await this.updateEntries(signal);
      } catch {
        this.scan = null;
        this.store.setState({ status: 'failed' });
      }
    });
  }

  async updateEntries(signal) {
    // Both are read in one step, so a change that is being confirmed appears exactly once.
    const unsyncedEntries = this.listUnsyncedEntries();
    const scan = await this.extendScan(this.client.syncStore.getState().checkpoint.auditSequence);

    // One entry past the limit tells a partial result from a complete one.
    const hasMore = () => unsyncedEntries.length + scan.entries.length > this.limit;
    const publish = (status) => {
      const entries = [...unsyncedEntries, ...scan.entries].slice(0, this.limit);
      this.store.setState({ entries, status });
    };
    while (!hasMore() && !scan.isDone) {
      if (signal.aborted) return;
      const { value: batch = [], done } = await scan.olderBatches.next();
      scan.entries.push(...batch);
      scan.isDone = done;
      const matchCount = unsyncedEntries.length + scan.entries.length;
      if (!hasMore() && matchCount > this.store.getState().entries.length) publish('loading');
    }
    publish(hasMore() ? 'partial' : 'complete');
  }

  listUnsyncedEntries() {
    const entries = [];
    for (const batch of iterateUnsyncedEntries(this.client, this.filter)) {
      entries.push(...batch);
      if (entries.length > this.limit) break;
    }
    return entries;
  }

  /** Adds the entries that arrived since the last update, or starts again when many did. */
  async extendScan(auditSequence) {
    const { client, filter, scan } = this;
    // Recovery from a changed history replaces the storage.
    if (scan?.storage !== client.storage || auditSequence - scan.newestSequence > this.limit) {
      this.scan = {
        storage: client.storage,
        newestSequence: auditSequence,
        entries: [],
        olderBatches: iterateStoredEntries(client, filter, auditSequence),
        isDone: false,
      };
      return this.scan;
    }
    const newEntries = await listStoredEntries(
      client,
      filter,
      scan.newestSequence + 1,
      auditSequence,
    );
    scan.entries.unshift(...newEntries);
    scan.newestSequence = auditSequence;
    return scan;
  }
}
