import { getRecordLabel } from '../../entities';
import { useRecordSummary } from '../../hooks/useRecordSummary';
import { AppText } from '../AppText';
import { ColorChip } from '../ColorChip';
import { ListRow } from '../ListRow';
import { RecordIcon } from './RecordIcon';
import { RecordStatusTag } from './RecordStatusTag';

/**
 * The row of any record but the settings. Other props go to `ListRow` and override its content.
 * @param {{ record: import('../../entities/types').EntityRecord }} props
 */
export function RecordRow({ record, ...rowProps }) {
  const { summary, value, color, hasFailedChange } = useRecordSummary(record);
  const isMuted = !record.active || record.deleted;
  const valueText = value && (
    <AppText variant="rowTitle" color={isMuted ? 'textSecondary' : 'textPrimary'} tabular>
      {value}
    </AppText>
  );

  return (
    <ListRow
      title={getRecordLabel(record)}
      subtitle={
        summary && (
          <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
            {summary}
          </AppText>
        )
      }
      muted={isMuted}
      leading={<RecordIcon record={record} hex={color?.hex} />}
      tag={<RecordStatusTag record={record} hasFailedChange={hasFailedChange} />}
      trailing={color ? <ColorChip name={color.name} hex={color.hex} /> : valueText || null}
      {...rowProps}
    />
  );
}
