import { ActivityIndicator } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primary' },
  outlined: { fill: 'surface', content: 'primary' },
  text: { fill: 'transparent', content: 'primary' },
  danger: { fill: 'error', content: 'onPrimary' },
  dangerTonal: { fill: 'errorContainer', content: 'error' },
  dangerText: { fill: 'transparent', content: 'error' },
  header: { fill: 'headerButton', content: 'onHeaderButton' },
};

const COMPACT_HIT_SLOP = { top: 6, bottom: 6 };

/**
 * Other props go to `Pressable`.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {keyof typeof VARIANT_COLORS} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.compact] 36 dp high instead of 48.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 */
export function Button({
  label,
  variant = 'filled',
  icon,
  compact,
  loading,
  disabled,
  style,
  ...pressableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { fill, content } = VARIANT_COLORS[variant];

  return (
    <Touchable
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={compact ? COMPACT_HIT_SLOP : undefined}
      {...pressableProps}
      style={[
        styles.button,
        { backgroundColor: colors[fill] },
        variant === 'outlined' && styles.outlined,
        compact && styles.compact,
        disabled && styles.disabled,
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[content]} />}
      {icon && !loading && <Icon name={icon} size={compact ? 18 : 20} color={content} />}
      <AppText
        variant={compact ? 'label' : 'rowTitle'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes, spacing }) => ({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { minHeight: 36, gap: 6, paddingHorizontal: 15 },
  outlined: { borderWidth: 1, borderColor: colors.fieldBorder },
  disabled: { opacity: opacity.disabled },
  label: { flexShrink: 1 },
}));
