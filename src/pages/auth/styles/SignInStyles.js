import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useSignInStyles = createThemedStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // The header scrolls away, so the status bar needs a background of its own.
  statusBar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.headerStart,
  },
  scrollContent: { paddingHorizontal: 0, paddingTop: 0 },
  form: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.xxl,
  },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  forgotPassword: { paddingHorizontal: 0 },
  submit: { marginTop: spacing.sm },
}));
