import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useReportsStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingTop: 0 },
  loading: { marginTop: spacing.lg },
}));
