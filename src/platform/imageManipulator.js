import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const SAVE_FORMATS = { 'image/jpeg': SaveFormat.JPEG, 'image/png': SaveFormat.PNG };

/** Releases the bitmaps at once: a photo takes tens of megabytes of native memory. */
async function withRenderedImage(context, operation) {
  let image;
  try {
    image = await context.renderAsync();
    return await operation(image);
  } finally {
    image?.release();
    context.release();
  }
}

/** The library applies the EXIF orientation when it decodes, so all sizes are of the upright image. */
export const imageManipulator = {
  /**
   * @param {string} uri
   * @returns {Promise<{ width: number, height: number }>} In pixels.
   */
  getDimensions: (uri) =>
    withRenderedImage(ImageManipulator.manipulate(uri), ({ width, height }) => ({ width, height })),

  /**
   * @param {string} uri
   * @param {{ width: number, height: number, mimeType: 'image/jpeg' | 'image/png', quality: number }} output
   * @returns {Promise<string>} The URI of a temporary file.
   */
  async encodeImage(uri, { width, height, mimeType, quality }) {
    const context = ImageManipulator.manipulate(uri).resize({ width, height });
    const result = await withRenderedImage(context, (image) =>
      image.saveAsync({ format: SAVE_FORMATS[mimeType], compress: quality }),
    );
    return result.uri;
  },
};
