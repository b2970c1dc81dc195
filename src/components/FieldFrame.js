import { Pressable, StyleSheet, View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppText } from './AppText';
import { FieldMessage } from './FieldMessage';
import { HelpButton } from './HelpButton';
import { Icon } from './Icon';

/**
 * @typedef {object} FieldProps
 * @property {string} label
 * @property {string} [error] The message below the field.
 * @property {{ label: string, onPress: () => void }} [errorAction] Offers a fix for `error`.
 * @property {boolean} [invalid] Draws the error border when the message is shown elsewhere.
 * @property {string} [hint]
 * @property {string} [helpTopic]
 * @property {import('react').ReactNode} [leading] Shown before the value.
 * @property {import('react').ReactNode} [trailing] A separate target, such as an `IconButton`.
 * @property {boolean} [disabled]
 * @property {object} [style]
 */

/** The control itself carries the label for screen readers. */
const VISUAL_ONLY = { accessible: false, importantForAccessibility: 'no' };

function getLabelColor({ isInvalid, isFocused }) {
  if (isInvalid) return 'error';
  return isFocused ? 'primary' : 'textSecondary';
}

/**
 * The border, floating label, help button and message that all fields share. `children` show the
 * value, and `pressableProps` go to the area that holds the label, the value and `icon`.
 * @param {FieldProps & { hasValue: boolean, isFocused?: boolean, icon?: string, pressableProps?: object }} props
 */
export function FieldFrame({
  label,
  error,
  errorAction,
  invalid,
  hint,
  helpTopic,
  leading,
  trailing,
  disabled,
  hasValue,
  isFocused,
  icon,
  pressableProps,
  style,
  children,
}) {
  const styles = useStyles();
  const isInvalid = invalid || Boolean(error);
  const isLabelFloating = hasValue || isFocused;

  return (
    <View style={style}>
      <View style={[styles.frame, disabled && styles.disabledFrame]}>
        <Pressable
          disabled={disabled}
          {...pressableProps}
          style={({ pressed }) => [
            styles.body,
            (helpTopic || trailing) && styles.bodyBeforeControl,
            pressed && !isFocused && styles.pressed,
          ]}
        >
          <View style={styles.texts}>
            {isLabelFloating ? (
              <AppText
                {...VISUAL_ONLY}
                variant="caption"
                color={getLabelColor({ isInvalid, isFocused })}
                numberOfLines={1}
              >
                {label}
              </AppText>
            ) : (
              <View style={styles.restingLabel}>
                <AppText {...VISUAL_ONLY} variant="input" color="textSecondary" numberOfLines={1}>
                  {label}
                </AppText>
              </View>
            )}
            <View style={styles.valueRow}>
              {isLabelFloating && leading}
              {children}
            </View>
          </View>
          {icon && <Icon name={icon} size={22} />}
        </Pressable>
        {trailing}
        {helpTopic && <HelpButton topic={helpTopic} />}
        <View
          style={[
            styles.border,
            isFocused && styles.focusedBorder,
            isInvalid && styles.invalidBorder,
          ]}
        />
      </View>
      <FieldMessage error={error} errorAction={errorAction} hint={hint} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, opacity, radii, spacing, typography }) => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surface,
  },
  disabledFrame: { backgroundColor: colors.surfaceVariant },
  // An overlay, so that a wider border does not move the content.
  border: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    pointerEvents: 'none',
  },
  focusedBorder: { borderWidth: 2, borderColor: colors.primary },
  invalidBorder: { borderWidth: 2, borderColor: colors.error },
  body: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  bodyBeforeControl: { paddingRight: 0 },
  pressed: { opacity: opacity.pressed },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  restingLabel: { ...StyleSheet.absoluteFill, justifyContent: 'center', pointerEvents: 'none' },
  valueRow: {
    minHeight: typography.input.lineHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
}));
