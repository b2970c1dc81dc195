import { getEntityDefinition, getRecordLabel, isActiveRecord } from '../../entities';
import { Avatar } from '../Avatar';
import { FileThumbnail } from '../files/FileThumbnail';
import { IconCircle } from '../IconCircle';
import { Swatch } from '../Swatch';

/**
 * A record's swatch, thumbnail, initials or type icon. The last two are grey unless the record is active.
 * @param {{ record: import('../../entities/types').EntityRecord, hex?: string, size?: number }} props
 *   `hex` is the row color, which replaces the type's tint.
 */
export function RecordIcon({ record, hex, size }) {
  const { icon, tint, hasInitials } = getEntityDefinition(record.entityType);
  if (record.hex) return <Swatch hex={record.hex} size={size} />;
  // A thumbnail has one size, that of a row.
  if ('fileKey' in record && !size) return <FileThumbnail record={record} />;

  const label = getRecordLabel(record);
  const circleProps = {
    size,
    tone: 'neutral',
    tint: isActiveRecord(record) ? (hex ?? tint) : undefined,
  };
  return hasInitials && label ? (
    <Avatar name={label} {...circleProps} />
  ) : (
    <IconCircle icon={icon} {...circleProps} />
  );
}
