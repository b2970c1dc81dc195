import { createThemedStyles } from '../../../styles/createThemedStyles';

/** The styles that the steps share. */
export const useImportStyles = createThemedStyles(({ spacing }) => ({
  stack: { gap: spacing.md },
  centered: { justifyContent: 'center' },
  followingCard: { marginTop: spacing.md },
  cardAboveList: { marginBottom: spacing.sm },
  intro: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.xs },
  footnote: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  previewContent: { paddingTop: spacing.md, paddingBottom: spacing.xxl * 2 },
}));
