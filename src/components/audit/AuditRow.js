import { memo } from 'react';

import { useFormatContext } from '../../hooks/useFormatContext';
import { useOpenAuditEntry } from '../../hooks/useOpenAuditEntry';
import { describeEntry } from '../../services/audit/describeEntry';
import { summarizeEntry } from '../../services/audit/summarizeEntry';
import { AppText } from '../AppText';
import { EntryRow } from './EntryRow';
import { EntrySummary } from './EntrySummary';
import { EntryTags } from './EntryTags';
import { EventIcon } from './EventIcon';

/**
 * One audit entry in a list. A tap opens it.
 * @param {object} props
 * @param {import('../../services/auditEntries').TrailEntry} props.entry
 * @param {boolean} [props.hidesRecord] In one record's history, the event replaces the record's name.
 * @param {import('../../utils/formatters').InstantStyle} [props.timeStyle] A date style suits a list without day headers.
 */
export const AuditRow = memo(function AuditRow({ entry, hidesRecord, timeStyle = 'time' }) {
  const context = useFormatContext();
  const openEntry = useOpenAuditEntry();
  const description = describeEntry(entry, context);
  const { title, typeName, event, eventLabel, userName } = description;

  return (
    <EntryRow
      leading={<EventIcon event={event} isFlagged={entry.flagged} />}
      title={hidesRecord ? eventLabel : title}
      time={context.formatters.formatInstant(entry.at, timeStyle)}
      onPress={() => openEntry(entry)}
    >
      <EntrySummary
        {...summarizeEntry(entry, description)}
        eventLabel={hidesRecord ? undefined : eventLabel}
      />
      <AppText variant="bodySmall" color="textSecondary" numberOfLines={2}>
        {hidesRecord ? userName : `${typeName} · ${userName}`}
      </AppText>
      <EntryTags description={description} />
    </EntryRow>
  );
});
