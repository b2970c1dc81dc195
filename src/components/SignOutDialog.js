import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useSession, useSessionState } from '../hooks/useSession';
import { useToast } from '../hooks/useToast';
import { countAllUnsyncedItems, signOut } from '../services/session/signOut';
import { ConfirmDialog } from './ConfirmDialog';
import { Notice } from './Notice';

/**
 * Confirms sign-out, and says how many unsynced changes would stay on the device.
 * @param {{ visible: boolean, onDismiss: () => void }} props
 */
export function SignOutDialog({ visible, onDismiss }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const session = useSession();
  const email = useSessionState((state) => state.user?.email);

  const { data: unsyncedCount } = useQuery({
    queryKey: ['unsyncedCount'],
    queryFn: () => countAllUnsyncedItems(session),
    enabled: visible,
  });
  const signOutMutation = useMutation({
    mutationFn: () => signOut(session),
    onError: () => showToast({ message: t('auth.signOut.clearFailed') }),
  });

  return (
    <ConfirmDialog
      visible={visible}
      icon="logout"
      title={t('auth.signOut.title')}
      message={t('auth.signOut.message', { email })}
      confirmLabel={t('auth.signOut.action')}
      loading={signOutMutation.isPending}
      onConfirm={signOutMutation.mutate}
      onDismiss={onDismiss}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          title={t('auth.unsyncedCount', { count: unsyncedCount })}
          message={t('auth.signOut.keptChanges', { count: unsyncedCount })}
        />
      )}
    </ConfirmDialog>
  );
}
