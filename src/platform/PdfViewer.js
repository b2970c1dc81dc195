import { useMemo } from 'react';
import Pdf from 'react-native-pdf';

const MAX_SCALE = 5;

/**
 * @typedef {object} PdfViewerProps
 * @property {string} uri A local file.
 * @property {string} backgroundColor Around the pages.
 * @property {(position: { pageNumber: number, pageCount: number }) => void} onPageChange Also called once the file has loaded.
 * @property {(error: Error) => void} onError
 */

/**
 * Fills its parent with the scrollable, zoomable pages of a PDF.
 *
 * @param {PdfViewerProps} props
 */
export function PdfViewer({ uri, backgroundColor, onPageChange, onError }) {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Pdf
      source={source}
      trustAllCerts={false}
      maxScale={MAX_SCALE}
      style={{ flex: 1, backgroundColor }}
      onLoadComplete={(pageCount) => onPageChange({ pageNumber: 1, pageCount })}
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
      onError={onError}
    />
  );
}
