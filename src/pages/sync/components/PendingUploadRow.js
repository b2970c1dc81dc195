import { useTranslation } from 'react-i18next';

import { FileThumbnail } from '../../../components/files/FileThumbnail';
import { TransferProgress } from '../../../components/files/TransferProgress';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { getRecordLabel } from '../../../entities';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { useTransferredBytes } from '../../../hooks/useUploads';

/** @param {{ item: import('../../../stores/filesStore').Upload }} props */
export function PendingUploadRow({ item: { id, entityType, entityId, sizeBytes } }) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { openRecord } = useRecordNavigation();
  const record = useRecord(entityType, entityId);
  const transferredBytes = useTransferredBytes(id);
  const name = getRecordLabel(record);
  const isWaiting = transferredBytes === undefined;

  return (
    <ListRow
      leading={<FileThumbnail record={record} />}
      title={name}
      subtitle={
        isWaiting ? (
          t('documents.upload.waiting', { size: formatFileSize(sizeBytes) })
        ) : (
          <TransferProgress
            transferredBytes={transferredBytes}
            sizeBytes={sizeBytes}
            label={t('documents.upload.progressLabel', { name })}
          />
        )
      }
      trailingIcon={isWaiting && <Icon name="clock-outline" size={18} />}
      onPress={() => openRecord(record)}
    />
  );
}
