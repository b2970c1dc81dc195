import { readBlob } from './files';

/** As on the phone, decoding applies the EXIF orientation. */
async function decodeImage(uri) {
  return createImageBitmap(await readBlob(uri));
}

/** @type {typeof import('../../src/platform/imageManipulator').imageManipulator} */
export const imageManipulator = {
  async getDimensions(uri) {
    const { width, height } = await decodeImage(uri);
    return { width, height };
  },
  async encodeImage(uri, { width, height, mimeType, quality }) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d');
    context.imageSmoothingQuality = 'high';
    context.drawImage(await decodeImage(uri), 0, 0, width, height);
    return URL.createObjectURL(await canvas.convertToBlob({ type: mimeType, quality }));
  },
};
