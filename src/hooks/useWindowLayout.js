import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;
const MAX_SMALL_PHONE_WIDTH = 350;
const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

/**
 * Classifies the window by the room it has at the device's text size. `isSmallPhone` alone
 * ignores the text size.
 * @returns {{ isSmallPhone: boolean, isNarrow: boolean, isShort: boolean, columnCount: 1 | 2 }}
 */
export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isSmallPhone: width <= MAX_SMALL_PHONE_WIDTH,
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    columnCount: width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2,
  };
}
