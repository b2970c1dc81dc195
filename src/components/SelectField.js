import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { FieldFrame } from './FieldFrame';

/**
 * A field that opens a picker. Its accessibility label is "label: value".
 * @param {import('./FieldFrame').FieldProps & { value?: string, note?: string, icon?: string, onPress: () => void }} props
 *   `value` is the display text, and `note` follows it, such as "(default)".
 */
export function SelectField({ value, note, icon = 'menu-down', onPress, ...fieldProps }) {
  const { t } = useTranslation();
  const accessibilityLabel = t('common.labelWithValue', {
    label: fieldProps.label,
    value: value || t('common.notSet'),
  });

  return (
    <FieldFrame
      {...fieldProps}
      icon={icon}
      hasValue={Boolean(value)}
      pressableProps={{
        role: 'button',
        'aria-label': accessibilityLabel,
        accessibilityHint: fieldProps.error ?? note,
        onPress,
      }}
    >
      <AppText variant="input" numberOfLines={1} style={styles.value}>
        {value}
      </AppText>
      {Boolean(value && note) && (
        <AppText variant="bodySmall" color="textSecondary" style={styles.note}>
          {note}
        </AppText>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flexShrink: 1 },
  note: { marginTop: 2 },
});
