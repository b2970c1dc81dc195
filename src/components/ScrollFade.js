import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { sizes } from '../styles/tokens';
import { useTheme } from '../styles/useTheme';

/**
 * Fades scrolling content out at the bottom edge of its parent, or the right edge if `horizontal`.
 * @param {object} props
 * @param {import('../styles/theme').ColorName} [props.color] The color behind the content.
 * @param {number} [props.size]
 * @param {boolean} [props.horizontal]
 */
export function ScrollFade({ color = 'background', size = sizes.scrollFadeHeight, horizontal }) {
  const { colors } = useTheme();

  return (
    <LinearGradient
      colors={[`${colors[color]}00`, colors[color]]}
      start={{ x: 0, y: 0 }}
      end={horizontal ? { x: 1, y: 0 } : { x: 0, y: 1 }}
      style={[styles.fade, horizontal ? { top: 0, width: size } : { left: 0, height: size }]}
    />
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', right: 0, bottom: 0, pointerEvents: 'none' },
});
