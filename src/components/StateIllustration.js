import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { IconCircle } from './IconCircle';

/**
 * A stack of list rows, of which the top one shows `icon`.
 * @param {{ icon: string, tint?: string, tone?: import('../styles/theme').Tone }} props
 */
export function StateIllustration({ icon, tint, tone }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={[styles.layer, styles.backLayer]} />
      <View style={[styles.layer, styles.middleLayer]} />
      <View style={[styles.layer, styles.frontLayer]}>
        <IconCircle icon={icon} tint={tint} tone={tone} size={56} />
        <View style={styles.lines}>
          <View style={styles.titleLine} />
          <View style={styles.subtitleLine} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  illustration: { width: 232, height: 112 },
  layer: { position: 'absolute', height: 88, borderRadius: radii.card },
  backLayer: { top: 24, left: 32, right: 32, backgroundColor: colors.fieldBorder, opacity: 0.25 },
  middleLayer: { top: 12, left: 16, right: 16, backgroundColor: colors.fieldBorder, opacity: 0.45 },
  frontLayer: {
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  lines: { gap: spacing.sm },
  titleLine: {
    width: 128,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.fieldBorder,
  },
  subtitleLine: {
    width: 76,
    height: 10,
    borderRadius: radii.full,
    backgroundColor: colors.surfaceVariant,
  },
}));
