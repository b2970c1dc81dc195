import { useTintColors } from '../hooks/useTintColors';
import { getInitials } from '../utils/initials';
import { AppText } from './AppText';
import { Circle } from './Circle';

/**
 * The initials of `name` in a tinted circle.
 * @param {object} props
 * @param {string} props.name
 * @param {string} [props.tint] A hex color. Takes precedence over `tone`.
 * @param {import('../styles/theme').Tone} [props.tone]
 * @param {number} [props.size]
 */
export function Avatar({ name, tint, tone = 'neutral', size = 40, style }) {
  const { label, fill, needsBorder } = useTintColors(tint, tone);

  return (
    <Circle size={size} fill={fill} borderColor={needsBorder && 'fieldBorder'} style={style}>
      <AppText
        aria-hidden
        allowFontScaling={false}
        weight="semibold"
        color={label}
        style={{ fontSize: Math.round(size * 0.35), lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}
