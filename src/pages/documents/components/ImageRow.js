import { FileThumbnail } from '../../../components/files/FileThumbnail';
import { UploadStateTag } from '../../../components/files/UploadStateTag';
import { RecordRow } from '../../../components/records/RecordRow';
import { isActiveRecord } from '../../../entities';
import { useUploadState } from '../../../hooks/useUploads';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { spacing } from '../../../styles/tokens';

const THUMBNAIL_SIZE = { width: 88, height: 66 };

export const IMAGE_ROW_DIVIDER_INSET = spacing.lg + THUMBNAIL_SIZE.width + spacing.md;

/**
 * A `RecordRow` with a larger picture and the upload state.
 * @param {{ record: import('../../../entities/types').EntityRecord }} props
 */
export function ImageRow({ record, ...rowProps }) {
  const styles = useStyles();
  const { uploadState } = useUploadState(record);
  const isMuted = !isActiveRecord(record);

  return (
    <RecordRow
      record={record}
      leading={<FileThumbnail record={record} style={[THUMBNAIL_SIZE, isMuted && styles.muted]} />}
      {...rowProps}
    >
      {!record.deleted && <UploadStateTag uploadState={uploadState} style={styles.tag} />}
    </RecordRow>
  );
}

const useStyles = createThemedStyles(({ opacity }) => ({
  muted: { opacity: opacity.disabled },
  tag: { alignSelf: 'flex-start', marginTop: 2 },
}));
