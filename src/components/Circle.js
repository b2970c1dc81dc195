import { StyleSheet, View } from 'react-native';

import { useTheme } from '../styles/useTheme';

/**
 * A filled circle that centers its children.
 * @param {object} props
 * @param {number} props.size
 * @param {string} props.fill
 * @param {import('../styles/theme').ColorName | false} [props.borderColor]
 */
export function Circle({ size, fill, borderColor, style, children }) {
  const { colors } = useTheme();
  const shape = { width: size, height: size, borderRadius: size / 2, backgroundColor: fill };
  const border = borderColor && { borderWidth: 1, borderColor: colors[borderColor] };

  return <View style={[styles.circle, shape, border, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center' },
});
