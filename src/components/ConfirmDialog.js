import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { spacing } from '../styles/tokens';
import { AnimatedModal, useModalProgress } from './AnimatedModal';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconCircle } from './IconCircle';
import { ModalTitle } from './ModalTitle';

const MAX_WIDTH = 400;

/**
 * Asks before an action. It has the `alertdialog` role, and the caller closes it in both callbacks.
 * @param {object} props
 * @param {boolean} props.visible
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.icon] Omitted in a short window.
 * @param {string} props.confirmLabel
 * @param {string} [props.cancelLabel]
 * @param {boolean} [props.destructive]
 * @param {boolean} [props.loading] Shows a spinner on the confirm button.
 * @param {() => void} props.onConfirm
 * @param {() => void} props.onDismiss
 * @param {import('react').ReactNode} [props.children] Shown below the message.
 */
export function ConfirmDialog({ visible, ...panelProps }) {
  return (
    <AnimatedModal visible={visible} onDismiss={panelProps.onDismiss} placement="center">
      <DialogPanel {...panelProps} />
    </AnimatedModal>
  );
}

function DialogPanel({
  title,
  message,
  icon,
  confirmLabel,
  cancelLabel,
  destructive,
  loading,
  onConfirm,
  onDismiss,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isShort } = useWindowLayout();
  const frame = useSafeAreaFrame();
  const size = {
    width: Math.min(frame.width - 2 * spacing.xxl, MAX_WIDTH),
    maxHeight: frame.height * 0.8,
  };
  const progress = useModalProgress();
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + 0.04 * progress.get() }],
  }));

  return (
    <Animated.View
      role="alertdialog"
      aria-label={title}
      style={[styles.panel, size, animatedStyle]}
    >
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        {icon && !isShort && (
          <IconCircle
            icon={icon}
            tone={destructive ? 'error' : 'primary'}
            size={48}
            style={styles.icon}
          />
        )}
        <ModalTitle title={title} />
        {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
        {children}
      </ScrollView>
      <View style={styles.buttons}>
        <Button
          variant={destructive ? 'danger' : 'filled'}
          label={confirmLabel}
          loading={loading}
          onPress={() => onConfirm()}
        />
        <Button
          variant="text"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => onDismiss()}
        />
      </View>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  panel: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.xxl, paddingBottom: spacing.md },
  icon: { marginBottom: spacing.xs },
  buttons: { gap: spacing.xs, paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
}));
