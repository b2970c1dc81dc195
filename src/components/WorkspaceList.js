import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../hooks/useSession';
import { useMembership } from '../hooks/useSync';
import { useToast } from '../hooks/useToast';
import { switchWorkspace } from '../services/session/switchWorkspace';
import { sizes } from '../styles/tokens';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Tag } from './Tag';

/**
 * A card of workspaces, in which a tap switches to one. `children` are further rows.
 * @param {{ workspaces: import('../stores/sessionStore').WorkspaceSummary[] }} props
 */
export function WorkspaceList({ workspaces, children }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const session = useSession();
  const membership = useMembership();
  const memberWorkspaceIds = useSessionState((state) => state.workspaces.map(({ id }) => id));

  const switchMutation = useMutation({
    mutationFn: (workspace) => switchWorkspace(session, workspace),
    onError: () => showToast({ message: t('errors.storage_failed') }),
  });

  return (
    <Card dividerInset={sizes.rowDividerInset}>
      {workspaces.map((workspace) => {
        const isOpen = workspace.id === membership.id;
        // Each pull updates the open workspace's name and role.
        const { name, role } = isOpen ? membership : workspace;
        const isMember = isOpen || memberWorkspaceIds.includes(workspace.id);
        return (
          <ListRow
            key={workspace.id}
            leading={<Avatar name={name} tone={isOpen ? 'primary' : 'neutral'} />}
            title={name}
            subtitle={isMember ? t(`team.roles.${role}.name`) : t('team.workspaces.noAccess')}
            muted={!isMember}
            trailing={
              isOpen && <Tag tone="primary" icon="check" label={t('team.workspaces.current')} />
            }
            chevron={!isOpen}
            disabled={switchMutation.isPending}
            onPress={isOpen ? undefined : () => switchMutation.mutate(workspace)}
          />
        );
      })}
      {children}
    </Card>
  );
}
