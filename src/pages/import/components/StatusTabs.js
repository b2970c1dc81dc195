import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconCircle } from '../../../components/IconCircle';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { STATUS_APPEARANCES } from './statusAppearances';

/**
 * The number of rows with each status. A tap selects the rows to list.
 * @param {object} props
 * @param {import('../../../services/import/types').ImportPlan} props.plan
 * @param {import('../../../services/import/types').RowStatus} props.value
 * @param {(status: string) => void} props.onChange
 */
export function StatusTabs({ plan, value, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.tabs}>
      {Object.entries(STATUS_APPEARANCES).map(([status, { icon, tone }]) => {
        const rowCount = plan.rowsByStatus[status].length;
        const label = t(`import.statuses.${status}.name`);
        return (
          <Touchable
            key={status}
            role="tab"
            aria-label={t('common.labelWithValue', { label, value: formatNumber(rowCount) })}
            aria-selected={status === value}
            onPress={() => onChange(status)}
            style={[styles.tab, status === value && styles.selectedTab]}
          >
            <IconCircle icon={icon} tone={rowCount > 0 ? tone : 'neutral'} size={36} />
            <View style={styles.texts}>
              <AppText
                variant="headline"
                color={rowCount > 0 ? 'textPrimary' : 'textSecondary'}
                tabular
              >
                {formatNumber(rowCount)}
              </AppText>
              <AppText variant="caption" color="textSecondary">
                {label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  tabs: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tab: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  selectedTab: { borderColor: colors.primary },
  texts: { flex: 1 },
}));
