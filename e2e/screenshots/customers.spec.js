import { capture, getButton, openCustomer, pushChanges, test, waitForPictures } from '../support';

const selectTab = (page, name) => page.getByRole('tab', { name }).tap();

test('customer with a file', async ({ openDevice, demoAccount }) => {
  const { page } = await openDevice({ account: demoAccount });
  await openCustomer(page, 'Northwind Bakery');
  await waitForPictures(page, 1);
  await capture(page, 'customer-detail');

  await getButton(page, 'Attach').tap();
  await capture(page, 'customer-attach');

  await getButton(page, /^Site survey/).tap();
  await capture(page, 'customer-move-document');
  await getButton(page, 'Cancel').tap();

  await selectTab(page, 'Related');
  await page.getByText(/^Read-only/).scrollIntoViewIfNeeded();
  await capture(page, 'customer-related');

  await selectTab(page, 'History');
  await capture(page, 'customer-history');
});

test('new customer', async ({ openDevice, account }) => {
  const name = 'Saltmarsh Pottery and Ceramics Cooperative of Southern Maine';
  await pushChanges(account, [{ entityType: 'customer', newValues: { code: 'C001', name } }]);
  const { page } = await openDevice({ account });
  await openCustomer(page, name);
  await capture(page, 'customer-empty');

  await getButton(page, 'Attach').tap();
  await capture(page, 'customer-attach-empty');
  await getButton(page, 'Close').tap();

  await selectTab(page, 'Related');
  await capture(page, 'customer-related-empty');
});
