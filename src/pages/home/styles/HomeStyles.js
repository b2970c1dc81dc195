import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useHomeStyles = createThemedStyles(({ spacing }) => ({
  tiles: { paddingTop: spacing.lg },
  invitations: { marginBottom: spacing.lg },
  primaryTiles: { gap: spacing.sm },
  primaryRow: { flexDirection: 'row', gap: spacing.sm },
  help: { marginTop: spacing.sm },
  helpRow: { gap: 10, paddingLeft: spacing.md },
}));
