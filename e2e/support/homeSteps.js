import { expect } from '@playwright/test';

import { getButton, getField } from './locators';

/**
 * Adds a customer with the suggested code, starting and ending on Home.
 * @param {import('@playwright/test').Page} page
 * @param {string} name
 */
export async function addCustomer(page, name) {
  await getButton(page, /^Customers:/).tap();
  await getButton(page, 'Add customer').first().tap();
  await getField(page, /^Name/).fill(name);
  await getButton(page, 'Save').tap();
  await expect(getButton(page, 'Save')).toBeHidden();
  await getButton(page, 'Back').tap();
}

/**
 * Opens a screen that Settings links to, starting on Home.
 * @param {import('@playwright/test').Page} page
 * @param {'Team' | 'Account' | 'Connected apps'} title
 */
export async function openFromSettings(page, title) {
  await getButton(page, 'Settings').tap();
  await getButton(page, new RegExp(`^${title}`)).tap();
}
