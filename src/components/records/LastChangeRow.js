import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../hooks/useFormatters';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useSyncState } from '../../hooks/useSync';
import { useWorkspaceClient } from '../../hooks/useWorkspaceClient';
import { IconCircle } from '../IconCircle';
import { ListRow } from '../ListRow';

/** Returns undefined while the audit entries that name the author are still downloading. */
function useAuthorName({ updatedBy, sourceApp }) {
  const ownUserId = useWorkspaceClient().session.user.id;
  return useSyncState(({ checkpoint }) => {
    // A change made with an app token has no user.
    if (!updatedBy) return sourceApp;
    return updatedBy === ownUserId
      ? checkpoint.membership.displayName
      : checkpoint.userNames[updatedBy];
  });
}

/**
 * Shows who last changed `record` and when, and opens its history.
 * @param {{ record: import('../../entities/types').EntityRecord }} props
 */
export function LastChangeRow({ record }) {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { openHistory } = useRecordNavigation();
  const name = useAuthorName(record);

  return (
    <ListRow
      title={name ? t('records.editor.changedBy', { name }) : t('records.editor.changed')}
      subtitle={formatInstant(record.updatedAt)}
      numberOfLines={2}
      leading={<IconCircle icon="history" />}
      chevron
      accessibilityHint={t('records.editor.openHistory')}
      onPress={() => openHistory(record)}
    />
  );
}
