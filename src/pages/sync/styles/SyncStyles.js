import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useSyncStyles = createThemedStyles(({ spacing }) => ({
  loading: { marginHorizontal: spacing.lg, marginTop: spacing.md },
  header: { gap: spacing.md, paddingTop: spacing.md },
  showMore: { alignSelf: 'center', marginTop: spacing.sm },
}));
