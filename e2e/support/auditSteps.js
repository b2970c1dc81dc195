// The steps that the audit trail and sync specs share.
import { openCustomer } from './fileSteps';
import { getButton, getField } from './locators';

/** @typedef {import('@playwright/test').Page} Page */

/** Screens below the current one stay in the page, hidden. */
export const getText = (page, text) => page.getByText(text).filter({ visible: true });

/**
 * @param {Page} page
 * @returns {Promise<string[][]>} The lines of each field row, without the icon font's glyphs.
 */
export async function readFieldRows(page) {
  const texts = await page.getByRole('listitem').allInnerTexts();
  return texts.map((text) => text.split('\n').filter((line) => !/^\p{Co}?$/u.test(line)));
}

/** Goes back until Home is shown. */
export async function returnHome(page) {
  const homeTile = getButton(page, /^Customers:/);
  const backButton = getButton(page, 'Back');
  await homeTile.or(backButton).waitFor();
  while (!(await homeTile.isVisible())) {
    await backButton.tap();
    await homeTile.or(backButton).waitFor();
  }
}

export async function openAuditTrail(page) {
  await returnHome(page);
  await getButton(page, 'Audit trail').tap();
}

export async function openSync(page) {
  await returnHome(page);
  await getButton(page, /^(Synced|Pending|Offline|\d+ failed)/)
    .first()
    .tap();
}

export async function openList(page, title) {
  await returnHome(page);
  await getButton(page, new RegExp(`^${title}:`)).tap();
}

export async function openCustomerEditor(page, name) {
  await returnHome(page);
  await openCustomer(page, name);
  await getButton(page, 'Edit').tap();
}

/** Fills the open editor's inputs, by label, and saves. */
export async function saveEditor(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await getField(page, label).fill(value);
  }
  await getButton(page, 'Save').tap();
  await getButton(page, 'Save').waitFor({ state: 'hidden' });
}

export async function addCustomerWithCode(page, code, name) {
  await openList(page, 'Customers');
  await getButton(page, 'Add customer').first().tap();
  await saveEditor(page, { 'Code (required)': code, 'Name (required)': name });
}

export async function editCustomer(page, name, valuesByLabel) {
  await openCustomerEditor(page, name);
  await saveEditor(page, valuesByLabel);
}

/** Answers the open date picker. */
export async function pickDate(page, date) {
  const input = page.locator('input[type=date]');
  await input.fill(date);
  await input.press('Enter');
}

export async function addHoliday(page, name, date) {
  await openList(page, 'Holidays');
  await getButton(page, 'Add holiday').first().tap();
  await getButton(page, /^Date/).tap();
  await pickDate(page, date);
  await saveEditor(page, { 'Name (required)': name });
}
