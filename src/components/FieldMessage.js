import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * The line below a field: its error, or else its hint.
 * @param {object} props
 * @param {string} [props.error]
 * @param {{ label: string, onPress: () => void }} [props.errorAction] Offers a fix for `error`.
 * @param {string} [props.hint]
 */
export function FieldMessage({ error, errorAction, hint }) {
  const styles = useStyles();
  useAnnouncement(error);

  if (error) {
    return (
      <View style={[styles.message, styles.errorRow]}>
        <Icon name="alert-circle" size={16} color="error" style={styles.errorIcon} />
        <AppText
          role="alert"
          variant="bodySmall"
          weight="medium"
          color="error"
          style={styles.errorText}
        >
          {error}
        </AppText>
        {errorAction && (
          <Touchable hitSlop={15} onPress={errorAction.onPress} style={styles.action}>
            <AppText variant="bodySmall" weight="semibold" color="primary">
              {errorAction.label}
            </AppText>
          </Touchable>
        )}
      </View>
    );
  }

  return hint ? (
    <AppText variant="bodySmall" color="textSecondary" style={styles.message}>
      {hint}
    </AppText>
  ) : null;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  message: { paddingHorizontal: spacing.lg, paddingTop: 6, paddingBottom: 2 },
  errorRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 6,
    paddingTop: spacing.sm,
    paddingBottom: 6,
  },
  errorIcon: { marginTop: 1 },
  errorText: { flex: 1 },
  action: { maxWidth: '45%' },
}));
