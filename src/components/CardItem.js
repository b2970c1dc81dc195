import { View } from 'react-native';

import { createThemedStyles } from '../styles/createThemedStyles';
import { sizes } from '../styles/tokens';
import { Divider } from './Divider';

/**
 * Wraps one item of a virtualized list, so that consecutive items look like a single `Card`.
 * @param {{ isFirst: boolean, isLast: boolean, dividerInset?: number, children: import('react').ReactNode }} props
 */
export function CardItem({ isFirst, isLast, dividerInset = sizes.rowDividerInset, children }) {
  const styles = useStyles();

  return (
    <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
      {children}
      {!isLast && <Divider inset={dividerInset} style={styles.divider} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows }) => ({
  item: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: shadows.cardBottomEdge,
  },
  divider: { marginTop: -1 },
}));
