import { ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { useBottomPadding } from '../hooks/useBottomPadding';
import { useScrollOverflow } from '../hooks/useScrollOverflow';
import { createThemedStyles } from '../styles/createThemedStyles';
import { durations, sizes, spacing } from '../styles/tokens';
import { AnimatedModal, useModalProgress } from './AnimatedModal';
import { ScrollFade } from './ScrollFade';
import { SheetHeader } from './SheetHeader';

const DRAG_START_DISTANCE = 8;
const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
/** In a shorter window the sheet may also cover the screen's header. */
const SHORT_WINDOW_HEIGHT = 700;

/**
 * A modal sheet that closes by a drag on its header, the scrim, its close button or Android back.
 * Its content sees the app's and the navigator's contexts, but none provided inside the screen.
 * New children arrive one commit late, which resets the caret of a native text input, so keep an
 * input's state in a component inside the sheet.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onDismiss
 * @param {string} props.title Also the name of the sheet's `dialog` role.
 * @param {import('react').ReactNode} [props.subtitle] Text, or an element.
 * @param {string} [props.overline] A caption above the title.
 * @param {import('react').ReactNode} [props.leading] Such as a 48 dp `IconCircle`.
 * @param {string} [props.helpTopic]
 * @param {boolean} [props.closeButton] Defaults to true.
 * @param {boolean} [props.scrollable] Pass false for children that scroll and pad themselves, such as a `FlatList`.
 * @param {boolean} [props.tall] Always the maximum height, so that filtering does not resize it.
 * @param {string} [props.contentKey] When it changes, the content scrolls back to the top.
 * @param {import('react').ReactNode} [props.footer] Buttons that stay below the content.
 */
export function BottomSheet({ visible, ...panelProps }) {
  return (
    <AnimatedModal visible={visible} onDismiss={panelProps.onDismiss} placement="bottom">
      <SheetPanel {...panelProps} />
    </AnimatedModal>
  );
}

function useDragToDismiss(onDismiss) {
  const dragOffset = useSharedValue(0);
  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(DRAG_START_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      const isDismissed = translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onDismiss);
      // The offset also resets after a dismissal, since `onDismiss` may leave the sheet open.
      dragOffset.set(
        withDelay(isDismissed ? durations.medium : 0, withTiming(0, { duration: durations.short })),
      );
    });
  return { dragGesture, dragOffset };
}

function SheetPanel({ scrollable = true, tall, contentKey, footer, children, ...headerProps }) {
  const styles = useStyles();
  const frame = useSafeAreaFrame();
  const topGap = frame.height < SHORT_WINDOW_HEIGHT ? spacing.sm : sizes.headerHeight;
  const maxHeight = frame.height - useSafeAreaInsets().top - topGap;
  const width = Math.min(frame.width, sizes.maxContentWidth);
  const bottomPadding = useBottomPadding();
  // Content that runs off the bottom edge shows that there is more to scroll to.
  const scrollPadding = scrollable && !footer ? bottomPadding : 0;
  const panelPadding = bottomPadding - scrollPadding;
  const progress = useModalProgress();
  // The keyboard's offset is negative while it is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const { dragGesture, dragOffset } = useDragToDismiss(headerProps.onDismiss);
  const panelHeight = useSharedValue(maxHeight);
  const { hasOverflow, scrollViewProps } = useScrollOverflow('y');

  const animatedStyle = useAnimatedStyle(() => ({
    paddingBottom:
      keyboardOffset.get() < 0
        ? Math.max(panelPadding, spacing.sm - keyboardOffset.get())
        : panelPadding,
    transform: [{ translateY: (1 - progress.get()) * panelHeight.get() + dragOffset.get() }],
  }));

  return (
    <Animated.View
      role="dialog"
      aria-label={headerProps.title}
      onLayout={({ nativeEvent }) => panelHeight.set(nativeEvent.layout.height)}
      style={[styles.panel, { width, maxHeight }, tall && { height: maxHeight }, animatedStyle]}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <SheetHeader {...headerProps} />
        </View>
      </GestureDetector>
      <View style={styles.body}>
        {scrollable ? (
          <ScrollView
            key={contentKey}
            {...scrollViewProps}
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            persistentScrollbar
            contentContainerStyle={[
              styles.scrollContent,
              { paddingBottom: spacing.sm + scrollPadding },
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {scrollable && <ScrollFade color="surface" size={spacing.sm} />}
      </View>
      {footer && <View style={[styles.footer, hasOverflow && styles.dividedFooter]}>{footer}</View>}
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  panel: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  body: { flexGrow: 1, flexShrink: 1 },
  scrollContent: { paddingHorizontal: spacing.xl },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  dividedFooter: { borderTopColor: colors.divider },
}));
