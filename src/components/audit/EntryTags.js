import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { Tag } from '../Tag';

const STATUS_APPEARANCES = {
  pending: { tone: 'neutral', icon: 'clock-outline' },
  failed: { tone: 'error', icon: 'alert-circle-outline' },
};

/**
 * Marks an entry that is flagged, met a conflict or has not synced.
 * @param {{ description: import('../../services/audit/describeEntry').DescribedEntry }} props
 */
export function EntryTags({ description: { flagText, hasConflicts, fields, status } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasAppliedValue = fields.some((field) => field.newValue && field.isApplied);
  const hasSupersededValue = fields.some((field) => !field.isApplied);
  const tags = [
    flagText && { label: flagText, tone: 'warning' },
    hasConflicts && {
      label: t(hasSupersededValue && !hasAppliedValue ? 'audit.notApplied' : 'audit.conflict'),
      tone: 'warning',
      icon: 'call-merge',
    },
    status !== 'synced' && { label: t(`audit.statuses.${status}`), ...STATUS_APPEARANCES[status] },
  ].filter(Boolean);
  if (tags.length === 0) return null;

  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Tag key={tag.label} {...tag} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
}));
