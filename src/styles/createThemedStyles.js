import { StyleSheet } from 'react-native';

import { darkTheme, lightTheme } from './theme';
import { useTheme } from './useTheme';

/**
 * Builds one style sheet per theme and returns a hook that selects the current one.
 * @template Styles
 * @param {(theme: import('./theme').Theme) => Styles} defineStyles
 * @returns {() => Styles}
 */
export function createThemedStyles(defineStyles) {
  const lightStyles = StyleSheet.create(defineStyles(lightTheme));
  const darkStyles = StyleSheet.create(defineStyles(darkTheme));

  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
