import { useRef, useState } from 'react';

/** Less hidden content than this is only padding. */
const MIN_OVERFLOW = 12;
const SCROLL_THROTTLE_MS = 32;

/**
 * Tells whether a `ScrollView` hides content past its bottom edge, or its right edge for `x`.
 * @param {'x' | 'y'} axis
 * @returns {{ hasOverflow: boolean, scrollViewProps: import('react-native').ScrollViewProps }}
 */
export function useScrollOverflow(axis) {
  const metricsRef = useRef({ viewportSize: Infinity, contentSize: 0, offset: 0 });
  const [hasOverflow, setHasOverflow] = useState(false);
  const getSize = ({ width, height }) => (axis === 'x' ? width : height);

  const updateMetrics = (changes) => {
    const { viewportSize, contentSize, offset } = Object.assign(metricsRef.current, changes);
    setHasOverflow(contentSize - viewportSize - offset > MIN_OVERFLOW);
  };

  return {
    hasOverflow,
    scrollViewProps: {
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onLayout: ({ nativeEvent }) => updateMetrics({ viewportSize: getSize(nativeEvent.layout) }),
      onContentSizeChange: (width, height) =>
        updateMetrics({ contentSize: getSize({ width, height }) }),
      onScroll: ({ nativeEvent }) => updateMetrics({ offset: nativeEvent.contentOffset[axis] }),
    },
  };
}
