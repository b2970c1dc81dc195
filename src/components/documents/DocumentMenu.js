import { useTranslation } from 'react-i18next';

import { useDocumentSummary } from '../../hooks/useDocuments';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { useRetryUpload, useUploadState } from '../../hooks/useUploads';
import { ActionSheet } from '../ActionSheet';
import { FileThumbnail } from '../files/FileThumbnail';

/**
 * Every action of one document.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {import('../../entities/types').EntityRecord} props.document
 * @param {import('../../hooks/useDocumentActions').DocumentActions} props.actions
 */
export function DocumentMenu({ visible, document, actions }) {
  const { t } = useTranslation();
  const { openHistory } = useRecordNavigation();
  const { upload } = useUploadState(document);
  const retryUpload = useRetryUpload();

  const historyItem = {
    icon: 'history',
    label: t('records.actions.history'),
    onPress: () => openHistory(document),
  };
  const restoreItem = {
    icon: 'restore',
    label: t('records.actions.restore'),
    onPress: () => actions.restoreRecord(document),
  };
  const items = [
    upload?.status === 'failed' && {
      icon: 'cloud-upload-outline',
      tone: 'warning',
      label: t('common.retry'),
      description: t('documents.upload.failed'),
      onPress: () => retryUpload(upload),
    },
    {
      icon: 'share-variant-outline',
      label: t('documents.actions.share'),
      onPress: () => actions.shareDocument(document),
    },
    {
      icon: 'pencil-outline',
      label: t('documents.actions.rename'),
      onPress: () => actions.openRenameSheet(document),
    },
    {
      icon: 'paperclip',
      label: t(document.customerId ? 'documents.actions.move' : 'documents.actions.attach'),
      onPress: () => actions.openCustomerPicker(document),
    },
    document.customerId && {
      icon: 'paperclip-off',
      label: t('documents.actions.detach'),
      description: t('documents.actions.detachDescription'),
      onPress: () => actions.setCustomer(document, null),
    },
    historyItem,
    {
      icon: 'trash-can-outline',
      tone: 'error',
      label: t('common.delete'),
      onPress: () => actions.deleteRecord(document),
    },
  ];

  return (
    <ActionSheet
      visible={visible}
      title={document.title}
      subtitle={useDocumentSummary(document)}
      leading={<FileThumbnail record={document} />}
      actions={document.deleted ? [restoreItem, historyItem] : items.filter(Boolean)}
      onDismiss={actions.closeModal}
    />
  );
}
