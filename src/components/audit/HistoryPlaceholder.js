import { useTranslation } from 'react-i18next';

import { EmptyState } from '../EmptyState';
import { ErrorState } from '../ErrorState';
import { LoadingState } from '../LoadingState';

/**
 * Says why a record's history has no entries to show.
 * @param {object} props
 * @param {ReturnType<typeof import('../../hooks/useAuditQuery').useRecordHistory>} props.history
 * @param {boolean} [props.compact]
 */
export function HistoryPlaceholder({ history: { status, data, reload }, compact }) {
  const { t } = useTranslation();
  if (status === 'failed') {
    return <ErrorState compact={compact} message={t('audit.readFailed')} onRetry={reload} />;
  }
  if (!data?.isComplete) return <LoadingState rowCount={3} />;

  return (
    <EmptyState
      compact={compact}
      icon="history"
      title={t('audit.history.emptyTitle')}
      message={t('audit.history.emptyMessage')}
    />
  );
}
