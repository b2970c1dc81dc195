import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components/Notice';
import { getFailureReason } from '../../../services/audit/describeFailure';
import { useAuditStyles } from '../styles/AuditStyles';

/**
 * Explains an entry that is flagged, pending or failed.
 * @param {object} props
 * @param {import('../../../services/auditEntries').TrailEntry} props.entry
 * @param {import('../../../services/audit/describeEntry').DescribedEntry} props.description
 */
export function EntryNotice({ entry, description: { flagText, status } }) {
  const { t } = useTranslation();
  const styles = useAuditStyles();
  const navigation = useNavigation();

  if (status === 'failed') {
    return (
      <Notice
        tone="error"
        title={getFailureReason(entry.outboxItem.error, t)}
        message={t('audit.entry.failedMessage')}
        action={{
          label: t('sync.open'),
          onPress: () => navigation.navigate('Sync', undefined, { pop: true }),
        }}
        style={styles.stacked}
      />
    );
  }
  if (status === 'pending') {
    return (
      <Notice
        icon="clock-outline"
        title={t('audit.entry.pendingTitle')}
        message={t('audit.entry.pendingMessage')}
        style={styles.stacked}
      />
    );
  }
  return (
    flagText && (
      <Notice
        tone="warning"
        title={flagText}
        message={t('audit.entry.flaggedMessage')}
        style={styles.stacked}
      />
    )
  );
}
