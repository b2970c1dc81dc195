import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

import { useTheme } from '../styles/useTheme';

/**
 * A decorative icon, hidden from screen readers.
 * @param {object} props
 * @param {string} props.name A Material Design Icons name.
 * @param {number} [props.size]
 * @param {string} [props.color] A theme color name, or a computed color value.
 */
export function Icon({ name, size = 20, color = 'textSecondary', style }) {
  const { colors } = useTheme();

  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color] ?? color}
      style={style}
    />
  );
}
