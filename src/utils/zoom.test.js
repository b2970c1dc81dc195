import { INITIAL_ZOOM, panZoom, scaleZoom } from './zoom';

const VIEWPORT = { width: 400, height: 600 };
const CENTER = { x: 200, y: 300 };

test('zooming keeps the focal point where it is', () => {
  expect(scaleZoom(INITIAL_ZOOM, 2, { x: 300, y: 100 }, VIEWPORT)).toEqual({
    scale: 2,
    x: -100,
    y: 200,
  });
});

test.each([
  [0.2, 1],
  [50, 6],
])('a factor of %d ends at scale %d', (factor, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, factor, CENTER, VIEWPORT).scale).toBe(expectedScale);
});

test('panning stops at the edges', () => {
  const zoom = { scale: 2, x: 0, y: 0 };

  expect(panZoom(zoom, { x: 900, y: -900 }, VIEWPORT)).toEqual({ scale: 2, x: 200, y: -300 });
});
