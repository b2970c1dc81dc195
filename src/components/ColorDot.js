import { useTintColors } from '../hooks/useTintColors';
import { createThemedStyles } from '../styles/createThemedStyles';
import { Circle } from './Circle';

/**
 * A dot of exactly `hex`, outlined where it would blend into the surface.
 * @param {{ hex: string, size?: number }} props
 */
export function ColorDot({ hex, size = 14 }) {
  const styles = useStyles();
  const { needsBorder } = useTintColors(hex);

  return <Circle size={size} fill={hex} style={needsBorder && styles.bordered} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  bordered: { borderWidth: 1, borderColor: colors.outline },
}));
