import { useEffect, useRef, useState } from 'react';

/** @typedef {{ isExporting: boolean, startExport: () => Promise<void>, cancelExport: () => void }} ExportTask */

/**
 * Runs one export at a time.
 * @param {(signal: AbortSignal) => Promise<void>} runExport `signal` aborts on `cancelExport`, and
 *   when the screen closes.
 * @returns {ExportTask}
 */
export function useExportTask(runExport) {
  const controllerRef = useRef(null);
  const [isExporting, setIsExporting] = useState(false);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const setController = (controller) => {
    controllerRef.current = controller;
    setIsExporting(controller !== null);
  };

  const startExport = async () => {
    if (controllerRef.current) return;
    const controller = new AbortController();
    setController(controller);
    try {
      await runExport(controller.signal);
    } finally {
      // After a cancellation, `controllerRef` may already belong to the next export.
      if (!controller.signal.aborted) setController(null);
    }
  };

  const cancelExport = () => {
    controllerRef.current?.abort();
    setController(null);
  };

  return { isExporting, startExport, cancelExport };
}
