import { expect, getButton, getField, pushChanges, test } from './support';

test('search finds records of several lists, and opens one', async ({ account, openDevice }) => {
  await pushChanges(account, [
    { entityType: 'customer', newValues: { code: 'C001', name: 'Úklid Novák' } },
    { entityType: 'activity', newValues: { code: 'A01', name: 'Úklid kanceláří' } },
  ]);
  const { page } = await openDevice({ account });

  await page.getByRole('searchbox').fill('UKLID');
  await expect(getButton(page, /^Úklid Novák/)).toBeVisible();
  await getButton(page, /^Úklid kanceláří/).tap();

  await expect(getField(page, /^Code/)).toHaveValue('A01');
});
