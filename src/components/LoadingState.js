import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles } from '../styles/createThemedStyles';
import { Card } from './Card';

const PULSE_DURATION_MS = 800;
const TITLE_WIDTHS = ['62%', '48%', '70%', '55%'];

/**
 * A card of skeleton rows, shown while a list loads. It has no margin of its own.
 * @param {{ rowCount?: number, style?: object }} props
 */
export function LoadingState({ rowCount = 6, style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Card accessible role="progressbar" aria-label={t('common.loading')} aria-busy style={style}>
      <Animated.View style={pulseStyle}>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <View style={[styles.shape, styles.avatar]} />
            <View style={styles.lines}>
              <View
                style={[
                  styles.shape,
                  styles.title,
                  { width: TITLE_WIDTHS[index % TITLE_WIDTHS.length] },
                ]}
              />
              <View style={[styles.shape, styles.subtitle]} />
            </View>
          </View>
        ))}
      </Animated.View>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  row: {
    height: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  shape: { borderRadius: radii.full, backgroundColor: colors.surfaceVariant },
  avatar: { width: 40, height: 40 },
  lines: { flex: 1, gap: spacing.sm },
  title: { height: 12 },
  subtitle: { width: '34%', height: 10 },
}));
