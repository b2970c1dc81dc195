import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useDashboardStyles = createThemedStyles(({ spacing }) => ({
  cards: { gap: spacing.sm },
  error: { marginHorizontal: spacing.lg, marginTop: spacing.md },
}));
