import { useTintColors } from '../hooks/useTintColors';
import { Circle } from './Circle';

/**
 * A dot of exactly `hex`, outlined where it would blend into the surface.
 * @param {{ hex: string, size?: number }} props
 */
export function ColorDot({ hex, size = 14 }) {
  const { needsBorder } = useTintColors(hex);

  return <Circle size={size} fill={hex} borderColor={needsBorder && 'outline'} />;
}
