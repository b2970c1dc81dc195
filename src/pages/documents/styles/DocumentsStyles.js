import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useDocumentsStyles = createThemedStyles(({ sizes, spacing }) => ({
  loading: { marginTop: spacing.lg },
  // The first section header brings its own gap.
  listBelowFilters: { marginTop: -spacing.xs },
  listContent: { paddingBottom: sizes.listBottomPadding + sizes.scrollFadeHeight },
}));
