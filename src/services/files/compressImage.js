import { getImageQualityLevel, hasTransparency, limitDimensions } from '../../utils/images';
import { getSettings } from '../queryRecords';
import { runFileOperation } from './FileError';
import { checkFileSize } from './fileSize';

/** @typedef {{ uri: string, mimeType: string, width: number, height: number, sizeBytes: number }} CompressedImage */

/** The still image formats that both phones decode. */
export const PHOTO_MIME_TYPES = [
  'image/heic',
  'image/heif',
  'image/jpeg',
  'image/png',
  'image/webp',
];

/**
 * Replaces a picked image with an upright temporary file at the workspace's image quality.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {string} sourceUri
 * @returns {Promise<CompressedImage>} Rejects with a `FileError`.
 */
export function compressImage(client, sourceUri) {
  const { files, imageManipulator } = client.adapters;
  const { maxSide, quality } = getImageQualityLevel(getSettings(client)?.imageQuality);

  return runFileOperation('image_unreadable', async () => {
    await checkFileSize(client.adapters, sourceUri);
    const mimeType = hasTransparency(await files.readBytes(sourceUri)) ? 'image/png' : 'image/jpeg';
    const dimensions = limitDimensions(await imageManipulator.getDimensions(sourceUri), maxSide);
    const uri = await imageManipulator.encodeImage(sourceUri, { ...dimensions, mimeType, quality });
    await files.remove(sourceUri);
    return { uri, mimeType, ...dimensions, sizeBytes: await checkFileSize(client.adapters, uri) };
  });
}
