import { useTranslation } from 'react-i18next';

import { Tag } from '../Tag';

/**
 * Marks a record that has a failed change, is deleted or is inactive.
 * @param {{ record: import('../../entities/types').EntityRecord, hasFailedChange?: boolean }} props
 */
export function RecordStatusTag({ record, hasFailedChange }) {
  const { t } = useTranslation();
  if (hasFailedChange)
    return <Tag tone="error" icon="alert-circle-outline" label={t('records.tags.failed')} />;
  if (record.deleted) return <Tag label={t('records.status.deleted')} />;
  return record.active ? null : <Tag label={t('records.status.inactive')} />;
}
