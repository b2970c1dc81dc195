import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useHomeStyles = createThemedStyles(({ spacing }) => ({
  tiles: { paddingTop: spacing.lg },
  invitations: { marginBottom: spacing.lg },
  primaryTiles: { gap: spacing.sm },
  primaryRow: { flexDirection: 'row', gap: spacing.sm },
  help: { marginTop: spacing.xxl + spacing.md },
  helpRow: { gap: 10, paddingLeft: spacing.md },
}));
