// The steps that the import's flow and screenshot specs share.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { pickFile } from './fileSteps';
import { getButton } from './locators';

export const CUSTOMERS_CSV_PATH = path.join(__dirname, '../fixtures/customers.csv');

/** Returns a file for `pickFile`. */
export function createCsvFile(content, name = 'list.csv') {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(content) };
}

/** Opens the import from a list's menu, and chooses `file`. */
export async function startImport(page, file) {
  await getButton(page, 'More actions').tap();
  await getButton(page.getByRole('dialog'), /^Import from a CSV file/).tap();
  await pickFile(page, 'Choose a file', file);
}

/** Taps the button that opens the share sheet, and returns the shared file's text. */
export async function readSharedFile(page, buttonName) {
  const download = page.waitForEvent('download');
  await getButton(page, buttonName).tap();
  return readFile(await (await download).path(), 'utf8');
}
