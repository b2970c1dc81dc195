import { useTranslation } from 'react-i18next';

import { useRetryUpload, useUploadState } from '../../hooks/useUploads';
import { describeUploadFailure } from '../../services/files/failedUploads';
import { Notice } from '../Notice';

/**
 * On the device that added a record's file, says why its upload failed and offers to try again.
 * @param {{ record: import('../../entities/types').EntityRecord, style?: object }} props
 */
export function UploadFailureNotice({ record, style }) {
  const { t } = useTranslation();
  const { upload } = useUploadState(record);
  const retryUpload = useRetryUpload();
  if (upload?.status !== 'failed' || record.deleted) return null;
  return (
    <Notice
      tone="error"
      title={t('documents.upload.failed')}
      message={describeUploadFailure(upload, t)}
      action={{ label: t('common.retry'), onPress: () => retryUpload(upload) }}
      style={style}
    />
  );
}
