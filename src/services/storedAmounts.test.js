import { randomUUID } from 'node:crypto';

import { createRecord, createTestWorkspace, updateRecord } from '../../test/createTestWorkspace';
import { receiveRecords } from '../../test/serverResponses';
import { deleteRecord } from './deleteRecord';
import { hasStoredAmounts } from './storedAmounts';

const activity = { code: 'A1', name: 'Survey', defaultRateMinor: 4500 };
const raise = { name: 'Weekend', appliesTo: 'weekend', value: 50 };
const invoice = {
  entityType: 'relatedInvoice',
  customerId: randomUUID(),
  number: 'I-1',
  date: '2027-01-04',
  status: 'sent',
  totalMinor: 4500,
};

test.each([
  ['an activity with a rate', { entityType: 'activity', ...activity }, true],
  ['a rate of zero', { entityType: 'activity', ...activity, defaultRateMinor: 0 }, true],
  ['an empty rate', { entityType: 'activity', ...activity, defaultRateMinor: null }, false],
  ['an amount raise', { entityType: 'raise', ...raise, type: 'amount' }, true],
  ['a percent raise', { entityType: 'raise', ...raise, type: 'percent' }, false],
  ['an invoice without a currency', invoice, true],
  ['an invoice in its own currency', { ...invoice, currencyCode: 'EUR' }, false],
])('hasStoredAmounts with %s', async (_description, record, expected) => {
  const client = await createTestWorkspace();
  await receiveRecords(client, [record]);

  expect(await hasStoredAmounts(client)).toBe(expected);
});

test('a cleared amount still counts, because its audit entry holds it', async () => {
  const client = await createTestWorkspace();
  const record = await createRecord(client, 'activity', activity);

  await updateRecord(client, record, { defaultRateMinor: null });

  expect(await hasStoredAmounts(client)).toBe(true);
});

test('the amount of a deleted record still counts', async () => {
  const client = await createTestWorkspace();

  await deleteRecord(client, await createRecord(client, 'activity', activity));

  expect(await hasStoredAmounts(client)).toBe(true);
});
