import { memo, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecordsQuery } from '../../../hooks/useRecords';
import { describeFailure } from '../../../services/audit/describeFailure';
import { useOutboxEntry } from '../hooks/useOutboxEntry';
import { ProblemRow } from './ProblemRow';

/**
 * @param {object} props
 * @param {import('../../../stores/recordRow').OutboxItem} props.item
 * @param {import('../hooks/useSyncActions').SyncActions} props.actions
 */
export const FailedChangeRow = memo(function FailedChangeRow({ item, actions }) {
  const { t } = useTranslation();
  const { openEditor, openReferrers } = useRecordNavigation();
  const { title, openEntry } = useOutboxEntry(item);
  const { reason, explanation, remedies } = useRecordsQuery(
    useCallback((client) => describeFailure(client, item, t), [item, t]),
  );

  const record = { entityType: item.change.entityType, id: item.change.entityId };
  const handlersByRemedy = {
    changeCode: () => openEditor(record),
    edit: () => openEditor(record),
    showReferrers: () => openReferrers(record),
    retry: () => actions.retryItem(item),
  };
  const buttons = [
    ...remedies.map((remedy) => ({
      label: t(`sync.remedies.${remedy}`),
      onPress: handlersByRemedy[remedy],
    })),
    { label: t('sync.discard.action'), onPress: () => actions.confirmDiscard([item]) },
  ];

  return (
    <ProblemRow
      title={title}
      at={item.change.at}
      reason={reason}
      explanation={explanation}
      buttons={buttons}
      onPress={openEntry}
    />
  );
});
