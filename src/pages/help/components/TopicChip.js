import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * A link to a related topic.
 * @param {{ title: string, onPress: () => void }} props
 */
export function TopicChip({ title, onPress }) {
  const styles = useStyles();

  return (
    <Touchable onPress={onPress} style={styles.target}>
      <View style={styles.chip}>
        <AppText variant="bodySmall" weight="semibold" color="primary" style={styles.title}>
          {title}
        </AppText>
        <Icon name="chevron-right" size={16} color="primary" />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: { minHeight: sizes.touchTarget, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  title: { flexShrink: 1 },
}));
