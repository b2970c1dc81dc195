import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useTintColors } from '../../../hooks/useTintColors';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { DashboardCard } from './DashboardCard';
import { EmptyCardContent } from './EmptyCardContent';

const DIGIT_WIDTH = 9.5;

/**
 * A bar for each customer category, which opens its customers.
 * @param {{ categories: import('../hooks/useDashboard').Dashboard['categories'] }} props
 */
export function CategoryChart({ categories: { title, emptyText, items } }) {
  const { fontScale } = useWindowDimensions();
  const { openList } = useRecordNavigation();
  // One width for all counts keeps the bars on one scale.
  const maxCountLength = Math.max(...items.map((bar) => bar.countText.length));

  const openBar = ({ categoryId }) => {
    if (categoryId === undefined) openList('customerCategory');
    else openList('customer', { initialFilters: { categoryId } });
  };

  return (
    <DashboardCard title={title} helpTopic="dashboard.categories">
      {items.map((bar) => (
        <CategoryBar
          key={bar.key}
          bar={bar}
          countWidth={maxCountLength * DIGIT_WIDTH * fontScale}
          onPress={() => openBar(bar)}
        />
      ))}
      {items.length === 0 && <EmptyCardContent entityType="customer" message={emptyText} />}
    </DashboardCard>
  );
}

function CategoryBar({ bar: { label, hex, count, countText, ratio }, countWidth, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const { needsBorder } = useTintColors(hex);
  const value = t('entities.customer.count', { count });

  return (
    <Touchable
      aria-label={t('common.labelWithValue', { label, value })}
      feedback="highlight"
      onPress={onPress}
      style={styles.row}
    >
      <AppText
        variant="bodySmall"
        numberOfLines={2}
        style={isNarrow ? styles.labelAboveBar : styles.label}
      >
        {label}
      </AppText>
      <View style={styles.track}>
        <View
          testID="category-bar"
          style={[
            styles.bar,
            { width: `${ratio * 100}%` },
            hex && { backgroundColor: hex },
            needsBorder && styles.outlinedBar,
          ]}
        />
      </View>
      <AppText variant="label" align="right" tabular style={{ minWidth: countWidth }}>
        {countText}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  label: { width: '30%' },
  labelAboveBar: { width: '100%' },
  track: { flex: 1, borderRadius: 5, backgroundColor: colors.surfaceVariant },
  bar: { minWidth: spacing.xs, height: 18, borderRadius: 5, backgroundColor: colors.outline },
  outlinedBar: { borderWidth: 1, borderColor: colors.outline },
}));
