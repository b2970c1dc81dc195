import { Pressable } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';

/**
 * A `Pressable` with the button role and the theme's pressed state. Other props go to `Pressable`.
 * @param {object} props
 * @param {'fade' | 'highlight'} [props.feedback] `highlight` suits rows, `fade` suits filled shapes.
 */
export function Touchable({ feedback = 'fade', style, ...pressableProps }) {
  const styles = useStyles();

  return (
    <Pressable
      role="button"
      {...pressableProps}
      style={({ pressed }) => [style, pressed && styles[feedback]]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, opacity }) => ({
  fade: { opacity: opacity.pressed },
  highlight: { backgroundColor: colors.surfaceVariant },
}));
