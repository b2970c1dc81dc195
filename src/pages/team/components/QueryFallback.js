import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/EmptyState';
import { ErrorState } from '../../../components/ErrorState';
import { LoadingState } from '../../../components/LoadingState';
import { getErrorMessage } from '../../../utils/errorMessage';
import { useTeamStyles } from '../styles/TeamStyles';

/**
 * Replaces a screen's content while `query` is loading or has failed.
 * @param {{ query: import('@tanstack/react-query').UseQueryResult, offlineMessage: string }} props
 */
export function QueryFallback({ query, offlineMessage }) {
  const { t } = useTranslation();
  const styles = useTeamStyles();

  if (query.isPending) return <LoadingState rowCount={4} style={styles.block} />;
  if (query.error.code === 'offline') {
    return (
      <ErrorState
        icon="cloud-off-outline"
        tone="warning"
        title={t('team.needsConnection')}
        message={offlineMessage}
        onRetry={query.refetch}
      />
    );
  }
  if (query.error.code === 'forbidden') {
    return (
      <EmptyState
        icon="lock-outline"
        tone="neutral"
        title={t('team.adminsOnly')}
        message={t('team.adminsOnlyMessage')}
      />
    );
  }
  return <ErrorState message={getErrorMessage(query.error, t)} onRetry={query.refetch} />;
}
