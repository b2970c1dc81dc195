import { View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** The `dividerInset` that aligns a divider with the label of a `RadioRow`. */
export const RADIO_DIVIDER_INSET = 52;

/**
 * One choice of several.
 * @param {object} props
 * @param {string} props.label
 * @param {string} [props.description]
 * @param {boolean} props.selected
 * @param {import('react').ReactNode} [props.leading] Shown before the label, such as a `ColorDot`.
 * @param {import('react').ReactNode} [props.trailing] With large text it moves below the label.
 * @param {boolean} [props.disabled]
 * @param {() => void} props.onPress
 */
export function RadioRow({
  label,
  description,
  selected,
  leading,
  trailing,
  disabled,
  onPress,
  style,
}) {
  const styles = useStyles();
  const isStacked = useWindowLayout().columnCount === 1;

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      feedback="highlight"
      disabled={disabled}
      onPress={onPress}
      style={[styles.row, disabled && styles.disabled, style]}
    >
      <Icon
        name={selected ? 'radiobox-marked' : 'radiobox-blank'}
        size={24}
        color={selected ? 'primary' : 'outline'}
      />
      {leading}
      <View style={styles.texts}>
        <AppText variant="rowTitle" weight={description || selected ? 'semibold' : 'medium'}>
          {label}
        </AppText>
        {Boolean(description) && (
          <AppText variant="bodySmall" color="textSecondary">
            {description}
          </AppText>
        )}
        {trailing && isStacked && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {trailing && !isStacked && <View style={styles.trailing}>{trailing}</View>}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ opacity, sizes, spacing }) => ({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
  trailing: { maxWidth: '42%', alignItems: 'flex-end' },
  stackedTrailing: { alignItems: 'flex-start' },
  disabled: { opacity: opacity.disabled },
}));
