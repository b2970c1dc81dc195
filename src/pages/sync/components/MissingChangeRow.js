import { useTranslation } from 'react-i18next';

import { useFormatContext } from '../../../hooks/useFormatContext';
import { describeEntry } from '../../../services/audit/describeEntry';
import { ProblemRow } from './ProblemRow';

/**
 * @param {object} props
 * @param {import('../../../sync/notices').SyncNotice} props.item A `missingChange` notice.
 * @param {import('../hooks/useSyncActions').SyncActions} props.actions
 */
export function MissingChangeRow({ item: notice, actions }) {
  const { entry } = notice;
  const { t } = useTranslation();
  const { title, typeName, eventLabel, userName } = describeEntry(entry, useFormatContext());

  return (
    <ProblemRow
      tone="warning"
      icon="cloud-question-outline"
      title={title}
      at={entry.at}
      reason={[typeName, eventLabel, userName].join(' · ')}
      explanation={t('sync.missingChange.explanation')}
      buttons={[
        {
          label: t('sync.missingChange.showValues'),
          onPress: () => actions.showMissingEntry(entry),
        },
        { label: t('common.dismiss'), onPress: () => actions.dismissNotices([notice]) },
      ]}
    />
  );
}
