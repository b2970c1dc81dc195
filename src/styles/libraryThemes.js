import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';

/**
 * @param {import('./theme').Theme} theme
 * @returns {import('react-native-paper').MD3Theme}
 */
export function createPaperTheme({ isDark, colors, fonts }) {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fonts.regular } }),
    // AnimatedModal draws the scrim, so Paper's backdrop only receives the press.
    colors: {
      ...baseTheme.colors,
      ...colors,
      onSurface: colors.textPrimary,
      backdrop: colors.transparent,
    },
  };
}

/**
 * @param {import('./theme').Theme} theme
 * @returns {import('@react-navigation/native').Theme}
 */
export function createNavigationTheme({ isDark, colors, fonts }) {
  return {
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: fonts.regular, fontWeight: 'normal' },
      medium: { fontFamily: fonts.medium, fontWeight: 'normal' },
      bold: { fontFamily: fonts.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fonts.bold, fontWeight: 'normal' },
    },
  };
}
