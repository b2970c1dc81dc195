import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;
const MIN_REGULAR_WIDTH = 375;
const MIN_REGULAR_HEIGHT = 700;

/**
 * Classifies the window by the room it has at the device's text size.
 * @returns {{ isNarrow: boolean, isShort: boolean, columnCount: 1 | 2 }}
 */
export function useWindowLayout() {
  const { width, height, fontScale } = useWindowDimensions();
  return {
    isNarrow: width / fontScale < MIN_REGULAR_WIDTH,
    isShort: height / fontScale < MIN_REGULAR_HEIGHT,
    columnCount: width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2,
  };
}
