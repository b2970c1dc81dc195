/** @typedef {import('@playwright/test').Locator} Locator */

/**
 * @param {import('@playwright/test').Page | Locator} scope
 * @param {string | RegExp} name a string must match exactly
 * @returns {Locator}
 */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/**
 * Returns a text field of the topmost screen.
 * @param {import('@playwright/test').Page | Locator} scope
 * @param {string | RegExp} label a string must match exactly
 * @returns {Locator}
 */
export function getField(scope, label) {
  return scope.getByRole('textbox', { name: label, exact: true });
}
