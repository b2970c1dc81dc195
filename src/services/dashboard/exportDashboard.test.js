import { createFormatContext } from '../../../test/createFormatContext';
import {
  createCustomer,
  createRecord,
  createTestWorkspace,
} from '../../../test/createTestWorkspace';
import { getLastPrintJob, readFacts, readTexts } from '../../../test/printSupport';
import { exportDashboard } from './exportDashboard';

async function exportHtml(client) {
  await exportDashboard(client, createFormatContext(client));
  return getLastPrintJob(client).html;
}

test('the PDF is saved as a dashboard document', async () => {
  const client = await createTestWorkspace();

  const pdf = await exportDashboard(client, createFormatContext(client));

  expect(pdf).toMatchObject({ entityType: 'document', kind: 'dashboard', title: 'Dashboard' });
});

test('the heading has the dates of the history window', async () => {
  const client = await createTestWorkspace({ settings: { historyMonths: 3 } });

  expect(Object.values(readFacts(await exportHtml(client)))).toContain('9 Oct 2026 – 9 Jan 2027');
});

test("a category's bar has its color", async () => {
  const client = await createTestWorkspace();
  const { id: colorId } = await createRecord(client, 'color', { name: 'Fern', hex: '#2E9E5B' });
  const category = await createRecord(client, 'customerCategory', { name: 'Retail', colorId });
  await createCustomer(client, { categoryId: category.id });

  expect(await exportHtml(client)).toContain('width:100%;background:#2E9E5B');
});

test('category and holiday names are escaped', async () => {
  const client = await createTestWorkspace();
  const category = await createRecord(client, 'customerCategory', { name: '<b>Retail' });
  await createCustomer(client, { categoryId: category.id });
  await createRecord(client, 'holiday', { name: '<b>Fair', date: '2027-06-04' });

  expect(readTexts(await exportHtml(client), 'p')).toEqual(
    expect.arrayContaining(['&lt;b&gt;Retail', '&lt;b&gt;Fair']),
  );
});

test('a section without items says so', async () => {
  const client = await createTestWorkspace();

  expect(readTexts(await exportHtml(client), 'p')).toContain('No holidays coming up.');
});
