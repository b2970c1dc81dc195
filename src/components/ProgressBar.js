import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';

/**
 * @param {object} props
 * @param {number} props.progress From 0 to 1.
 * @param {string} props.label The accessibility label.
 */
export function ProgressBar({ progress, label, style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(Math.max(progress, 0), 1) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  track: { height: 4, borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', borderRadius: radii.full, backgroundColor: colors.primary },
}));
