import { getDocumentAsync } from 'expo-document-picker';

/**
 * A temporary copy of what the user chose.
 *
 * @typedef {object} PickedFile
 * @property {string} uri
 * @property {string | null} name
 * @property {string | null} mimeType
 */

export const documentPicker = {
  /**
   * @param {{ mimeTypes: string[] }} options
   * @returns {Promise<PickedFile | null>} `null` when the user cancels.
   */
  async pickFile({ mimeTypes }) {
    const { assets } = await getDocumentAsync({ type: mimeTypes, copyToCacheDirectory: true });
    if (!assets) return null;
    const [{ uri, name, mimeType }] = assets;
    return { uri, name, mimeType: mimeType ?? null };
  },
};
