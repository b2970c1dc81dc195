import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAdapters } from '../hooks/useAdapters';
import { useWorkspaceClient } from '../hooks/useWorkspaceClient';

// A request decides whether the server is reachable, and a failure is shown at once. The cache is
// small and lives no longer than its provider, so it needs no garbage collection.
const DEFAULT_OPTIONS = { networkMode: 'always', retry: false, gcTime: Infinity };

/**
 * Caches the server data that is not synced, such as members and devices. It is fetched again on
 * foreground and on a connection change, and queries under the key `workspace` also after a pull.
 */
export function ServerDataProvider({ children }) {
  const { appState } = useAdapters();
  const syncStore = useWorkspaceClient()?.syncStore;
  const [queryClient] = useState(
    () =>
      new QueryClient({ defaultOptions: { queries: DEFAULT_OPTIONS, mutations: DEFAULT_OPTIONS } }),
  );

  useEffect(
    () =>
      appState.subscribe((isForeground) => {
        if (isForeground) queryClient.invalidateQueries();
      }),
    [appState, queryClient],
  );

  useEffect(
    () =>
      syncStore?.subscribe((state, previousState) => {
        if (state.connection !== previousState.connection) {
          queryClient.invalidateQueries();
        } else if (state.checkpoint.latestSequence !== previousState.checkpoint.latestSequence) {
          queryClient.invalidateQueries({ queryKey: ['workspace'] });
        }
      }),
    [queryClient, syncStore],
  );

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
