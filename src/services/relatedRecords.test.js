import { createTestWorkspace } from '../../test/createTestWorkspace';
import { receiveRecords } from '../../test/serverResponses';
import { listRelatedRecords } from './relatedRecords';

const CUSTOMER_ID = '11111111-1111-4111-8111-111111111111';
const INVOICE = {
  entityType: 'relatedInvoice',
  customerId: CUSTOMER_ID,
  number: 'INV-1',
  date: '2027-01-05',
  totalMinor: 1000,
  status: 'sent',
};

async function listRelated(records, settings) {
  const client = await createTestWorkspace({ settings });
  await receiveRecords(
    client,
    records.map((values) => ({ ...INVOICE, ...values })),
  );
  return listRelatedRecords(client, CUSTOMER_ID, '2027-01-09');
}

const listNumbers = ({ groups }) =>
  groups.flatMap(({ records }) => records.map(({ number }) => number));

test('only approved quotes and sent invoices are listed', async () => {
  const related = await listRelated([
    { entityType: 'relatedQuote', number: 'Q-1', status: 'approved' },
    { entityType: 'relatedQuote', number: 'Q-2', status: 'sent' },
    { number: 'INV-1', status: 'sent' },
    { number: 'INV-2', status: 'draft' },
  ]);

  expect(listNumbers(related)).toEqual(['Q-1', 'INV-1']);
});

test("another customer's invoice is not listed", async () => {
  const related = await listRelated([{ customerId: '22222222-2222-4222-8222-222222222222' }]);

  expect(related.groups).toEqual([]);
});

test('the history window includes its first day and counts what is older', async () => {
  const related = await listRelated([{ date: '2026-01-09' }, { date: '2026-01-08' }]);

  expect(related).toMatchObject({ shownCount: 1, hiddenCount: 1 });
});

test('all history is listed newest first', async () => {
  const related = await listRelated(
    [
      { number: 'INV-2', date: '2019-03-01' },
      { number: 'INV-1', date: '2027-01-05' },
    ],
    { historyMonths: null },
  );

  expect(listNumbers(related)).toEqual(['INV-1', 'INV-2']);
});

test('a credit note lowers the total', async () => {
  const { groups } = await listRelated([{ totalMinor: 5000 }, { totalMinor: -1200 }]);

  expect(groups[0].totals).toEqual([{ currencyCode: 'GBP', totalMinor: 3800 }]);
});

test('each currency has its own total', async () => {
  const { groups } = await listRelated([
    { date: '2027-01-03', totalMinor: 100, currencyCode: null },
    { date: '2027-01-02', totalMinor: 200, currencyCode: 'GBP' },
    { date: '2027-01-01', totalMinor: 4500, currencyCode: 'JPY' },
  ]);

  expect(groups[0].totals).toEqual([
    { currencyCode: 'GBP', totalMinor: 300 },
    { currencyCode: 'JPY', totalMinor: 4500 },
  ]);
});
