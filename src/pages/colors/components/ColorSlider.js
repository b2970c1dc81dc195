import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { AppText } from '../../../components/AppText';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { lightColors } from '../../../styles/tokens';
import { getChannelGradient, HSL_MAXIMUMS } from '../../../utils/colorSelection';

const THUMB_SIZE = 24;
const TRACK_HEIGHT = 10;
const DRAG_START_DISTANCE = 4;
const SCROLL_START_DISTANCE = 8;
/** Above this font scale the label takes a line of its own, to leave room for the track. */
const MAX_INLINE_FONT_SCALE = 1.1;
const ACCESSIBILITY_STEPS = { h: 10, s: 5, l: 5 };
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const GRADIENT_DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** A tap or a horizontal drag reports its x. A vertical drag is left to the scroll view. */
function createSliderGesture(channel, onMove) {
  const dragGesture = Gesture.Pan()
    .withTestId(`slider-drag-${channel}`)
    .runOnJS(true)
    .activeOffsetX([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .failOffsetY([-SCROLL_START_DISTANCE, SCROLL_START_DISTANCE])
    .onUpdate(({ x }) => onMove(x));
  const tapGesture = Gesture.Tap()
    .withTestId(`slider-tap-${channel}`)
    .runOnJS(true)
    .maxDistance(SCROLL_START_DISTANCE)
    .onStart(({ x }) => onMove(x));
  return Gesture.Race(dragGesture, tapGesture);
}

/**
 * The slider of one HSL channel.
 * @param {object} props
 * @param {import('../../../utils/colorSelection').HslChannel} props.channel
 * @param {import('../../../utils/colorSelection').Hsl} props.hsl
 * @param {string} props.hex The thumb's color.
 * @param {(value: number) => void} props.onChange Gets a whole number within the channel's range.
 */
export function ColorSlider({ channel, hsl, hex, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isSmallPhone } = useWindowLayout();
  const isStacked = useWindowDimensions().fontScale > MAX_INLINE_FONT_SCALE || isSmallPhone;
  const [width, setWidth] = useState(0);
  const value = hsl[channel];
  const maximum = HSL_MAXIMUMS[channel];
  const label = t(`colors.sliders.${channel}.label`);
  const valueText = t(`colors.sliders.${channel}.value`, { value });

  const changeValue = (newValue) => onChange(Math.min(Math.max(Math.round(newValue), 0), maximum));
  const gesture = createSliderGesture(channel, (x) =>
    changeValue(((x - THUMB_SIZE / 2) / (width - THUMB_SIZE)) * maximum),
  );
  const stepValue = ({ nativeEvent: { actionName } }) =>
    changeValue(value + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEPS[channel]);

  return (
    <View style={styles.row}>
      <AppText
        aria-hidden
        variant="bodySmall"
        weight="medium"
        style={isStacked ? styles.stackedLabel : styles.label}
      >
        {label}
      </AppText>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          // iOS gives the adjustable trait only to this role, not to role="slider".
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={0}
          aria-valuemax={maximum}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={stepValue}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
          style={styles.slider}
        >
          <LinearGradient
            {...GRADIENT_DIRECTION}
            colors={getChannelGradient(hsl, channel)}
            style={styles.track}
          >
            <View style={styles.trackBorder} />
          </LinearGradient>
          <View style={styles.thumbRange}>
            <View
              style={[styles.thumb, { left: `${(value / maximum) * 100}%`, backgroundColor: hex }]}
            />
          </View>
        </View>
      </GestureDetector>
      <AppText
        aria-hidden
        variant="bodySmall"
        color="textSecondary"
        align="right"
        tabular
        style={isStacked ? styles.stackedValue : styles.value}
      >
        {valueText}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
  },
  label: { minWidth: 92, paddingRight: spacing.xs },
  stackedLabel: { width: '100%', paddingTop: spacing.sm },
  value: { minWidth: 46 },
  stackedValue: { minWidth: '24%' },
  // Without a minimum width, the slider would collapse beside a stacked label instead of wrapping.
  slider: {
    flex: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    justifyContent: 'center',
  },
  track: { height: TRACK_HEIGHT, borderRadius: TRACK_HEIGHT / 2 },
  trackBorder: {
    flex: 1,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.textPrimary,
    opacity: 0.14,
  },
  thumbRange: { position: 'absolute', left: 0, right: THUMB_SIZE },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderWidth: 3,
    borderRadius: radii.full,
    borderColor: lightColors.surface,
    boxShadow: shadows.thumb,
  },
}));
