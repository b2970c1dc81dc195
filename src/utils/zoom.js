// These functions are worklets, because gestures call them on the UI thread.

const MAX_SCALE = 6;

/** @typedef {{ scale: number, x: number, y: number }} Zoom `x` and `y` move the content's center. */
/** @typedef {{ width: number, height: number }} Viewport */
/** @typedef {{ x: number, y: number }} Point */

/** @type {Zoom} */
export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };

function clampOffset(offset, scale, viewportSide) {
  'worklet';
  const limit = (viewportSide * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -limit), limit);
}

/**
 * Moves the content by `distance`, as far as it still covers the viewport.
 *
 * @param {Zoom} zoom
 * @param {Point} distance
 * @param {Viewport} viewport
 * @returns {Zoom}
 */
export function panZoom({ scale, x, y }, distance, viewport) {
  'worklet';
  return {
    scale,
    x: clampOffset(x + distance.x, scale, viewport.width),
    y: clampOffset(y + distance.y, scale, viewport.height),
  };
}

/**
 * Multiplies the scale by `factor`, and keeps the content under `focalPoint` where it is.
 *
 * @param {Zoom} zoom
 * @param {number} factor
 * @param {Point} focalPoint From the viewport's top left corner.
 * @param {Viewport} viewport
 * @returns {Zoom}
 */
export function scaleZoom(zoom, factor, focalPoint, viewport) {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const growth = scale / zoom.scale - 1;
  const distance = {
    x: (zoom.x + viewport.width / 2 - focalPoint.x) * growth,
    y: (zoom.y + viewport.height / 2 - focalPoint.y) * growth,
  };
  return panZoom({ scale, x: zoom.x, y: zoom.y }, distance, viewport);
}
