/** By the `imageQuality` setting: the longest side in pixels, and the JPEG quality. */
export const IMAGE_QUALITY_LEVELS = {
  low: { maxSide: 1024, quality: 0.5 },
  medium: { maxSide: 2048, quality: 0.7 },
  high: { maxSide: 4096, quality: 0.9 },
};

const PNG_SIGNATURE_LENGTH = 8;
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_ALPHA_FLAG = 0x04;
/** A chunk's length, type and checksum take four bytes each. */
const PNG_CHUNK_OVERHEAD = 12;
const WEBP_FLAGS_OFFSET = 20;
const WEBP_ALPHA_FLAG = 0x10;

/** @typedef {{ width: number, height: number }} Dimensions */

/**
 * @param {string} [imageQuality] The setting. A value from a newer server reads as `medium`.
 * @returns {{ maxSide: number, quality: number }}
 */
export function getImageQualityLevel(imageQuality) {
  return IMAGE_QUALITY_LEVELS[imageQuality] ?? IMAGE_QUALITY_LEVELS.medium;
}

/**
 * Scales `dimensions` down, never up, until the longest side is at most `maxSide`.
 *
 * @param {Dimensions} dimensions
 * @param {number} maxSide
 * @returns {Dimensions}
 */
export function limitDimensions({ width, height }, maxSide) {
  const scale = Math.min(1, maxSide / Math.max(width, height));
  const scaleSide = (side) => Math.max(1, Math.round(side * scale));
  return { width: scaleSide(width), height: scaleSide(height) };
}

function hasTextAt(bytes, offset, text) {
  return String.fromCharCode(...bytes.subarray(offset, offset + text.length)) === text;
}

function hasPngChunk(bytes, chunkType) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  let offset = PNG_SIGNATURE_LENGTH;
  while (offset + PNG_CHUNK_OVERHEAD <= bytes.length) {
    if (hasTextAt(bytes, offset + 4, chunkType)) return true;
    offset += view.getUint32(offset) + PNG_CHUNK_OVERHEAD;
  }
  return false;
}

/**
 * Reads from an image file's header whether it can hold transparent pixels, which JPEG would turn black.
 *
 * @param {Uint8Array} bytes
 * @returns {boolean}
 */
export function hasTransparency(bytes) {
  if (hasTextAt(bytes, 1, 'PNG')) {
    return (bytes[PNG_COLOR_TYPE_OFFSET] & PNG_ALPHA_FLAG) !== 0 || hasPngChunk(bytes, 'tRNS');
  }
  if (hasTextAt(bytes, 8, 'WEBPVP8X')) return (bytes[WEBP_FLAGS_OFFSET] & WEBP_ALPHA_FLAG) !== 0;
  return hasTextAt(bytes, 8, 'WEBPVP8L') || hasTextAt(bytes, 0, 'GIF8');
}
