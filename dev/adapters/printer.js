import { getPreviewSettings } from './previewSettings';

/**
 * Has the PDF service print the HTML with Chromium.
 * @type {typeof import('../../src/platform/printer').printer}
 */
export const printer = {
  async printToFile(options) {
    const response = await fetch(`${getPreviewSettings().pdfServiceUrl}/print`, {
      method: 'POST',
      body: JSON.stringify(options),
    });
    if (!response.ok) throw new Error(`POST /print failed: ${await response.text()}`);
    return URL.createObjectURL(await response.blob());
  },
};
