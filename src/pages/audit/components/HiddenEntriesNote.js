import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useAuditQuery } from '../../../hooks/useAuditQuery';
import { countEntriesBefore } from '../../../services/auditEntries';
import { createThemedStyles } from '../../../styles/createThemedStyles';

const HIT_SLOP = { top: 6, bottom: 6 };

/**
 * Says how many entries the history window hides, and nothing when it hides none.
 * @param {{ from: string, onShowAll: () => void }} props `from` is the instant at which it starts.
 */
export function HiddenEntriesNote({ from, onShowAll }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: count } = useAuditQuery(
    useCallback((client) => countEntriesBefore(client, from), [from]),
  );
  if (!count) return null;

  return (
    <Touchable hitSlop={HIT_SLOP} onPress={onShowAll} style={styles.note}>
      <Icon name="eye-off-outline" size={16} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('audit.trail.hidden', { count })}
      </AppText>
      <AppText variant="bodySmall" weight="semibold" color="primary">
        {t('audit.trail.showAll')}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  note: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceVariant,
  },
  text: { flex: 1 },
}));
