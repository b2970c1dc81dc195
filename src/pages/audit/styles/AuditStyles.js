import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useAuditStyles = createThemedStyles(({ spacing }) => ({
  // The first day header has its own top padding, which the filter bar already provides.
  trailHeader: { marginTop: -spacing.md },
  stacked: { marginTop: spacing.md },
  placeholder: { flexGrow: 1, marginTop: spacing.md },
}));
