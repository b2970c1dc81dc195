import { createThemedStyles } from '../../../styles/createThemedStyles';

/** Shared by the steps between Sign-in and Home. */
export const useStepStyles = createThemedStyles(({ spacing }) => ({
  content: { gap: spacing.md, paddingTop: spacing.xl },
  fields: { gap: spacing.sm, paddingTop: spacing.sm },
  submit: { marginTop: spacing.sm },
}));
