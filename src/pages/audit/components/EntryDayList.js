import { useMemo } from 'react';

import { AuditRow } from '../../../components/audit/AuditRow';
import { CardSectionList } from '../../../components/CardSectionList';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { useToday } from '../../../hooks/useToday';
import { groupEntriesByDay } from '../../../services/audit/groupEntriesByDay';

/**
 * Entries in one card a day. Other props go to `SectionList`.
 * @param {{ entries: import('../../../services/auditEntries').TrailEntry[], hidesRecord?: boolean }} props
 */
export function EntryDayList({ entries, hidesRecord, ...listProps }) {
  const context = useFormatContext();
  const today = useToday();
  const sections = useMemo(
    () => groupEntriesByDay(entries, today, context),
    [context, entries, today],
  );

  return (
    <CardSectionList
      {...listProps}
      sections={sections}
      renderItem={({ item }) => <AuditRow entry={item} hidesRecord={hidesRecord} />}
    />
  );
}
