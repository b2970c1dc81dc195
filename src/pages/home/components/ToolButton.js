import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/AppText';
import { Circle } from '../../../components/Circle';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useWindowLayout } from '../../../hooks/useWindowLayout';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useTheme } from '../../../styles/useTheme';

/** @param {{ routeName: string, icon: string, label: string }} props */
export function ToolButton({ routeName, icon, label }) {
  const { colors, sizes } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const { isNarrow } = useWindowLayout();

  return (
    <Touchable
      onPress={() => navigation.navigate(routeName)}
      style={[styles.button, !isNarrow && styles.evenWidth]}
    >
      <Circle size={sizes.touchTarget} fill={colors.surface} style={styles.circle}>
        <Icon name={icon} size={22} color="primary" />
      </Circle>
      <AppText variant="caption" align="center" style={isNarrow && styles.narrowLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  button: { flexGrow: 1, alignItems: 'center', gap: 6, paddingHorizontal: 1 },
  evenWidth: { minWidth: '19%' },
  narrowLabel: { fontSize: 11 },
  circle: { boxShadow: shadows.card },
}));
