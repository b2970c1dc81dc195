import { expect } from '@playwright/test';

/**
 * Signs in through the Sign-in screen, and waits for Home if the account has a workspace.
 * @param {import('@playwright/test').Page} page
 * @param {import('../../dev/backend/accounts').Account} account
 */
export async function signIn(page, { email, password, workspace }) {
  await page.getByLabel('E-mail', { exact: true }).fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).tap();
  if (workspace) {
    await expect(page.getByText('Synced', { exact: true })).toBeVisible({ timeout: 30_000 });
  }
}
