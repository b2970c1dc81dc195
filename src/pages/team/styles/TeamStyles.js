import { createThemedStyles } from '../../../styles/createThemedStyles';

/** Shared by Team, Account and Connected apps. */
export const useTeamStyles = createThemedStyles(({ spacing }) => ({
  content: { paddingTop: 0 },
  block: { marginTop: spacing.md },
  footnote: { marginTop: spacing.sm, paddingHorizontal: spacing.xs },
  signOut: { marginTop: spacing.xxl },
}));
