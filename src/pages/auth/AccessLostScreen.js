import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppHeader } from '../../components/AppHeader';
import { BottomBar } from '../../components/BottomBar';
import { Button } from '../../components/Button';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { FormScrollView } from '../../components/FormScrollView';
import { InvitationList } from '../../components/InvitationList';
import { Screen } from '../../components/Screen';
import { SignOutButton } from '../../components/SignOutButton';
import { useAreRecordsLoaded } from '../../hooks/useRecords';
import { useSession } from '../../hooks/useSession';
import { useMembership, useSyncStatus } from '../../hooks/useSync';
import { useToast } from '../../hooks/useToast';
import { removeOpenWorkspace } from '../../services/session/switchWorkspace';
import { OtherWorkspaces } from './components/OtherWorkspaces';
import { UnsyncedItems } from './components/UnsyncedItems';
import { useStepStyles } from './styles/StepStyles';

/** Replaces the workspace once the server refuses the user as a member. */
export function AccessLostScreen() {
  const { t } = useTranslation();
  const styles = useStepStyles();
  const showToast = useToast();
  const session = useSession();
  const { name } = useMembership();
  const { accessError, pendingCount, failedCount } = useSyncStatus();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  // Unsynced files are counted only once their records have loaded.
  const isCountComplete = useAreRecordsLoaded();
  const unsyncedCount = pendingCount + failedCount;
  const reason = accessError === 'member_removed' ? 'removed' : 'unknown';

  const removeMutation = useMutation({
    mutationFn: () => removeOpenWorkspace(session),
    onError: () => showToast({ message: t('errors.unknown') }),
  });

  return (
    <Screen
      header={<AppHeader navigationIcon="none" title={name} helpTopic="auth.accessLost" />}
      footer={
        <BottomBar>
          <Button
            variant={unsyncedCount > 0 ? 'dangerTonal' : 'filled'}
            label={t('auth.accessLost.remove')}
            loading={!isCountComplete || removeMutation.isPending}
            onPress={() => (unsyncedCount > 0 ? setIsDialogOpen(true) : removeMutation.mutate())}
          />
        </BottomBar>
      }
    >
      <FormScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon="account-off-outline"
          tone="neutral"
          title={t(`auth.accessLost.${reason}.title`)}
          message={t(`auth.accessLost.${reason}.message`, { name })}
        />
        {unsyncedCount > 0 && <UnsyncedItems />}
        <InvitationList />
        <OtherWorkspaces />
        {unsyncedCount > 0 && <SignOutButton />}
      </FormScrollView>
      <ConfirmDialog
        visible={isDialogOpen}
        destructive
        title={t('auth.accessLost.confirmTitle')}
        message={t('auth.accessLost.confirmMessage', { count: unsyncedCount })}
        confirmLabel={t('auth.accessLost.confirm')}
        loading={removeMutation.isPending}
        onConfirm={removeMutation.mutate}
        onDismiss={() => setIsDialogOpen(false)}
      />
    </Screen>
  );
}
