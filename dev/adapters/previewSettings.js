/**
 * Addresses that the preview needs. `npm run dev` builds them in; a browser test overrides them in
 * localStorage, so that one static export serves any port.
 * @returns {{ serverUrl: string, pdfServiceUrl: string }}
 */
export function getPreviewSettings() {
  return {
    serverUrl: process.env.EXPO_PUBLIC_API_URL,
    pdfServiceUrl: process.env.EXPO_PUBLIC_PDF_SERVICE_URL,
    ...JSON.parse(localStorage.getItem('previewSettings')),
  };
}
