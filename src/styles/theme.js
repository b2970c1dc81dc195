import {
  darkColors,
  durations,
  fonts,
  lightColors,
  opacity,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
} from './tokens';

export const lightTheme = {
  isDark: false,
  colors: lightColors,
  durations,
  fonts,
  opacity,
  radii,
  shadows,
  sizes,
  spacing,
  typography,
};

/** @typedef {typeof lightTheme} Theme */
/** @typedef {keyof Theme['colors']} ColorName */
/** @typedef {'neutral' | 'primary' | 'success' | 'warning' | 'error'} Tone */

/** @type {Theme} */
export const darkTheme = {
  ...lightTheme,
  isDark: true,
  colors: darkColors,
  shadows: { ...shadows, card: undefined, cardBottomEdge: undefined },
};

/**
 * Returns the foreground and background of a semantic tone.
 * @param {Tone} tone
 * @param {Theme} theme
 * @returns {{ label: string, fill: string }}
 */
export function getToneColors(tone, { colors }) {
  return tone === 'neutral'
    ? { label: colors.textSecondary, fill: colors.surfaceVariant }
    : { label: colors[tone], fill: colors[`${tone}Container`] };
}
