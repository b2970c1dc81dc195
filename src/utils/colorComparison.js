import { colord, extend } from 'colord';
import labPlugin from 'colord/plugins/lab';

extend([labPlugin]);

/** A CIEDE2000 difference of 3, on colord's scale of 0 to 1. Closer chips look the same. */
const MAX_SIMILAR_DELTA = 0.03;

/** Below this HSL saturation a color reads as gray, whatever its hue. */
const MIN_CHROMATIC_SATURATION = 20;
const MAX_HUE = 360;
/** Reds lie on both sides of 0°. This rotation keeps them together. */
const HUE_OFFSET = 20;

/**
 * @template {{ hex: string }} Color
 * @param {string} hex
 * @param {Color[]} colors
 * @returns {Color | undefined} The closest of `colors`, if it looks the same as `hex`.
 */
export function findSimilarColor(hex, colors) {
  const target = colord(hex);
  const [closest] = colors
    .map((color) => ({ color, delta: target.delta(color.hex) }))
    .filter(({ delta }) => delta <= MAX_SIMILAR_DELTA)
    .sort((first, second) => first.delta - second.delta);
  return closest?.color;
}

/**
 * Returns a key that orders colors around the color wheel from red, then grays. Colors of one hue,
 * and grays, run from light to dark.
 * @param {string} hex
 * @returns {number}
 */
export function getHueSortKey(hex) {
  const { h, s, l } = colord(hex).toHsl();
  const hueRank = s < MIN_CHROMATIC_SATURATION ? MAX_HUE : (h + HUE_OFFSET) % MAX_HUE;
  return hueRank * 1000 - l;
}
