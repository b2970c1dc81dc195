import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';

import { brandColors } from '../styles/tokens';

const { azure, blue, paleBlue, white } = brandColors;

/** Geometry on a 100 × 100 square. Radii run clockwise from the top left. */
const SHAPES = [
  ...[22, 37, 52, 67].map((y) => ({ x: 26, y, width: 17, height: 11, radii: [2, 2, 2, 2] })),
  { x: 47, y: 22, width: 27, height: 26, radii: [2, 13, 13, 2] },
  { x: 47, y: 52, width: 28, height: 26, radii: [2, 24, 2, 2], isAccent: true },
];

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
      {SHAPES.map(({ x, y, width, height, radii, isAccent }) => (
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
