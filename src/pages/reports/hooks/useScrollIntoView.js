import { useRef } from 'react';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useBottomPadding } from '../../../hooks/useBottomPadding';
import { sizes } from '../../../styles/tokens';

/**
 * Scrolls a scroll view that ends at the bottom of the window until a view's lower edge shows.
 * @returns {{ scrollViewProps: object, scrollIntoView: (view: import('react-native').View) => void }}
 */
export function useScrollIntoView() {
  const scrollViewRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const visibleBottom = useSafeAreaFrame().height - useBottomPadding(sizes.scrollFadeHeight);

  return {
    scrollViewProps: {
      ref(scrollView) {
        scrollViewRef.current = scrollView;
      },
      onScroll({ nativeEvent }) {
        scrollOffsetRef.current = nativeEvent.contentOffset.y;
      },
    },
    scrollIntoView(view) {
      view.measureInWindow((_x, y, _width, height) => {
        const hiddenHeight = y + height - visibleBottom;
        if (hiddenHeight > 0) {
          scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + hiddenHeight });
        }
      });
    },
  };
}
