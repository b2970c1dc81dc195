import { useTranslation } from 'react-i18next';

import { FieldChangeTable } from '../../../components/audit/FieldChangeTable';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { describeEntry } from '../../../services/audit/describeEntry';
import { EntryHistoryLinks } from './EntryHistoryLinks';
import { EntryNotice } from './EntryNotice';
import { EntryOverview } from './EntryOverview';

function getFieldsTitle({ event, fields }, t) {
  if (event === 'created') return t('audit.entry.newValues');
  if (event === 'deleted') return t('audit.entry.lastValues');
  const count = fields.length;
  const appliedCount = fields.filter((field) => field.isApplied).length;
  if (appliedCount === count) return t('audit.entry.changedCount', { count });
  return t('audit.entry.appliedCount', { count, appliedCount });
}

/**
 * @param {object} props
 * @param {import('../../../services/auditEntries').TrailEntry} props.entry
 * @param {Awaited<ReturnType<typeof import('../../../services/auditEntries').listRecordHistory>>} props.history
 */
export function EntryDetails({ entry, history }) {
  const { t } = useTranslation();
  const description = describeEntry(entry, useFormatContext());

  return (
    <>
      <EntryOverview entry={entry} description={description} />
      <EntryNotice entry={entry} description={description} />
      {description.fields.length > 0 && (
        <>
          <SectionHeader
            title={getFieldsTitle(description, t)}
            helpTopic={description.hasConflicts ? 'help.conflicts' : undefined}
          />
          <FieldChangeTable fields={description.fields} />
        </>
      )}
      <EntryHistoryLinks entry={entry} history={history} />
    </>
  );
}
