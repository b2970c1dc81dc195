import { useTranslation } from 'react-i18next';

import { ProblemRow } from './ProblemRow';

/**
 * @param {object} props
 * @param {import('../../../sync/notices').SyncNotice} props.item A `historyChanged` notice.
 * @param {import('../hooks/useSyncActions').SyncActions} props.actions
 */
export function HistoryChangedRow({ item: notice, actions }) {
  const { t } = useTranslation();
  const count = notice.requeuedCount;

  return (
    <ProblemRow
      tone="warning"
      icon="database-refresh-outline"
      title={t('sync.historyChanged.title')}
      at={notice.at}
      reason={
        count > 0
          ? t('sync.historyChanged.requeued', { count })
          : t('sync.historyChanged.noneMissing')
      }
      explanation={t('sync.historyChanged.message')}
      buttons={[{ label: t('common.dismiss'), onPress: () => actions.dismissNotices([notice]) }]}
    />
  );
}
