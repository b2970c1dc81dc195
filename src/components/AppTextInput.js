import { TextInput } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';

/** A borderless `TextInput` in the theme's type and colors. Its container draws the focus state. */
export function AppTextInput({ style, ...inputProps }) {
  const { colors, isDark, sizes } = useTheme();
  const styles = useStyles();

  return (
    <TextInput
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={sizes.maxFontScale}
      placeholderTextColor={colors.textSecondary}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, typography }) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off center.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: typography.input.lineHeight,
    padding: 0,
    fontFamily: typography.input.fontFamily,
    fontSize: typography.input.fontSize,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
