import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { readBlob } from './files';
import { getPreviewSettings } from './previewSettings';

const PAGE_GAP = 12;
const ZOOMED_WIDTH = '220%';
/** Canvas pixels per point: sharp when zoomed. */
const RENDER_SCALE = 2.5;

/** pdf.js is a native ES module with a worker, which Metro cannot bundle. */
async function loadPdfJs() {
  const { pdfServiceUrl } = getPreviewSettings();
  await new Promise((onload, onerror) => {
    const attributes = { type: 'module', src: `${pdfServiceUrl}/pdf.min.mjs`, onload, onerror };
    document.head.append(Object.assign(document.createElement('script'), attributes));
  });
  window.pdfjsLib.GlobalWorkerOptions.workerSrc = `${pdfServiceUrl}/pdf.worker.min.mjs`;
  return window.pdfjsLib;
}

async function loadPages(uri, signal) {
  const { getDocument } = await loadPdfJs();
  const data = await (await readBlob(uri)).arrayBuffer();
  signal.throwIfAborted();
  const loadingTask = getDocument({ data });
  signal.addEventListener('abort', () => loadingTask.destroy());
  const pdf = await loadingTask.promise;
  return Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)));
}

/** Draws its page when it first scrolls into view. */
function PageCanvas({ page }) {
  const canvasRef = useRef(null);
  const { width, height } = page.getViewport({ scale: 1 });

  useEffect(() => {
    const canvas = canvasRef.current;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      Object.assign(canvas, { width: viewport.width, height: viewport.height });
      // Closing the viewer cancels a running render.
      page.render({ canvasContext: canvas.getContext('2d'), viewport }).promise.catch(() => {});
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page]);

  return <canvas ref={canvasRef} style={{ ...styles.page, aspectRatio: width / height }} />;
}

/**
 * A double click zooms.
 * @param {import('../../src/platform/PdfViewer').PdfViewerProps} props
 */
export function BrowserPdfViewer({ uri, backgroundColor, onPageChange, onError }) {
  const [pages, setPages] = useState([]);
  const [isZoomed, setIsZoomed] = useState(false);
  const handleError = useEffectEvent(onError);
  const handleLoad = useEffectEvent((loadedPages) => {
    setPages(loadedPages);
    onPageChange({ pageNumber: 1, pageCount: loadedPages.length });
  });

  useEffect(() => {
    const controller = new AbortController();
    loadPages(uri, controller.signal).then(
      (loadedPages) => handleLoad(loadedPages),
      (error) => controller.signal.aborted || handleError(error),
    );
    return () => controller.abort();
  }, [uri]);

  function handleScroll({ currentTarget: { scrollTop, clientHeight, scrollHeight } }) {
    const pageNumber = Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * pages.length);
    onPageChange({ pageNumber, pageCount: pages.length });
  }

  return (
    <div
      style={{ ...styles.viewport, backgroundColor }}
      onScroll={handleScroll}
      onDoubleClick={() => setIsZoomed(!isZoomed)}
    >
      <div style={{ ...styles.pages, width: isZoomed ? ZOOMED_WIDTH : '100%' }}>
        {pages.map((page) => (
          <PageCanvas key={page.pageNumber} page={page} />
        ))}
      </div>
    </div>
  );
}

const styles = {
  viewport: { flex: 1, minHeight: 0, overflow: 'auto' },
  pages: { display: 'grid', gap: PAGE_GAP, padding: PAGE_GAP, boxSizing: 'border-box' },
  page: { width: '100%', background: 'white', boxShadow: '0 1px 4px #0003' },
};
