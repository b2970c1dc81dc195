import { expect, getButton, pushChanges, test } from './support';
import { readViewedPdf, setPaperSize } from './support/pdfSteps';

/** Adds `categoryCount` categories with long names and a customer each, and one without. */
async function pushCategorizedCustomers(account, categoryCount) {
  const categories = await pushChanges(
    account,
    Array.from({ length: categoryCount }, (_, index) => ({
      entityType: 'customerCategory',
      newValues: { name: `Sector ${index + 1} `.padEnd(120, 'W') },
    })),
  );
  await pushChanges(
    account,
    [...categories.map(({ entityId }) => entityId), null].map((categoryId, index) => ({
      entityType: 'customer',
      newValues: { code: `C${index + 1}`, name: `Customer ${index + 1}`, categoryId },
    })),
  );
}

test("a category's bar opens its customers", async ({ openDevice, account }) => {
  await pushCategorizedCustomers(account, 2);
  const { page } = await openDevice({ account });
  await getButton(page, 'Dashboard').tap();

  await getButton(page, /^Sector 2 .*: 1 customer$/).tap();

  await expect(getButton(page, /^Customer \d/)).toHaveText([/Customer 2/]);
});

test('the fullest dashboard exports as one Letter page', async ({ openDevice, account }) => {
  await setPaperSize(account, 'Letter');
  await pushCategorizedCustomers(account, 12);
  await pushChanges(
    account,
    ['01', '05', '09'].map((month) => ({
      entityType: 'holiday',
      newValues: { name: 'Day '.padEnd(120, 'W'), date: `2020-${month}-01`, recurringYearly: true },
    })),
  );
  const { page } = await openDevice({ account });
  await getButton(page, 'Dashboard').tap();

  await getButton(page, 'Export PDF').tap();

  const { paperName, pageTexts } = await readViewedPdf(page);
  expect(paperName).toBe('letter');
  expect(pageTexts).toHaveLength(1);
  expect(pageTexts[0]).toContain('All lists 28 +28 added');
  expect(pageTexts[0]).toContain('5 others 5 No category 1');
});
