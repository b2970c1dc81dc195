import { Text } from 'react-native';

import { useTheme } from '../styles/useTheme';

/**
 * Text in one of the theme's type styles. Other props go to `Text`.
 * @param {object} props
 * @param {keyof import('../styles/theme').Theme['typography']} [props.variant]
 * @param {string} [props.color] A theme color name, or a computed color value.
 * @param {'regular' | 'medium' | 'semibold' | 'bold'} [props.weight] Overrides the variant's weight.
 * @param {'left' | 'center' | 'right'} [props.align]
 * @param {boolean} [props.tabular] Equal-width digits, for amounts and hex values.
 */
export function AppText({
  variant = 'body',
  color = 'textPrimary',
  weight,
  align,
  tabular,
  style,
  ...textProps
}) {
  const { colors, fonts, sizes, typography } = useTheme();

  return (
    <Text
      maxFontSizeMultiplier={sizes.maxFontScale}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color] ?? color },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        tabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
    />
  );
}
