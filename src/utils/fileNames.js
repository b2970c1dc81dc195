import mime from 'mime';

export const PDF_MIME_TYPE = 'application/pdf';
const BINARY_MIME_TYPE = 'application/octet-stream';

const EXTENSION_PATTERN = /(.)\.([a-z0-9]+)$/i;
/** Refused by a common file system, or by Android's URI parser. */
const UNSAFE_CHARACTER_PATTERN = /[\s\p{Cc}/\\:*?"<>|[\]{}^`%#]+/gu;
/** A file name holds 255 bytes, and a character takes up to four. */
const MAX_BASE_NAME_LENGTH = 60;

/**
 * @param {string} fileName
 * @returns {string | undefined} In lower case, without the dot.
 */
export function getExtension(fileName) {
  return fileName.match(EXTENSION_PATTERN)?.[2].toLowerCase();
}

/**
 * @param {string} fileName
 * @returns {string}
 */
export function removeExtension(fileName) {
  return fileName.replace(EXTENSION_PATTERN, '$1');
}

/**
 * Prefers the extension, because storage providers often report no type or a generic one.
 *
 * @param {{ name: string | null, mimeType: string | null }} file
 * @returns {string}
 */
export function getMimeType({ name, mimeType }) {
  return mime.getType(getExtension(name ?? '')) ?? mimeType ?? BINARY_MIME_TYPE;
}

/**
 * Drops the extension only when `createFileName` can restore it from `mimeType`.
 *
 * @param {string} fileName
 * @param {string} mimeType
 * @returns {string}
 */
export function convertFileNameToTitle(fileName, mimeType) {
  const isRestorable = getExtension(fileName) === mime.getExtension(mimeType);
  return isRestorable ? removeExtension(fileName) : fileName;
}

/**
 * @param {{ title: string, mimeType: string }} document
 * @returns {string | undefined} The extension that another app needs to recognize the file.
 */
export function getDocumentExtension({ title, mimeType }) {
  const titleExtension = getExtension(title);
  if (mimeType === BINARY_MIME_TYPE || mime.getType(titleExtension) === mimeType) {
    return titleExtension ?? mime.getExtension(mimeType);
  }
  return mime.getExtension(mimeType) ?? titleExtension;
}

/**
 * @param {{ title: string, mimeType: string }} document
 * @returns {string} A name that every file system accepts, with the type's extension.
 */
export function createFileName({ title, mimeType }) {
  const extension = getDocumentExtension({ title, mimeType });
  const baseName = getExtension(title) === extension ? removeExtension(title) : title;
  const safeName = baseName.replace(UNSAFE_CHARACTER_PATTERN, ' ').replace(/^[. ]+/, '');
  const shortName = [...safeName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || '_';
  return extension ? `${shortName}.${extension}` : shortName;
}
