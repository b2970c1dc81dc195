import { useQuery } from '@tanstack/react-query';

import { refreshAccount } from '../services/session/account';
import { useSession } from './useSession';

/** Keeps the session store's workspaces and invitations current while the caller is mounted. */
export function useAccountRefresh() {
  const session = useSession();
  useQuery({
    queryKey: ['account'],
    queryFn: () => refreshAccount(session),
    notifyOnChangeProps: [],
  });
}
