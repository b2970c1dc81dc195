import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useImageEditorStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginBottom: spacing.md },
  firstHeader: { marginTop: -spacing.md },
}));
