import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useListTile } from '../hooks/useListTile';

/** From here on, a count in the display size does not fit beside the icon. */
const LARGE_COUNT = 10_000;

/**
 * The large tile of a list, with a link to its categories.
 * @param {{ entityType: string, categoryType: string }} props
 */
export function PrimaryTile({ entityType, categoryType }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const { isNarrow } = useWindowLayout();
  const list = useListTile(entityType);
  const categories = useListTile(categoryType);

  return (
    <Card dividerInset={0} style={styles.card}>
      <Touchable
        aria-label={list.accessibilityLabel}
        feedback="highlight"
        onPress={list.openList}
        style={styles.list}
      >
        <View style={styles.text}>
          <AppText
            variant="display"
            numberOfLines={1}
            style={list.count >= LARGE_COUNT && styles.largeCount}
          >
            {formatNumber(list.count)}
          </AppText>
          <AppText variant="label" numberOfLines={1} adjustsFontSizeToFit>
            {list.title}
          </AppText>
        </View>
        <IconCircle
          icon={list.icon}
          tint={list.tint}
          size={isNarrow ? 32 : 48}
          style={isNarrow && styles.cornerIcon}
        />
      </Touchable>
      <Touchable
        aria-label={categories.accessibilityLabel}
        feedback="highlight"
        onPress={categories.openList}
        style={styles.categories}
      >
        <AppText variant="bodySmall" color="textSecondary" style={styles.text}>
          {t('home.categoryCount', { count: categories.count })}
        </AppText>
        <Icon name="chevron-right" color="outline" />
      </Touchable>
    </Card>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing, typography }) => ({
  card: { flex: 1 },
  list: {
    flexGrow: 1,
    minHeight: 80,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  // Leaves the full width to the title.
  cornerIcon: { position: 'absolute', top: spacing.md, right: spacing.md },
  largeCount: { fontSize: typography.headline.fontSize },
  categories: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
}));
