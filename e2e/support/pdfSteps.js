// Reads real PDFs with Poppler's `pdfinfo` and `pdftotext`.
import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';

import { pushChanges } from '../../dev/backend/changes';
import { getButton } from './locators';

const PRINT_TIMEOUT_MS = 120_000;
const MAX_OUTPUT_BYTES = 16 * 1024 * 1024;

async function readCommandOutput(command, ...commandArguments) {
  const options = { maxBuffer: MAX_OUTPUT_BYTES };
  return (await promisify(execFile)(command, commandArguments, options)).stdout;
}

/** @param {import('@playwright/test').Page} page */
export function waitForPdfViewer(page) {
  return expect(page.getByText(/^Page 1 of \d+$/)).toBeVisible({ timeout: PRINT_TIMEOUT_MS });
}

/**
 * Shares the PDF that the viewer shows into the test's output directory, and reads it.
 * @param {import('@playwright/test').Page} page
 * @returns {Promise<{ paperName: string, pageTexts: string[] }>} `paperName` is Poppler's name for
 *   the page size, such as `A4` or `letter`. Each page's text is in drawing order, on one line.
 */
export async function readViewedPdf(page) {
  await waitForPdfViewer(page);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share').tap(),
  ]);
  const filePath = test.info().outputPath(download.suggestedFilename());
  await download.saveAs(filePath);

  const info = await readCommandOutput('pdfinfo', filePath);
  const text = await readCommandOutput('pdftotext', '-raw', filePath, '-');
  return {
    paperName: info.match(/^Page size:.*\((\w+)\)$/m)?.[1],
    // Every page ends with a form feed.
    pageTexts: text
      .split('\f')
      .slice(0, -1)
      .map((pageText) => pageText.replace(/\s+/g, ' ').trim()),
  };
}

/**
 * @param {object} account an admin
 * @param {'A4' | 'Letter'} paperSize
 */
export function setPaperSize(account, paperSize) {
  return pushChanges(account, [
    {
      entityType: 'settings',
      entityId: account.workspace.id,
      action: 'update',
      oldValues: { paperSize: paperSize === 'A4' ? 'Letter' : 'A4' },
      newValues: { paperSize },
    },
  ]);
}
