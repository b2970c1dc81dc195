import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { useSyncState } from '../../../hooks/useSync';
import { selectIsHistoryComplete } from '../../../stores/syncStore';

/**
 * Says why the trail shows no entries. It is never truly empty: creating a workspace writes some.
 * @param {object} props
 * @param {ReturnType<typeof import('../hooks/useAuditFeed').useAuditFeed>} props.trail
 * @param {() => void} props.onClear Removes the search and every filter.
 */
export function TrailPlaceholder({ trail: { status, feed }, onClear }) {
  const { t } = useTranslation();
  const isDownloading = !useSyncState(selectIsHistoryComplete);
  if (status === 'failed') {
    return <ErrorState message={t('audit.readFailed')} onRetry={() => feed.refresh()} />;
  }
  if (status === 'loading' || isDownloading) return <LoadingState />;

  return (
    <EmptyState
      icon="text-search"
      title={t('audit.trail.noMatchTitle')}
      message={t('audit.trail.noMatchMessage')}
      secondaryAction={{ label: t('audit.trail.clearFilters'), onPress: onClear }}
      help={{ label: t('audit.trail.howSearchWorks'), topic: 'audit.search' }}
    />
  );
}
