import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { getToneColors } from '../styles/theme';
import { useTheme } from '../styles/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

/**
 * A short status, such as "Inactive". In a column, set `alignItems` on the parent so that the tag
 * does not stretch.
 * @param {{ label: string, tone?: import('../styles/theme').Tone, icon?: string, style?: object }} props
 */
export function Tag({ label, tone = 'neutral', icon, style }) {
  const styles = useStyles();
  const toneColors = getToneColors(tone, useTheme());

  return (
    <View style={[styles.tag, { backgroundColor: toneColors.fill }, style]}>
      {icon && <Icon name={icon} size={13} color={toneColors.label} />}
      <AppText variant="caption" color={toneColors.label} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({ radii }) => ({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radii.tag,
  },
  label: { flexShrink: 1 },
}));
