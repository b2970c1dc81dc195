import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { appMarkShapes, brandColors } from '../styles/tokens';

const { azure, blue, paleBlue, white } = brandColors;

const DEFAULT_PALETTE = { background: [azure, blue], shape: white, accent: paleBlue };
const ON_BLUE_PALETTE = { background: [white, white], shape: blue, accent: azure };

/**
 * The app's logo: an R whose stem is four list rows.
 * @param {{ size?: number, onBlue?: boolean }} props
 */
export function AppMark({ size = 80, onBlue = false }) {
  const palette = onBlue ? ON_BLUE_PALETTE : DEFAULT_PALETTE;
  const scale = size / 100;

  return (
    <LinearGradient
      aria-hidden
      colors={palette.background}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={{ width: size, height: size, borderRadius: 26 * scale }}
    >
      {appMarkShapes.map(({ x, y, width, height, radii, isAccent }) => (
        <View
          key={`${x},${y}`}
          style={{
            position: 'absolute',
            left: x * scale,
            top: y * scale,
            width: width * scale,
            height: height * scale,
            borderTopLeftRadius: radii[0] * scale,
            borderTopRightRadius: radii[1] * scale,
            borderBottomRightRadius: radii[2] * scale,
            borderBottomLeftRadius: radii[3] * scale,
            backgroundColor: isAccent ? palette.accent : palette.shape,
          }}
        />
      ))}
    </LinearGradient>
  );
}
