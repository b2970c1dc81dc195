import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useRecordsQuery, useSettings } from '../../hooks/useRecords';
import { describeFailure } from '../../services/audit/describeFailure';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { SOURCE_APP } from '../../sync/outbox';
import { Notice } from '../Notice';

/**
 * Says that a record has a failed change, is deleted or inactive, or came from another app.
 * @param {object} props
 * @param {import('../../entities/types').EntityRecord} props.record
 * @param {import('../../stores/recordRow').OutboxItem} [props.failedItem]
 */
export function RecordNotices({ record, failedItem }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCentralized = useSettings()?.mode === 'centralized';
  const failure = useRecordsQuery(
    useCallback((client) => failedItem && describeFailure(client, failedItem, t), [failedItem, t]),
  );

  const notices = [
    failure && {
      tone: 'error',
      title: t('records.editor.failedTitle'),
      message: failure.explanation,
    },
    record.deleted && {
      tone: 'warning',
      icon: 'trash-can-outline',
      title: t('records.editor.deletedTitle'),
      message: t('records.editor.deletedMessage'),
    },
    !record.active &&
      !record.deleted && {
        tone: 'neutral',
        icon: 'eye-off-outline',
        title: t('records.editor.inactiveTitle'),
        message: t('records.editor.inactiveMessage'),
      },
    record.sourceApp !== SOURCE_APP && {
      tone: isCentralized ? 'warning' : 'primary',
      title: t('records.editor.otherAppTitle', { app: record.sourceApp }),
      message: t(
        isCentralized
          ? 'records.editor.otherAppCentralizedMessage'
          : 'records.editor.otherAppMessage',
      ),
    },
  ];

  return notices
    .filter(Boolean)
    .map((notice) => <Notice key={notice.title} {...notice} style={styles.notice} />);
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginBottom: spacing.md },
}));
