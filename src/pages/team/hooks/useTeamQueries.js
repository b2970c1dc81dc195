import { useQuery } from '@tanstack/react-query';

import { useMembership } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { listAppTokens } from '../../../services/team/appTokens';
import { listDevices } from '../../../services/team/devices';
import { listInvitations } from '../../../services/team/invitations';
import { listMembers } from '../../../services/team/members';

/** @typedef {import('@tanstack/react-query').UseQueryResult} UseQueryResult */

/** @returns {UseQueryResult} of `{ members, invitations }`. Only an admin may read invitations. */
export function useTeamQuery() {
  const client = useWorkspaceClient();
  const { isAdmin } = useMembership();
  return useQuery({
    queryKey: ['workspace', 'team', { isAdmin }],
    async queryFn() {
      const [members, invitations] = await Promise.all([
        listMembers(client),
        isAdmin ? listInvitations(client) : [],
      ]);
      return { members, invitations };
    },
  });
}

/** @returns {UseQueryResult} */
export function useMembersQuery() {
  const client = useWorkspaceClient();
  return useQuery({ queryKey: ['workspace', 'members'], queryFn: () => listMembers(client) });
}

/** @returns {UseQueryResult} */
export function useAppTokensQuery() {
  const client = useWorkspaceClient();
  return useQuery({ queryKey: ['workspace', 'appTokens'], queryFn: () => listAppTokens(client) });
}

/** @returns {UseQueryResult} */
export function useDevicesQuery() {
  const client = useWorkspaceClient();
  return useQuery({ queryKey: ['devices'], queryFn: () => listDevices(client) });
}
