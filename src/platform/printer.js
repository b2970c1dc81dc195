import { printToFileAsync } from 'expo-print';

export const printer = {
  /**
   * Prints without margins, and independently of Android's font size setting.
   *
   * @param {{ html: string, width: number, height: number }} options The page size is in points.
   * @returns {Promise<string>} The URI of a temporary PDF.
   */
  async printToFile({ html, width, height }) {
    const { uri } = await printToFileAsync({ html, width, height, textZoom: 100 });
    return uri;
  },
};
