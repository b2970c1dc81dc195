import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { createThemedStyles } from '../../../styles/createThemedStyles';

/**
 * A topic's example: a text, a table, or both.
 * @param {{ text?: string, rows: import('../topics/topics').Topic['exampleRows'] }} props
 */
export function TopicExample({ text, rows }) {
  const styles = useStyles();

  return (
    <View style={styles.box}>
      {Boolean(text) && <AppText>{text}</AppText>}
      {rows.map(({ label, value, isTotal }, index) => (
        <View key={index} accessible style={[styles.row, isTotal && styles.totalRow]}>
          <AppText
            variant={isTotal ? 'label' : 'body'}
            color={isTotal ? 'textPrimary' : 'textSecondary'}
            style={styles.label}
          >
            {label}
          </AppText>
          <AppText
            weight={isTotal ? 'semibold' : 'medium'}
            align="right"
            tabular
            style={styles.value}
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  box: {
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.background,
  },
  row: { flexDirection: 'row', gap: spacing.md },
  totalRow: {
    marginTop: 2,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.fieldBorder,
  },
  label: { flex: 1 },
  value: { maxWidth: '55%' },
}));
