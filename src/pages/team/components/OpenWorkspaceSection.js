import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { SettingRow } from '../../../components/SettingRow';
import { useSession } from '../../../hooks/useSession';
import { useMembership, useSyncStatus } from '../../../hooks/useSync';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { isLastAdmin } from '../../../services/team/members';
import { leaveWorkspace } from '../../../services/team/workspace';
import { spacing } from '../../../styles/tokens';
import { useOverlay } from '../hooks/useOverlay';
import { useTeamMutation } from '../hooks/useTeamMutation';
import { useMembersQuery } from '../hooks/useTeamQueries';
import { RenameSheet } from './RenameSheet';

/**
 * Renames or leaves the open workspace.
 * @param {{ isOffline: boolean }} props
 */
export function OpenWorkspaceSection({ isOffline }) {
  const { t } = useTranslation();
  const session = useSession();
  const userId = useWorkspaceClient().session.user.id;
  const { name, isAdmin } = useMembership();
  const { pendingCount, failedCount } = useSyncStatus();
  const mustStay = isLastAdmin(useMembersQuery().data ?? [], userId);
  const { openOverlay, getOverlayProps } = useOverlay();
  const leaveDialogProps = getOverlayProps('leave');
  const unsyncedCount = pendingCount + failedCount;

  const leaveMutation = useTeamMutation({
    sendRequest: () => leaveWorkspace(session),
    getSuccessMessage: () => t('team.workspaces.left', { name }),
    onSettled: leaveDialogProps.onDismiss,
  });

  return (
    <>
      <SectionHeader title={t('team.workspaces.openTitle')} />
      <Card dividerInset={spacing.lg}>
        <SettingRow
          label={t('auth.companyName')}
          value={name}
          locked={isOffline || !isAdmin}
          helpTopic="auth.companyName"
          onPress={() => openOverlay('rename')}
        />
        <SettingRow
          label={t('team.workspaces.leave')}
          value={mustStay ? t('team.workspaces.onlyAdmin') : undefined}
          locked={isOffline || mustStay}
          chevron={!isOffline && !mustStay}
          helpTopic="team.leave"
          onPress={() => openOverlay('leave')}
        />
      </Card>
      <RenameSheet {...getOverlayProps('rename')} />
      <ConfirmDialog
        {...leaveDialogProps}
        destructive
        icon="exit-to-app"
        title={t('team.workspaces.leaveTitle', { name })}
        message={t('team.workspaces.leaveMessage')}
        confirmLabel={t('team.workspaces.leaveConfirm')}
        loading={leaveMutation.isPending}
        onConfirm={leaveMutation.mutate}
      >
        {unsyncedCount > 0 && (
          <Notice
            tone="warning"
            title={t('auth.unsyncedCount', { count: unsyncedCount })}
            message={t('team.workspaces.leaveUnsynced', { count: unsyncedCount })}
          />
        )}
      </ConfirmDialog>
    </>
  );
}
