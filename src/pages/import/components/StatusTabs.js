import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconCircle } from '../../../components/IconCircle';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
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
  const { isShort, columnCount } = useWindowLayout();
  // In a short window, two rows of tabs would push the selected rows out of view.
  const isSingleRow = isShort && columnCount > 1;

  return (
    <View role="tablist" style={[styles.tabs, isSingleRow && styles.singleRow]}>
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
            style={[
              styles.tab,
              isSingleRow && styles.singleRowTab,
              status === value && styles.selectedTab,
            ]}
          >
            {!isShort && (
              <IconCircle icon={icon} tone={rowCount > 0 ? tone : 'neutral'} size={36} />
            )}
            <View style={styles.texts}>
              <AppText
                variant={isShort ? 'title' : 'headline'}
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
  singleRow: { gap: spacing.xs },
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
  singleRowTab: { flexBasis: 'auto', paddingLeft: 6, paddingRight: 6 },
  selectedTab: { borderColor: colors.primary },
  texts: { flexShrink: 1 },
}));
