import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { useSyncState } from '../../../hooks/useSync';

/** Fills the Sync screen when no change or notice is waiting. */
export function IdleState() {
  const { t } = useTranslation();
  const isOnline = useSyncState((state) => state.connection === 'online');

  return (
    <EmptyState
      icon={isOnline ? 'check-all' : 'cellphone-check'}
      tone={isOnline ? 'success' : 'primary'}
      title={t(isOnline ? 'sync.idle.syncedTitle' : 'sync.idle.offlineTitle')}
      message={t(isOnline ? 'sync.idle.syncedMessage' : 'sync.idle.offlineMessage')}
      help={{ label: t('sync.idle.howItWorks'), topic: 'sync.screen' }}
    />
  );
}
