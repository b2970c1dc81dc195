import { useTintColors } from '../hooks/useTintColors';
import { Circle } from './Circle';
import { Icon } from './Icon';

/**
 * An icon in a tinted circle.
 * @param {object} props
 * @param {string} props.icon
 * @param {string} [props.tint] A hex color. Takes precedence over `tone`.
 * @param {import('../styles/theme').Tone} [props.tone]
 * @param {number} [props.size]
 */
export function IconCircle({ icon, tint, tone = 'primary', size = 40, style }) {
  const { label, fill, needsBorder } = useTintColors(tint, tone);

  return (
    <Circle size={size} fill={fill} borderColor={needsBorder && 'fieldBorder'} style={style}>
      <Icon name={icon} size={Math.round(size * 0.53)} color={label} />
    </Circle>
  );
}
