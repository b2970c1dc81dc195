import { act, renderHook } from '@testing-library/react-native';

import { useScrollOverflow } from './useScrollOverflow';

function renderScrollView({ width, contentWidth }) {
  const { result } = renderHook(() => useScrollOverflow('x'));
  act(() => {
    result.current.scrollViewProps.onContentSizeChange(contentWidth, 48);
    result.current.scrollViewProps.onLayout({ nativeEvent: { layout: { width, height: 48 } } });
  });
  return result;
}

test('content that fits has no overflow', () => {
  expect(renderScrollView({ width: 300, contentWidth: 300 }).current.hasOverflow).toBe(false);
});

test('content wider than the view overflows', () => {
  expect(renderScrollView({ width: 300, contentWidth: 400 }).current.hasOverflow).toBe(true);
});

test('scrolling to the end clears the overflow', () => {
  const result = renderScrollView({ width: 300, contentWidth: 400 });

  act(() =>
    result.current.scrollViewProps.onScroll({ nativeEvent: { contentOffset: { x: 100 } } }),
  );

  expect(result.current.hasOverflow).toBe(false);
});
