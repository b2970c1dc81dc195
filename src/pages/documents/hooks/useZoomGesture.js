import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { INITIAL_ZOOM, panZoom, scaleZoom } from '../../../utils/zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

/**
 * Pinch, drag and double tap. Put `gesture` and `onLayout` on the viewport, and `zoomStyle` on its content.
 *
 * @returns {{ gesture: import('react-native-gesture-handler').ComposedGesture, zoomStyle: object, onLayout: Function }}
 */
export function useZoomGesture() {
  const zoom = useSharedValue({ ...INITIAL_ZOOM });
  const viewport = useSharedValue({ width: 0, height: 0 });

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    zoom.set(scaleZoom(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport.get()));
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, viewport.get()));
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const { scale } = zoom.get();
      // A factor of 0 ends at the smallest scale.
      const factor = scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      zoom.set(withTiming(scaleZoom(zoom.get(), factor, { x, y }, viewport.get())));
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    zoomStyle,
    onLayout: ({ nativeEvent: { layout } }) =>
      viewport.set({ width: layout.width, height: layout.height }),
  };
}
