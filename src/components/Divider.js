import { View } from 'react-native';

import { useTheme } from '../styles/useTheme';

/**
 * A horizontal rule.
 * @param {{ inset?: number, style?: object }} props `inset` is the left margin.
 */
export function Divider({ inset = 0, style }) {
  const { colors } = useTheme();

  return (
    <View style={[{ height: 1, marginLeft: inset, backgroundColor: colors.divider }, style]} />
  );
}
