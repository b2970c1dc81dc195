import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { getRecordTitle } from '../../../entities/labels';
import { useOpenAuditEntry } from '../../../hooks/useOpenAuditEntry';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useRecord } from '../../../hooks/useRecords';
import { useSyncState } from '../../../hooks/useSync';

function ProblemNotice({ reason, values }) {
  const { t } = useTranslation();
  const title = t([`audit.verify.reasons.${reason}`, 'audit.verify.reasons.unknown'], values);
  return <Notice tone="error" title={title} message={t('audit.verify.invalidAdvice')} />;
}

function EntryProblem({ reason, sequence }) {
  const { t } = useTranslation();
  const openEntry = useOpenAuditEntry();
  const hasCopy = useSyncState(
    ({ checkpoint }) => sequence >= 1 && sequence <= checkpoint.auditSequence,
  );

  return (
    <>
      <ProblemNotice reason={reason} values={{ sequence }} />
      {hasCopy && (
        <Button
          variant="tonal"
          label={t('audit.verify.openEntry')}
          onPress={() => openEntry({ sequence })}
        />
      )}
    </>
  );
}

function RecordProblem({ reason, entityType, id }) {
  const { t } = useTranslation();
  const { openHistory } = useRecordNavigation();
  const record = useRecord(entityType, id);
  const name = getRecordTitle(entityType, record, t);

  return (
    <>
      <ProblemNotice reason={reason} values={{ name }} />
      {record && (
        <Button
          variant="tonal"
          label={t('audit.verify.openHistory')}
          onPress={() => openHistory(record)}
        />
      )}
    </>
  );
}

/**
 * Names the first entry or record that failed verification, and opens what this device has of it.
 * @param {{ result: Awaited<ReturnType<typeof import('../../../services/audit/verifyAuditTrail').verifyAuditTrail>> }} props
 */
export function VerifyProblem({ result: { reason, firstInvalidSequence, firstInvalidRecord } }) {
  return firstInvalidRecord ? (
    <RecordProblem reason={reason} {...firstInvalidRecord} />
  ) : (
    <EntryProblem reason={reason} sequence={firstInvalidSequence} />
  );
}
