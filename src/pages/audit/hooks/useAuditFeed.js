import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { AuditFeed } from '../../../services/audit/AuditFeed';

/** How long the previous filter's entries may stay, so that typing does not flash a skeleton. */
const STALE_ENTRIES_TIMEOUT_MS = 250;

/**
 * @param {import('../../../services/auditEntries').AuditFilter} filter A stable object.
 * @returns {import('../../../services/audit/AuditFeed').FeedState & { feed: AuditFeed }}
 */
export function useAuditFeed(filter) {
  const client = useWorkspaceClient();
  const requestedFeed = useMemo(() => new AuditFeed(client, filter), [client, filter]);
  const [feed, setFeed] = useState(requestedFeed);

  useEffect(() => {
    const showFeed = () => setFeed(requestedFeed);
    const timeout = setTimeout(showFeed, STALE_ENTRIES_TIMEOUT_MS);
    const unsubscribe = requestedFeed.store.subscribe(() => {
      clearTimeout(timeout);
      showFeed();
    });
    const stopFeed = requestedFeed.start();
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      stopFeed();
    };
  }, [requestedFeed]);

  return { ...useStore(feed.store), feed };
}
