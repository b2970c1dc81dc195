import { View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { IconCircle } from '../../../components/IconCircle';
import { createThemedStyles } from '../../../styles/createThemedStyles';

const ROW_INDEXES = [0, 1, 2, 3];
const CELL_WIDTHS = [20, 44, 28];

/**
 * A spreadsheet with an arrow to a list's icon.
 * @param {{ icon: string, tint: string }} props
 */
export function TableIllustration({ icon, tint }) {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.tile}>
        {ROW_INDEXES.map((rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {CELL_WIDTHS.map((width) => (
              <View key={width} style={[styles.cell, { width }, rowIndex === 0 && styles.header]} />
            ))}
          </View>
        ))}
      </View>
      <Icon name="arrow-right" size={24} color="outline" />
      <View style={styles.tile}>
        <IconCircle icon={icon} tint={tint} size={56} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, shadows, spacing }) => ({
  illustration: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  row: { flexDirection: 'row', gap: 6 },
  cell: { height: 8, borderRadius: radii.full, backgroundColor: colors.fieldBorder },
  header: { backgroundColor: colors.primary },
}));
