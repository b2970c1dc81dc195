import { addMember, expect, getButton, pullWorkspace, pushChanges, test } from './support';

async function chooseSetting(page, rowName, optionName) {
  await getButton(page, rowName).tap();
  await page.getByRole('radio', { name: optionName }).tap();
}

test('acceptance 5: a new employee starts with the default category and color', async ({
  account,
  openDevice,
}) => {
  await pushChanges(account, [
    { entityType: 'employeeCategory', newValues: { name: 'Field crew' } },
    { entityType: 'color', newValues: { name: 'Fern', hex: '#2E9E5B' } },
  ]);
  const { page } = await openDevice({ account });
  await getButton(page, 'Settings').tap();
  await chooseSetting(page, /^Employee category/, 'Field crew');
  await chooseSetting(page, /^Employee color/, 'Fern');
  await getButton(page, 'Use Fern').tap();
  await getButton(page, 'Back').tap();

  await getButton(page, /^Employees:/).tap();
  await getButton(page, 'Add employee').tap();

  await expect(getButton(page, 'Category: Field crew')).toContainText('(default)');
  await expect(getButton(page, 'Color: Fern')).toContainText('(default)');
});

test('acceptance 11: Settings shows USD and miles on an en-US device', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account, locale: 'en-US' });

  await getButton(page, 'Settings').tap();

  await expect(page.getByText('USD ($)')).toBeVisible();
  await expect(page.getByText('Miles', { exact: true })).toBeVisible();
});

test('a changed setting is audited and reaches an office user', async ({
  backend,
  account,
  openDevice,
}) => {
  const officeAccount = await addMember(backend, account, { role: 'user' });
  const { page: adminPage } = await openDevice({ account });
  const { page: officePage } = await openDevice({ account: officeAccount });
  await getButton(officePage, 'Settings').tap();
  await getButton(adminPage, 'Settings').tap();

  await chooseSetting(adminPage, /^Image quality/, 'High');

  await expect(officePage.getByText('High', { exact: true })).toBeVisible();
  const { auditEntries } = await pullWorkspace(account);
  expect(auditEntries.at(-1)).toMatchObject({
    userName: 'Dana Whitfield',
    oldValues: { imageQuality: 'medium' },
    newValues: { imageQuality: 'high' },
  });
});

test('the history window is the default date filter of the audit trail', async ({
  account,
  openDevice,
}) => {
  const { page } = await openDevice({ account });
  await getButton(page, 'Settings').tap();
  await chooseSetting(page, /^History window/, '3 months');
  await getButton(page, 'Back').tap();

  await getButton(page, 'Audit trail').tap();

  await expect(page.getByRole('button', { name: 'Last 3 months' })).toBeVisible();
});
