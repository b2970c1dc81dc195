import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { AppTextInput } from '../../../components/AppTextInput';
import { FieldMessage } from '../../../components/FieldMessage';
import { SIGN_IN_CODE_LENGTH } from '../../../services/session/signIn';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * The `code` field: one cell per digit, under a single invisible input so that paste and autofill work.
 * @param {{ control: import('react-hook-form').Control, onComplete: () => void }} props
 */
export function CodeField({ control, onComplete }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  const validate = (code) =>
    code.length === SIGN_IN_CODE_LENGTH ||
    t('auth.checkMail.incompleteCode', { length: SIGN_IN_CODE_LENGTH });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name: 'code', rules: { validate } });
  const activeIndex = isFocused ? Math.min(value.length, SIGN_IN_CODE_LENGTH - 1) : -1;

  const handleText = (text) => {
    const digits = text.replace(/\D/g, '');
    // Digits typed or pasted after a complete code start a new one.
    const isNewCode = value.length === SIGN_IN_CODE_LENGTH && digits.length > value.length;
    const code = (isNewCode ? digits.slice(value.length) : digits).slice(0, SIGN_IN_CODE_LENGTH);
    if (code === value) return;
    onChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH) onComplete();
  };

  return (
    <View>
      <View>
        <View aria-hidden style={styles.cells}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.cell,
                index === activeIndex && styles.activeCell,
                error && styles.invalidCell,
              ]}
            >
              <AppText variant="headline" weight="semibold" tabular>
                {value[index]}
              </AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          ref={ref}
          aria-label={t('auth.checkMail.code')}
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          value={value}
          onChangeText={handleText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={styles.input}
        />
      </View>
      <FieldMessage error={error?.message} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  cells: { flexDirection: 'row', gap: spacing.sm },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.field,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.surface,
  },
  activeCell: { borderWidth: 2, borderColor: colors.primary },
  invalidCell: { borderColor: colors.error },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { ...StyleSheet.absoluteFill, opacity: 0.02, color: colors.surface },
}));
