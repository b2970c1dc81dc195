import { expect, getButton, getField, pullWorkspace, pushChanges, swipe, test } from './support';

const NORTHWIND = { entityType: 'customer', newValues: { code: 'C001', name: 'Northwind Bakery' } };

async function pullRecords(account, entityType) {
  const { records } = await pullWorkspace(account);
  return records.filter((record) => record.entityType === entityType);
}

async function openNewCustomer(page) {
  await getButton(page, /^Customers:/).tap();
  await getButton(page, 'Add customer').tap();
}

test('acceptance 3: a duplicate code blocks the save', async ({ account, openDevice }) => {
  await pushChanges(account, [NORTHWIND]);
  const { page } = await openDevice({ account });
  await openNewCustomer(page);

  await getField(page, 'Code (required)').fill('c001');
  await getField(page, 'Name (required)').fill('Saltmarsh Pottery');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText('Code already in use');
  expect(await pullRecords(account, 'customer')).toHaveLength(1);
});

test('acceptance 4: deleting a referenced category is refused, and deactivation is offered', async ({
  account,
  openDevice,
}) => {
  const [{ entityId: categoryId }] = await pushChanges(account, [
    { entityType: 'customerCategory', newValues: { name: 'Retail' } },
  ]);
  await pushChanges(account, [{ ...NORTHWIND, newValues: { ...NORTHWIND.newValues, categoryId } }]);
  const { page } = await openDevice({ account });
  await getButton(page, /^Customer categories:/).tap();

  await swipe(getButton(page, /^Retail/), { x: -160 });
  await getButton(page, 'Delete').tap();

  const sheet = page.getByRole('dialog', { name: '“Retail” is in use' });
  await expect(sheet).toContainText('Northwind Bakery');
  await getButton(sheet, 'Deactivate').tap();
  await expect
    .poll(() => pullRecords(account, 'customerCategory'))
    .toMatchObject([{ active: false, deleted: false }]);
});

test('acceptance 10: a tax rate of 120 is out of range', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await getButton(page, /^Tax codes:/).tap();
  await getButton(page, 'Add tax code').tap();

  await getField(page, 'Code (required)').fill('HIGH');
  await getField(page, 'Rate (required)').fill('120');
  await getButton(page, 'Save').tap();

  await expect(page.getByRole('alert')).toHaveText('Must be between 0 and 100');
});

test('a swipe deletes a row, and Undo restores it', async ({ account, openDevice }) => {
  await pushChanges(account, [NORTHWIND]);
  const { page } = await openDevice({ account });
  await getButton(page, /^Customers:/).tap();

  await swipe(getButton(page, /^Northwind/), { x: -160 });
  await getButton(page, 'Delete').tap();
  await expect(page.getByText('No records yet')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await expect(getButton(page, /^Northwind/)).toBeVisible();
});

test('the next key skips the pickers and moves to the next text field', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await openNewCustomer(page);

  await getField(page, 'Name (required)').press('Enter');
  await page.keyboard.type('82 Front Street', { delay: 10 });

  await expect(getField(page, 'Street')).toHaveValue('82 Front Street');
});

test('Save scrolls to the first error', async ({ account, openDevice }) => {
  const { page } = await openDevice({ account });
  await openNewCustomer(page);
  await getField(page, 'E-mail').fill('studio@');
  await getField(page, 'Notes').tap();
  await expect(getField(page, 'Name (required)')).not.toBeInViewport();

  await getButton(page, 'Save').tap();

  await expect(page.getByText('Required', { exact: true })).toBeInViewport();
  await expect(getField(page, 'Name (required)')).toBeFocused();
});

test('a list keeps its position after an edit on its second page', async ({
  account,
  openDevice,
}) => {
  await pushChanges(
    account,
    Array.from({ length: 90 }, (_, index) => ({
      entityType: 'resource',
      newValues: { name: `Van ${index + 1}` },
    })),
  );
  const { page } = await openDevice({ account });
  await getButton(page, /^Resources:/).tap();
  for (let number = 10; number <= 70; number += 10) {
    await getButton(page, `Van ${number}`).scrollIntoViewIfNeeded();
  }
  const row = getButton(page, /^Van 70/);
  const { y: expectedTop } = await row.boundingBox();

  await row.tap();
  await getField(page, 'Capacity').fill('3');
  await getButton(page, 'Save').tap();

  await expect(row).toContainText('Capacity 3');
  await expect.poll(async () => (await row.boundingBox()).y).toBe(expectedTop);
});
