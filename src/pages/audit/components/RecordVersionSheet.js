import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../../components/BottomSheet';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { describeEntry } from '../../../services/audit/describeEntry';
import { getRecordVersion } from '../../../services/audit/recordVersions';
import { RecordVersionFields } from './RecordVersionFields';
import { VersionStepper } from './VersionStepper';

/**
 * The whole record as it was after one entry, with steps to the versions around it.
 * @param {object} props
 * @param {import('../../../services/auditEntries').TrailEntry[]} props.history Complete, newest first.
 * @param {string | null} props.entryId Null closes the sheet.
 * @param {(entryId: string | null) => void} props.onChangeEntryId
 */
export function RecordVersionSheet({ history, entryId, onChangeEntryId }) {
  const { t } = useTranslation();
  const context = useFormatContext();
  const entryIndex = history.findIndex((candidate) => candidate.id === entryId);
  const entry = history[entryIndex];
  const closeSheet = () => onChangeEntryId(null);
  if (!entry) return <BottomSheet visible={false} onDismiss={closeSheet} />;

  const description = describeEntry(entry, context);
  return (
    <BottomSheet
      visible
      tall
      onDismiss={closeSheet}
      overline={t('audit.version.asOf', { time: context.formatters.formatInstant(entry.at) })}
      title={description.title}
      helpTopic="audit.versions"
      footer={
        <VersionStepper
          index={entryIndex}
          count={history.length}
          caption={`${description.eventLabel} · ${description.userName}`}
          onChangeIndex={(index) => onChangeEntryId(history[index].id)}
        />
      }
    >
      <RecordVersionFields version={getRecordVersion(history, entryIndex)} />
    </BottomSheet>
  );
}
