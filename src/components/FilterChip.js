import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * A filter of a list.
 * @param {object} props
 * @param {string} props.label
 * @param {() => void} props.onPress
 * @param {boolean} [props.selected] Whether the filter is applied.
 * @param {boolean} [props.dropdown] Marks a chip that opens a sheet of options.
 * @param {import('react').ReactNode} [props.leading] Such as a `ColorDot`.
 */
export function FilterChip({ label, selected, dropdown, leading, ...pressableProps }) {
  const styles = useStyles();
  const color = selected ? 'primary' : 'textPrimary';

  return (
    <Touchable aria-selected={selected} {...pressableProps} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected, dropdown && styles.dropdown]}>
        {leading}
        <AppText
          variant="bodySmall"
          weight={selected ? 'semibold' : 'medium'}
          color={color}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
        {dropdown && <Icon name="chevron-down" size={16} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  chip: {
    minHeight: 32,
    maxWidth: 240,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: 11,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
  dropdown: { paddingRight: 7 },
  label: { flexShrink: 1 },
}));
