import { LinearGradient } from 'expo-linear-gradient';

import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';

/** Fades scrolling content into the background at the bottom edge of its parent. */
export function ScrollFade() {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <LinearGradient colors={[`${colors.background}00`, colors.background]} style={styles.fade} />
  );
}

const useStyles = createThemedStyles(({ sizes }) => ({
  fade: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: sizes.scrollFadeHeight,
    pointerEvents: 'none',
  },
}));
