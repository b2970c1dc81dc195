import path from 'node:path';
import { expect } from '@playwright/test';

import { getButton } from './locators';

/** @param {string} fileName a file of the demo workspace */
export function getDemoFilePath(fileName) {
  return path.join(__dirname, '../../dev/demo/files', fileName);
}

/**
 * Taps the button that opens a picker, and picks `file`.
 * @param {import('@playwright/test').Page} page
 * @param {string | RegExp} buttonName
 * @param {string | { name: string, mimeType: string, buffer: Buffer }} file a path, or the content
 */
export async function pickFile(page, buttonName, file) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).tap();
  await (await fileChooser).setFiles(file);
}

/**
 * Waits until the topmost screen shows `count` stored pictures.
 * @param {import('@playwright/test').Page} page
 * @param {number} count
 */
export function waitForPictures(page, count) {
  return expect(page.locator('img[src^="blob:"]:visible')).toHaveCount(count);
}

/**
 * Opens a customer's page, starting on Home.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export async function openCustomer(page, name) {
  await getButton(page, /^Customers:/).tap();
  await page.getByRole('searchbox', { name: 'Search name, code or city' }).fill(name);
  await getButton(page, new RegExp(`^${name}`)).tap();
}
