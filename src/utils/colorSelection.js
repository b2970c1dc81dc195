import { colord } from 'colord';

/** @typedef {'h' | 's' | 'l'} HslChannel */
/** @typedef {Record<HslChannel, number>} Hsl Whole degrees and percentages. */

/**
 * A color as both a hex value and slider positions. Each conversion between the two rounds, so an
 * edit converts in one direction only and never reads its own result back.
 * @typedef {object} ColorSelection
 * @property {string} hex `#RRGGBB`
 * @property {Hsl} hsl
 * @property {{ hex: string, hsl: Hsl }} origin The last color that was given as a hex value.
 */

/** @type {Hsl} */
export const HSL_MAXIMUMS = { h: 360, s: 100, l: 100 };

/** @type {HslChannel[]} */
export const HSL_CHANNELS = ['h', 's', 'l'];

/** The values between which each channel is linear in RGB. */
const GRADIENT_STOPS = { h: [0, 60, 120, 180, 240, 300, 360], s: [0, 100], l: [0, 50, 100] };
const HUE_GRADIENT_BASE = { s: 85, l: 55 };

function convertToHex(hsl) {
  return colord(hsl).toHex().toUpperCase();
}

/** A gray has no hue, and black and white have no saturation either. */
function convertToHsl(hex, previousHsl) {
  const { h, s, l } = colord(hex).toHsl();
  if (l === 0 || l === HSL_MAXIMUMS.l) return { ...previousHsl, l };
  return { h: s === 0 ? previousHsl.h : h, s, l };
}

/**
 * @param {string} hex `#RRGGBB`
 * @param {Hsl} [previousHsl] Supplies the channels that `hex` leaves undefined.
 * @returns {ColorSelection}
 */
export function createSelection(hex, previousHsl = { h: 0, s: 0, l: 0 }) {
  const origin = { hex, hsl: convertToHsl(hex, previousHsl) };
  return { ...origin, origin };
}

/**
 * Changes one channel. Returning to the origin's positions restores its exact hex value.
 * @param {ColorSelection} selection
 * @param {HslChannel} channel
 * @param {number} value
 * @returns {ColorSelection}
 */
export function setChannel({ hsl: previousHsl, origin }, channel, value) {
  const hsl = { ...previousHsl, [channel]: value };
  const isAtOrigin = HSL_CHANNELS.every((name) => hsl[name] === origin.hsl[name]);
  return { hex: isAtOrigin ? origin.hex : convertToHex(hsl), hsl, origin };
}

/**
 * @param {Hsl} hsl
 * @param {HslChannel} channel
 * @returns {string[]} Evenly spaced colors of the channel's track. Hues stay vivid for a gray.
 */
export function getChannelGradient(hsl, channel) {
  const base = channel === 'h' ? HUE_GRADIENT_BASE : hsl;
  return GRADIENT_STOPS[channel].map((value) => convertToHex({ ...base, [channel]: value }));
}
