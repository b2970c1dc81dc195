import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useStyles = createThemedStyles(({ spacing }) => ({
  // The first section header brings its own gap.
  content: { paddingTop: 0 },
  loading: { marginTop: spacing.md },
}));
