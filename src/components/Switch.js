import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../styles/createThemedStyles';
import { durations } from '../styles/tokens';

const TIMING = { duration: durations.short };

/**
 * The indicator of an on/off option. The row around it, such as `SwitchRow`, is the control.
 * @param {{ checked: boolean, disabled?: boolean }} props
 */
export function Switch({ checked, disabled }) {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(checked ? 18 : 0, TIMING) },
      { scale: withTiming(checked ? 1 : 0.7, TIMING) },
    ],
  }));

  return (
    <View style={[styles.track, checked && styles.checkedTrack, disabled && styles.disabled]}>
      <Animated.View style={[styles.thumb, checked && styles.checkedThumb, thumbPosition]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii }) => ({
  track: {
    width: 44,
    padding: 2,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
  thumb: { width: 20, height: 20, borderRadius: radii.full, backgroundColor: colors.outline },
  checkedThumb: { backgroundColor: colors.onPrimary },
  disabled: { opacity: opacity.disabled },
}));
