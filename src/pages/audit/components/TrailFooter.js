import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Footnote } from '../../../components/audit/Footnote';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { useTheme } from '../../../styles/useTheme';
import { useAuditStyles } from '../styles/AuditStyles';

/**
 * Follows the last entry: the search is still running, has failed or has reached the end.
 * @param {{ trail: ReturnType<typeof import('../hooks/useAuditFeed').useAuditFeed> }} props
 */
export function TrailFooter({ trail: { entries, status, feed } }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useAuditStyles();

  if (status === 'failed') {
    const action = { label: t('common.retry'), onPress: () => feed.refresh() };
    return (
      <Notice tone="error" message={t('audit.readFailed')} action={action} style={styles.stacked} />
    );
  }
  if (status === 'complete') {
    return (
      <Footnote
        leading={<Icon name="flag-outline" size={16} />}
        text={t(entries.at(-1).sequence === 1 ? 'audit.trail.start' : 'audit.trail.noMoreMatches')}
      />
    );
  }
  return (
    <Footnote
      leading={<ActivityIndicator aria-hidden size="small" color={colors.primary} />}
      text={t('audit.trail.searching')}
    />
  );
}
