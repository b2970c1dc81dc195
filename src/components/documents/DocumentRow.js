import { View } from 'react-native';

import { useDocumentSummary } from '../../hooks/useDocuments';
import { useFailedItem, useRecord } from '../../hooks/useRecords';
import { useUploadState } from '../../hooks/useUploads';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { AppText } from '../AppText';
import { FileThumbnail } from '../files/FileThumbnail';
import { UploadStateTag } from '../files/UploadStateTag';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { RecordStatusTag } from '../records/RecordStatusTag';

/**
 * A document's thumbnail, title, upload state, type, size, date and customer. Other props go to `ListRow`.
 * @param {object} props
 * @param {import('../../entities/types').EntityRecord} props.record
 * @param {boolean} [props.compact] Leaves out the customer, for that customer's own file.
 */
export function DocumentRow({ record, compact, style, ...rowProps }) {
  const styles = useStyles();
  const summary = useDocumentSummary(record, { includesOrigin: !compact });
  const customer = useRecord('customer', record.customerId);
  const { uploadState } = useUploadState(record);
  const hasFailedChange = useFailedItem('document', record.id) !== undefined;

  return (
    <ListRow
      title={record.title}
      subtitle={summary}
      numberOfLines={2}
      muted={record.deleted}
      leading={<FileThumbnail record={record} />}
      tag={
        hasFailedChange || record.deleted ? (
          <RecordStatusTag record={record} hasFailedChange={hasFailedChange} />
        ) : (
          <UploadStateTag uploadState={uploadState} />
        )
      }
      {...rowProps}
      style={[!compact && styles.row, style]}
    >
      {customer && !compact && (
        <View style={styles.customer}>
          <Icon name="paperclip" size={14} />
          <AppText variant="bodySmall" weight="medium" numberOfLines={1} style={styles.name}>
            {customer.name}
          </AppText>
        </View>
      )}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { minHeight: 80 },
  customer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
}));
