import { useTranslation } from 'react-i18next';

import { InUseSheet } from '../../../components/records/InUseSheet';
import { getRecordLabel } from '../../../entities';
import { useRecordActions } from '../../../hooks/useRecordActions';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { useToast } from '../../../hooks/useToast';
import { useRetryUpload } from '../../../hooks/useUploads';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { describeUploadFailure } from '../../../services/files/failedUploads';
import { removeUpload } from '../../../sync/uploads';
import { ProblemRow } from './ProblemRow';

/** @param {{ item: import('../../../stores/filesStore').Upload }} props */
export function FailedUploadRow({ item: upload }) {
  const { t } = useTranslation();
  const client = useWorkspaceClient();
  const showToast = useToast();
  const { openRecord } = useRecordNavigation();
  const { actions, inUseSheetProps } = useRecordActions();
  const retryUpload = useRetryUpload();
  const record = useRecord(upload.entityType, upload.entityId);

  // A requeued upload can be an image's earlier picture, so giving it up leaves the record alone.
  const discardUpload = () =>
    upload.isRequeued
      ? removeUpload(client, upload).catch(() => showToast({ message: t('errors.storage_failed') }))
      : actions.deleteRecord(record);

  return (
    <>
      <ProblemRow
        title={getRecordLabel(record)}
        at={upload.createdAt}
        reason={t('documents.upload.failed')}
        explanation={describeUploadFailure(upload, t)}
        buttons={[
          { label: t('common.retry'), onPress: () => retryUpload(upload) },
          { label: t('documents.upload.remove'), onPress: discardUpload },
        ]}
        onPress={() => openRecord(record)}
      />
      <InUseSheet {...inUseSheetProps} />
    </>
  );
}
