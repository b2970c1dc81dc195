import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/**
 * The search pill. Other props go to `TextInput`.
 * @param {object} props
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the accessibility label.
 * @param {'header' | 'sheet'} [props.variant] The surface that the field lies on.
 */
export function SearchField({
  value,
  onChangeText,
  placeholder,
  variant = 'header',
  style,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.field, styles[variant], style]}>
      <Icon name="magnify" size={22} />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        style={styles.input}
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton
          icon="close-circle"
          size={18}
          label={t('common.clearSearch')}
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    borderRadius: radii.full,
  },
  header: { backgroundColor: colors.headerField },
  sheet: { backgroundColor: colors.background },
  input: { minHeight: sizes.touchTarget, paddingHorizontal: 10 },
}));
