import { View } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useWindowLayout } from '../hooks/useWindowLayout';
import { createThemedStyles } from '../styles/createThemedStyles';
import { getToneColors } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONE_ICONS = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle',
  warning: 'alert',
  error: 'alert-circle',
};

/**
 * An inline message. Screen readers announce a warning or an error when it appears.
 * @param {object} props
 * @param {import('../styles/theme').Tone} [props.tone]
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {string} [props.icon] Replaces the icon of `tone`.
 * @param {import('react').ReactNode} [props.leading] Replaces the icon altogether.
 * @param {{ label: string, onPress: () => void }} [props.action]
 * @param {number} [props.numberOfLines] The line limit of the title and of the message. Without
 *   one, a narrow window shows `action` below the message.
 */
export function Notice({
  tone = 'primary',
  title,
  message,
  icon = TONE_ICONS[tone],
  leading,
  action,
  numberOfLines,
  style,
}) {
  const styles = useStyles();
  const { label: accentColor, fill } = getToneColors(tone, useTheme());
  const isUrgent = tone === 'error' || tone === 'warning';
  const { isNarrow } = useWindowLayout();
  const isStacked = Boolean(action) && isNarrow && !numberOfLines;
  useAnnouncement(isUrgent && [title, message].filter(Boolean).join('\n'));

  return (
    <View style={[styles.notice, { backgroundColor: fill }, style]}>
      {leading ?? <Icon name={icon} color={accentColor} />}
      <View style={isStacked ? styles.stackedContent : styles.content}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : undefined}
          style={isStacked ? styles.stackedTexts : styles.texts}
        >
          {Boolean(title) && (
            <AppText
              variant="bodySmall"
              weight="semibold"
              color={accentColor}
              numberOfLines={numberOfLines}
            >
              {title}
            </AppText>
          )}
          {Boolean(message) && (
            <AppText variant="bodySmall" numberOfLines={numberOfLines}>
              {message}
            </AppText>
          )}
        </View>
        {action && (
          <Touchable
            onPress={action.onPress}
            style={[styles.action, !isStacked && styles.inlineAction]}
          >
            <AppText
              variant="label"
              color={accentColor}
              align={isStacked ? 'left' : 'right'}
              numberOfLines={2}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, sizes, spacing }) => ({
  notice: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.field,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stackedContent: { flex: 1 },
  texts: { flex: 1, paddingVertical: 10 },
  stackedTexts: { paddingTop: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  inlineAction: { maxWidth: '45%' },
}));
