import { useTranslation } from 'react-i18next';

import { getEntityDefinition, getRecordLabel, isActiveRecord } from '../../entities';
import { useRecordSummary } from '../../hooks/useRecordSummary';
import { AppText } from '../AppText';
import { ColorChip } from '../ColorChip';
import { ListRow } from '../ListRow';
import { Tag } from '../Tag';
import { RecordIcon } from './RecordIcon';
import { RecordStatusTag } from './RecordStatusTag';

function renderTrailing({ color, tag, value, isMuted }) {
  if (color) return <ColorChip name={color.name} hex={color.hex} />;
  if (tag) return <Tag {...tag} />;
  if (!value) return null;
  return (
    <AppText variant="rowTitle" color={isMuted ? 'textSecondary' : 'textPrimary'} tabular>
      {value}
    </AppText>
  );
}

/**
 * The row of any record but the settings. Other props go to `ListRow` and override its content.
 * @param {{ record: import('../../entities/types').EntityRecord }} props
 */
export function RecordRow({ record, ...rowProps }) {
  const { t } = useTranslation();
  const { summary, value, color, hasFailedChange } = useRecordSummary(record);
  const tag = getEntityDefinition(record.entityType).getRowTag?.(record, t);
  const isMuted = !isActiveRecord(record);

  return (
    <ListRow
      title={getRecordLabel(record)}
      subtitle={summary}
      numberOfLines={2}
      muted={isMuted}
      leading={<RecordIcon record={record} hex={color?.hex} />}
      tag={<RecordStatusTag record={record} hasFailedChange={hasFailedChange} />}
      trailing={renderTrailing({ color, tag, value, isMuted })}
      {...rowProps}
    />
  );
}
