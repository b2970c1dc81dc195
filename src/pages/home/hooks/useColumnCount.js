import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 290;

/** @returns {1 | 2} How many tiles fit side by side at the device's text size. */
export function useColumnCount() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_TWO_COLUMN_WIDTH ? 2 : 1;
}
