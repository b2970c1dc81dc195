import { useTranslation } from 'react-i18next';

import { getRecordLabel } from '../../entities';
import { getFieldLabel } from '../../entities/labels';
import { useRecordNavigation } from '../../hooks/useRecordNavigation';
import { getFailureReason } from '../../services/audit/describeFailure';
import { getErrorMessage } from '../../utils/errorMessage';
import { Notice } from '../Notice';

function getErrorTitle(entityType, error, t) {
  if (error.blockingRecord) return getFailureReason(error, t);
  const label = getFieldLabel(entityType, error.fieldName, t);
  return t('common.labelWithValue', { label, value: getErrorMessage(error, t) });
}

/**
 * Says why old values cannot be saved, and opens the record in which to remove the cause.
 * @param {object} props
 * @param {import('../../services/saveRecord').Draft} props.draft
 * @param {import('../../services/audit/restoreValues').RestorePreview['errors'][number]} props.error
 */
export function RestoreErrorNotice({ draft, error }) {
  const { t } = useTranslation();
  const { openEditor } = useRecordNavigation();
  const { code, blockingRecord } = error;

  return (
    <Notice
      tone="error"
      title={getErrorTitle(draft.entityType, error, t)}
      message={
        blockingRecord
          ? t(`audit.restore.blockers.${code}`, { name: getRecordLabel(blockingRecord) })
          : t('audit.restore.blockers.otherValues')
      }
      action={{
        label: t('audit.restore.openBlocker'),
        onPress: () => openEditor(blockingRecord ?? draft),
      }}
    />
  );
}
