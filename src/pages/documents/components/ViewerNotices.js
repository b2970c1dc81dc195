import { useTranslation } from 'react-i18next';

import { UploadFailureNotice } from '../../../components/files/UploadFailureNotice';
import { Notice } from '../../../components/Notice';
import { useFailedItem } from '../../../hooks/useRecords';
import { useSyncState } from '../../../hooks/useSync';
import { useUploadState } from '../../../hooks/useUploads';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { getErrorMessage } from '../../../utils/errorMessage';

/**
 * Says that a document is deleted, has a failed change, or has not reached the server.
 * @param {{ document: import('../../../entities/types').EntityRecord, onRestore: () => void }} props
 */
export function ViewerNotices({ document, onRestore }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const failedItem = useFailedItem('document', document.id);
  const { upload } = useUploadState(document);
  const isOffline = useSyncState((state) => state.connection === 'offline');

  if (document.deleted) {
    return (
      <Notice
        tone="warning"
        icon="trash-can-outline"
        title={t('documents.viewer.deletedTitle')}
        action={{ label: t('records.actions.restore'), onPress: onRestore }}
        style={styles.notice}
      />
    );
  }
  if (failedItem) {
    const reason = getErrorMessage(failedItem.error, t);
    return (
      <Notice
        tone="error"
        title={t('records.editor.failedTitle')}
        message={t('documents.viewer.failedChangeMessage', { reason })}
        style={styles.notice}
      />
    );
  }
  // Online, the notice would disappear within moments and move the page.
  if (upload?.status === 'pending' && isOffline) {
    return (
      <Notice
        tone="warning"
        icon="clock-outline"
        title={t('documents.upload.pending')}
        message={t('documents.upload.pendingMessage')}
        style={styles.notice}
      />
    );
  }
  return <UploadFailureNotice record={document} style={styles.notice} />;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.md, marginTop: spacing.md },
}));
