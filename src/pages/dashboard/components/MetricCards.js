import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useRecordNavigation } from '../../../hooks/useRecordNavigation';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/** With large text, three cards no longer fit side by side and wrap. */
const MIN_CARD_WIDTH = 84;
/** A count of more characters is set in smaller type, so that it fits its card. */
const MAX_LARGE_COUNT_LENGTH = 5;

/**
 * @param {object} props
 * @param {import('../hooks/useDashboard').Dashboard['metrics']} props.metrics
 * @param {() => void} props.onShowAllLists
 */
export function MetricCards({ metrics, onShowAllLists }) {
  const styles = useStyles();
  const { openList } = useRecordNavigation();

  return (
    <View style={styles.row}>
      {metrics.map((metric) => (
        <MetricCard
          key={metric.label}
          metric={metric}
          onPress={metric.entityType ? () => openList(metric.entityType) : onShowAllLists}
        />
      ))}
    </View>
  );
}

function MetricCard({ metric, onPress }) {
  const { label, countText, addedCount, addedText } = metric;
  const { t } = useTranslation();
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const { isNarrow } = useWindowLayout();
  const isLarge = countText.length <= MAX_LARGE_COUNT_LENGTH;
  const minWidth = MIN_CARD_WIDTH * fontScale;
  // In a narrow window, equal widths would truncate the longest label.
  const flexBasis = isNarrow ? 'auto' : minWidth;

  return (
    <Card style={[styles.card, { minWidth, flexBasis }]}>
      <Touchable
        aria-label={t('dashboard.countLabel', { label, countText, addedText })}
        feedback="highlight"
        onPress={onPress}
        style={styles.content}
      >
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {label}
        </AppText>
        <View style={styles.count}>
          <AppText variant={isLarge ? 'headline' : 'title'} weight="bold">
            {countText}
          </AppText>
          <Icon name="chevron-right" size={18} color="outline" />
        </View>
        <AppText variant="caption" color={addedCount > 0 ? 'success' : 'textSecondary'}>
          {addedText}
        </AppText>
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ spacing, typography }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: 2,
    paddingVertical: spacing.md,
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
  },
  count: {
    minHeight: typography.headline.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
