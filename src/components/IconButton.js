import { Pressable } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { Icon } from './Icon';

/**
 * An icon with a 48 dp target.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.label The accessibility label.
 * @param {() => void} props.onPress
 * @param {import('../styles/theme').ColorName} [props.color]
 * @param {number} [props.size] The size of the icon.
 * @param {boolean} [props.disabled]
 */
export function IconButton({
  icon,
  label,
  onPress,
  color = 'textSecondary',
  size = 24,
  disabled,
  style,
}) {
  const styles = useStyles();
  const pressedStyle = color === 'onHeader' ? styles.pressedOnHeader : styles.pressed;

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        pressed && pressedStyle,
        disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={size} color={color} />
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, sizes }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  pressed: { backgroundColor: colors.surfaceVariant },
  pressedOnHeader: { backgroundColor: colors.headerPressed },
  disabled: { opacity: opacity.disabled },
}));
