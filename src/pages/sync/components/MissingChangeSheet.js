import { EventIcon } from '../../../components/audit/EventIcon';
import { FieldChangeTable } from '../../../components/audit/FieldChangeTable';
import { BottomSheet } from '../../../components/BottomSheet';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { describeEntry } from '../../../services/audit/describeEntry';

/**
 * The values of an entry that the server has lost, so that someone can enter them again.
 * @param {{ entry?: import('../../../services/auditEntries').TrailEntry, onDismiss: () => void }} props
 *   `entry` is absent while the sheet is closed.
 */
export function MissingChangeSheet({ entry, onDismiss }) {
  const context = useFormatContext();
  if (!entry) return <BottomSheet visible={false} onDismiss={onDismiss} />;

  const { title, typeName, event, eventLabel, userName, fields } = describeEntry(entry, context);
  return (
    <BottomSheet
      visible
      onDismiss={onDismiss}
      overline={[typeName, eventLabel, userName].join(' · ')}
      title={title}
      subtitle={context.formatters.formatInstant(entry.at)}
      helpTopic="sync.missingChange"
      leading={<EventIcon event={event} />}
    >
      <FieldChangeTable outlined fields={fields} />
    </BottomSheet>
  );
}
