import { useIsFocused } from '@react-navigation/native';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDismissToastOnOpen } from '../hooks/useToast';
import { createThemedStyles } from '../styles/createThemedStyles';
import { durations } from '../styles/tokens';
import { useIsTopModal } from './ModalHost';

const ENTER_TIMING = { duration: durations.medium, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: durations.short };

const ModalProgressContext = createContext(null);

/** @returns {import('react-native-reanimated').SharedValue<number>} From 0 (closed) to 1 (open). */
export function useModalProgress() {
  return useContext(ModalProgressContext);
}

/**
 * The base of sheets and dialogs. It mounts when it opens, so the last one opened is on top, and it
 * is closed while its screen is not focused.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onDismiss Called for the scrim, Android back and the escape gesture.
 * @param {'bottom' | 'center'} props.placement
 */
export function AnimatedModal({ visible, onDismiss, placement, children }) {
  const isOpen = useIsFocused() && Boolean(visible);
  // The last open content stays during the exit animation, when the caller has cleared its data.
  const [content, setContent] = useState(null);
  const clearContent = useCallback(() => setContent(null), []);
  if (isOpen && content !== children) setContent(children);

  useEffect(() => {
    if (isOpen) Keyboard.dismiss();
  }, [isOpen]);

  if (!content) return null;

  return (
    <Portal>
      <ModalLayer
        isOpen={isOpen}
        placement={placement}
        onDismiss={onDismiss}
        onClosed={clearContent}
      >
        {content}
      </ModalLayer>
    </Portal>
  );
}

/** Reanimated drives the transition, since Paper's own ignores reduced motion under a custom theme. */
function ModalLayer({ isOpen, placement, onDismiss, onClosed, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isTopModal = useIsTopModal(isOpen);
  useDismissToastOnOpen(isOpen);
  const progress = useSharedValue(0);
  const scrimOpacity = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    if (isOpen) {
      progress.set(withTiming(1, ENTER_TIMING));
    } else {
      progress.set(
        withTiming(0, EXIT_TIMING, (isFinished) => {
          if (isFinished) scheduleOnRN(onClosed);
        }),
      );
    }
  }, [isOpen, onClosed, progress]);

  return (
    <View
      aria-hidden={!isTopModal}
      collapsable={false}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[styles.scrim, scrimOpacity]} />
      <Modal
        visible
        onDismiss={() => onDismiss()}
        overlayAccessibilityLabel={t('common.dismiss')}
        style={[styles.wrapper, styles[placement]]}
        contentContainerStyle={styles.surface}
      >
        <ModalProgressContext value={progress}>{children}</ModalProgressContext>
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  closing: { pointerEvents: 'none' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  wrapper: { alignItems: 'center' },
  bottom: { justifyContent: 'flex-end', marginBottom: 0 },
  center: { justifyContent: 'center' },
  surface: { shadowColor: colors.transparent },
}));
