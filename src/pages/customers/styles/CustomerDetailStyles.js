import { createThemedStyles } from '../../../styles/createThemedStyles';

export const useCustomerDetailStyles = createThemedStyles(({ spacing }) => ({
  stacked: { marginBottom: spacing.md },
}));
