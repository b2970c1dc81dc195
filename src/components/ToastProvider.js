import { useEffect, useState } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { ToastContext } from '../hooks/useToast';
import { createThemedStyles } from '../styles/createThemedStyles';
import { durations, sizes, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;

/** Provides `useToast`, and shows the current toast above the `Fab` and the keyboard. */
export function ToastProvider({ children }) {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + sizes.listBottomPadding;
  const [toast, setToast] = useState(null);
  useAnnouncement(toast?.message);

  useEffect(() => {
    if (!toast) return undefined;

    const timeout = setTimeout(
      () => setToast(null),
      toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  const runAction = () => {
    setToast(null);
    toast.action.onPress();
  };

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <KeyboardStickyView
          offset={{ opened: bottom - spacing.lg }}
          style={[styles.container, { bottom }]}
        >
          <Animated.View
            role="status"
            entering={FadeIn.duration(durations.short)}
            style={styles.toast}
          >
            <AppText color="inverseOnSurface" numberOfLines={4} style={styles.message}>
              {toast.message}
            </AppText>
            {toast.action && (
              <Touchable onPress={runAction} style={styles.action}>
                <AppText variant="label" color="inversePrimary">
                  {toast.action.label}
                </AppText>
              </Touchable>
            )}
          </Animated.View>
        </KeyboardStickyView>
      )}
    </ToastContext>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.inverseSurface,
    boxShadow: shadows.fab,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, marginVertical: 14 },
  action: { minHeight: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.lg },
}));
