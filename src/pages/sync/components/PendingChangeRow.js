import { memo } from 'react';

import { EntityTypeIcon } from '../../../components/audit/EntityTypeIcon';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { useFormatRecentTime } from '../hooks/useFormatRecentTime';
import { useOutboxEntry } from '../hooks/useOutboxEntry';

/** @param {{ item: import('../../../stores/recordRow').OutboxItem }} props */
export const PendingChangeRow = memo(function PendingChangeRow({ item }) {
  const { title, typeName, eventLabel, openEntry } = useOutboxEntry(item);
  const formatTime = useFormatRecentTime();

  return (
    <ListRow
      leading={<EntityTypeIcon entityType={item.change.entityType} />}
      title={title}
      subtitle={[typeName, eventLabel, formatTime(item.change.at)].join(' · ')}
      numberOfLines={2}
      trailingIcon={<Icon name="clock-outline" size={18} />}
      onPress={openEntry}
    />
  );
});
