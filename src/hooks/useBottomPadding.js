import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../styles/tokens';

/**
 * Returns the padding that keeps content clear of the home indicator or navigation bar.
 * @param {number} [minimum] The padding on a device without a bottom inset.
 * @returns {number}
 */
export function useBottomPadding(minimum = spacing.lg) {
  return Math.max(useSafeAreaInsets().bottom + spacing.sm, minimum);
}
