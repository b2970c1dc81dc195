import { PDF_MIME_TYPE } from '../../utils/fileNames';

/** The formats that React Native's `Image` draws on both phones. */
const VIEWABLE_IMAGE_TYPES = ['image/gif', 'image/jpeg', 'image/png', 'image/webp'];

/**
 * @param {import('../../entities/types').EntityRecord} record A document or an image.
 * @returns {'photo' | 'pdf' | 'other'} How the app can show its file.
 */
export function getFileType({ entityType, mimeType }) {
  if (entityType === 'image' || VIEWABLE_IMAGE_TYPES.includes(mimeType)) return 'photo';
  return mimeType === PDF_MIME_TYPE ? 'pdf' : 'other';
}
