import { createColorWorkspace } from '../../../test/createColorWorkspace';
import { createCustomer, createRecord, updateRecord } from '../../../test/createTestWorkspace';
import { confirmOutbox, receiveRecords, rejectLastChange } from '../../../test/serverResponses';
import { listOutboxItems } from '../../sync/outbox';
import { splitIntoBatches } from '../../utils/batches';
import { getRecord } from '../queryRecords';
import { countReferences, findReferences } from '../references';
import { AdminRequiredError, saveSettings } from '../settings';
import { replaceColor } from './replaceColor';

const listChanges = (client) => listOutboxItems(client).map(({ change }) => change);

async function receiveCustomers(client, count, colorId) {
  const customers = Array.from({ length: count }, (_, index) => ({
    entityType: 'customer',
    code: `K${index}`,
    name: `Customer ${index}`,
    colorId,
  }));
  for (const page of splitIntoBatches(customers, 500)) await receiveRecords(client, page);
}

test('each referrer gets its own audit entry', async () => {
  const { client, teal, amber, bakery, pottery } = await createColorWorkspace();

  await replaceColor(client, { sourceId: teal.id, targetId: amber.id });

  const values = { oldValues: { colorId: teal.id }, newValues: { colorId: amber.id } };
  expect(listChanges(client)).toMatchObject([
    { entityId: bakery.id, ...values },
    { entityId: pottery.id, ...values },
  ]);
});

test('referrers of every type move, inactive ones included', async () => {
  const { client, teal, amber } = await createColorWorkspace();
  await createRecord(client, 'customerCategory', { name: 'Retail', colorId: teal.id });
  await createRecord(client, 'resource', { name: 'Van 1', colorId: teal.id, active: false });

  await replaceColor(client, { sourceId: teal.id, targetId: amber.id });

  expect(findReferences(client, teal)).toEqual([]);
});

test('both defaults move in one settings entry', async () => {
  const { client, azure, amber } = await createColorWorkspace();
  await saveSettings(client, { defaultEmployeeColorId: azure.id });
  await confirmOutbox(client);

  await replaceColor(client, { sourceId: azure.id, targetId: amber.id });

  expect(listChanges(client)).toMatchObject([
    { newValues: { defaultCustomerColorId: amber.id, defaultEmployeeColorId: amber.id } },
  ]);
});

test('an office user can replace a color that is not a default', async () => {
  const { client, teal, amber } = await createColorWorkspace({ role: 'user' });

  const result = await replaceColor(client, { sourceId: teal.id, targetId: amber.id });

  expect(result).toEqual({ movedCount: 2, skippedCount: 0 });
});

test('an office user moves no referrer of a default color', async () => {
  const { client, azure, amber } = await createColorWorkspace({ role: 'user' });
  await receiveCustomers(client, 1, azure.id);

  const replacing = replaceColor(client, { sourceId: azure.id, targetId: amber.id });

  await expect(replacing).rejects.toThrow(AdminRequiredError);
  expect(listChanges(client)).toEqual([]);
});

test('10,000 referrers move in batches that report progress', async () => {
  const { client, amber, teal } = await createColorWorkspace();
  await receiveCustomers(client, 10_000, amber.id);
  const onProgress = jest.fn();

  await replaceColor(client, { sourceId: amber.id, targetId: teal.id, onProgress });

  expect(listChanges(client)).toHaveLength(10_000);
  expect(onProgress).toHaveBeenNthCalledWith(1, { processedCount: 0, totalCount: 10_000 });
  expect(onProgress).toHaveBeenLastCalledWith({ processedCount: 9_600, totalCount: 10_000 });
}, 60_000);

test('a second call after a storage failure moves only the remaining referrers', async () => {
  const { client, amber, teal } = await createColorWorkspace();
  await receiveCustomers(client, 450, amber.id);
  const options = { sourceId: amber.id, targetId: teal.id };
  client.adapters.storage.failWrites({ after: 1, count: 1 });
  await expect(replaceColor(client, options)).rejects.toThrow();

  const { movedCount } = await replaceColor(client, options);

  expect(movedCount).toBe(50);
  expect(countReferences(client, 'color').has(amber.id)).toBe(false);
});

test('a referrer that gets another color during the replacement keeps it', async () => {
  const { client, amber, azure, teal } = await createColorWorkspace();
  await receiveCustomers(client, 400, amber.id);
  const van = await createRecord(client, 'resource', { name: 'Van 1', colorId: amber.id });

  await Promise.all([
    replaceColor(client, { sourceId: amber.id, targetId: teal.id }),
    updateRecord(client, van, { colorId: azure.id }),
  ]);

  expect(getRecord(client, 'resource', van.id).colorId).toBe(azure.id);
});

test('a referrer with a rejected code is skipped without blocking the others', async () => {
  const { client, teal, amber } = await createColorWorkspace();
  await createCustomer(client, { code: 'C003', colorId: teal.id });
  await rejectLastChange(client);
  await receiveRecords(client, [{ entityType: 'customer', code: 'C003', name: 'Tidewater Yoga' }]);

  const result = await replaceColor(client, { sourceId: teal.id, targetId: amber.id });

  expect(result).toEqual({ movedCount: 2, skippedCount: 1 });
});
