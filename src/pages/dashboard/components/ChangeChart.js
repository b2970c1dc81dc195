import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useMembership } from '../../../hooks/useSync';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { DashboardCard } from './DashboardCard';

const MAX_COLUMN_HEIGHT = 56;
/** More columns than this leave room only for initials, and for two of the counts. */
const MAX_WIDE_COLUMN_COUNT = 7;
/** With more columns than this, only one month of each quarter is named. */
const MAX_NARROW_COLUMN_COUNT = 13;
const MONTHS_PER_QUARTER = 3;
/** The share of the chart's width that keeps two counts from overlapping. */
const MIN_COUNT_DISTANCE = 0.07;
/** Wider than a column, so that text stays centered on its column without wrapping. */
const TEXT_WIDTH = 64;
const MAX_FONT_SCALE = 1.2;
/** A no-break space, which keeps the height of the label's line. */
const BLANK_LABEL = '\u00A0';

/** Returns the indexes of the columns that show their count: all, or the last and the tallest. */
function selectCountIndexes(columns) {
  if (columns.length <= MAX_WIDE_COLUMN_COUNT) return columns.map((_, index) => index);
  const lastIndex = columns.length - 1;
  const tallestIndex = columns.findIndex((column) => column.ratio === 1);
  const isApart = (lastIndex - tallestIndex) / columns.length >= MIN_COUNT_DISTANCE;
  return isApart ? [tallestIndex, lastIndex] : [tallestIndex];
}

function getAxisLabel(columns, index) {
  const { shortLabel, narrowLabel } = columns[index];
  if (columns.length <= MAX_WIDE_COLUMN_COUNT) return shortLabel;
  if (columns.length <= MAX_NARROW_COLUMN_COUNT) return narrowLabel;
  return (columns.length - 1 - index) % MONTHS_PER_QUARTER === 0 ? shortLabel : BLANK_LABEL;
}

/**
 * A column for each month or year, with the current one emphasized.
 * @param {{ changes: import('../hooks/useDashboard').Dashboard['changes'] }} props
 */
export function ChangeChart({ changes: { title, summary, columns } }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const countIndexes = selectCountIndexes(columns);

  return (
    <DashboardCard
      title={title}
      helpTopic="dashboard.changes"
      trailing={<ChangeSummary summary={summary} />}
    >
      <View style={styles.chart}>
        {columns.map(({ key, label, count, countText, ratio }, index) => (
          <View
            key={key}
            accessible
            role="img"
            aria-label={t('common.labelWithValue', { label, value: t('records.count', { count }) })}
            style={styles.slot}
          >
            {countIndexes.includes(index) && <ChartText>{countText}</ChartText>}
            <View
              style={[
                styles.column,
                { height: ratio * MAX_COLUMN_HEIGHT },
                index < columns.length - 1 && styles.pastColumn,
              ]}
            />
            <ChartText>{getAxisLabel(columns, index)}</ChartText>
          </View>
        ))}
      </View>
    </DashboardCard>
  );
}

/** For an admin, the total opens the audit trail. */
function ChangeSummary({ summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();

  if (!useMembership().isAdmin) {
    return (
      <AppText variant="bodySmall" color="textSecondary">
        {summary}
      </AppText>
    );
  }
  return (
    <Touchable
      accessibilityHint={t('dashboard.changes.openTrail')}
      onPress={() => navigation.navigate('AuditTrail')}
      style={styles.summary}
    >
      <AppText variant="bodySmall" weight="semibold" color="primary">
        {summary}
      </AppText>
    </Touchable>
  );
}

function ChartText({ children }) {
  const styles = useStyles();

  return (
    <AppText
      variant="caption"
      color="textSecondary"
      align="center"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.text}
    >
      {children}
    </AppText>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, sizes, spacing }) => ({
  // The negative margin keeps the touch target from adding height to the card's title.
  summary: { minHeight: sizes.touchTarget, marginVertical: -14, justifyContent: 'center' },
  chart: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  slot: { flex: 1, alignItems: 'center', gap: spacing.xs },
  column: {
    width: '62%',
    maxWidth: 32,
    minHeight: 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  pastColumn: { opacity: opacity.disabled },
  text: { width: TEXT_WIDTH },
}));
