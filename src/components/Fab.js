import { useBottomPadding } from '../hooks/useBottomPadding';
import { createThemedStyles } from '../styles/createThemedStyles';
import { useTheme } from '../styles/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * The floating action button. Render it as the last child of `Screen`.
 * @param {{ label: string, onPress: () => void, icon?: string }} props
 */
export function Fab({ label, onPress, icon = 'plus' }) {
  const styles = useStyles();
  const bottom = useBottomPadding(useTheme().spacing.xxl);

  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.fab, { bottom }]}>
      <Icon name={icon} size={24} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  fab: {
    position: 'absolute',
    right: spacing.xxl,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.primary,
    boxShadow: shadows.fab,
  },
}));
