import { PDF_MIME_TYPE } from '../../utils/fileNames';
import { PAPER_SIZES } from '../../utils/paperSizes';
import { createDocument } from './documents';
import { FileError, runFileOperation } from './FileError';

/** The printer has no timeout of its own. */
export const PRINT_TIMEOUT_MS = 120_000;

function printWithTimeout(printer, options) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const message = `Printing took more than ${PRINT_TIMEOUT_MS} ms`;
    timer = setTimeout(() => reject(new FileError('print_timeout', message)), PRINT_TIMEOUT_MS);
  });
  return Promise.race([printer.printToFile(options), timeout]).finally(() => clearTimeout(timer));
}

/**
 * Prints `html` and saves the PDF to Documents. Prints run one at a time, because concurrent calls
 * hang the printer.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {{ html: string, paperSize: 'A4' | 'Letter', title: string, kind: 'report' | 'dashboard' }} options The page has no margins.
 * @returns {Promise<import('../../entities/types').EntityRecord>} The document. Rejects with a `FileError` or the storage's error.
 */
export async function createPdfDocument(client, { html, paperSize, title, kind }) {
  const uri = await client.enqueuePrint(() =>
    runFileOperation('print_failed', () =>
      printWithTimeout(client.adapters.printer, { html, ...PAPER_SIZES[paperSize] }),
    ),
  );
  return createDocument(client, { uri, title, kind, mimeType: PDF_MIME_TYPE });
}
