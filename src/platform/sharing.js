import { shareAsync } from 'expo-sharing';

export const sharing = {
  /**
   * Opens the system's share sheet.
   *
   * @param {{ uri: string, fileName: string, mimeType: string }} file Android accepts only a `file:` URI.
   * @returns {Promise<void>}
   */
  shareFile: ({ uri, fileName, mimeType }) => shareAsync(uri, { mimeType, dialogTitle: fileName }),
};
