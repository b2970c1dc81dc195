import { StyleSheet } from 'react-native';

import { lightColors as colors, radii, shadows, spacing } from '../../../styles/tokens';

/** Inside `page`, one unit is one point on paper. */
export const invoicePageStyles = StyleSheet.create({
  paper: {
    borderRadius: 3,
    backgroundColor: colors.surface,
    boxShadow: shadows.thumb,
    overflow: 'hidden',
  },
  page: { position: 'absolute', padding: 40, transformOrigin: 'top left', pointerEvents: 'none' },
  fill: { flex: 1 },
  header: { minHeight: 80, flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xxl },
  body: { flex: 1, gap: spacing.xl, paddingTop: 32 },
  parties: { flexDirection: 'row' },
  values: { width: 330, paddingHorizontal: spacing.md },
  valueRow: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.sm },
  lineRow: {
    flexDirection: 'row',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.fieldBorder,
  },
  headerRow: {
    borderBottomWidth: 0,
    borderRadius: radii.tag,
    backgroundColor: colors.surfaceVariant,
  },
  descriptionCell: { flex: 2 },
  totals: { alignItems: 'flex-end', gap: spacing.sm },
  total: {
    paddingVertical: spacing.sm,
    borderRadius: radii.tag,
    backgroundColor: colors.primaryContainer,
  },
  footer: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.fieldBorder },
});
