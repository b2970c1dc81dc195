import { createRecord, createTestWorkspace } from '../../test/createTestWorkspace';
import { listOutboxItems } from '../sync/outbox';
import { getSettings } from './queryRecords';
import { AdminRequiredError, CurrencyInUseError, saveSettings } from './settings';

test('a changed setting is queued as one audit entry', async () => {
  const client = await createTestWorkspace({ settings: { paperSize: 'A4' } });

  await saveSettings(client, { paperSize: 'Letter' });

  expect(listOutboxItems(client).map(({ change }) => change)).toMatchObject([
    { entityType: 'settings', oldValues: { paperSize: 'A4' }, newValues: { paperSize: 'Letter' } },
  ]);
});

test('choosing the current value writes no audit entry', async () => {
  const client = await createTestWorkspace({ settings: { paperSize: 'A4' } });

  await saveSettings(client, { paperSize: 'A4' });

  expect(listOutboxItems(client)).toEqual([]);
});

test('an office user cannot change a setting', async () => {
  const client = await createTestWorkspace({ role: 'user' });

  await expect(saveSettings(client, { paperSize: 'Letter' })).rejects.toThrow(AdminRequiredError);
});

test('a currency can be adopted before the first amount', async () => {
  const client = await createTestWorkspace({ settings: { currencyCode: 'GBP' } });

  await saveSettings(client, { currencyCode: 'USD' });

  expect(getSettings(client).currencyCode).toBe('USD');
});

test('a currency cannot be adopted after the first amount', async () => {
  const client = await createTestWorkspace({ settings: { currencyCode: 'GBP' } });
  await createRecord(client, 'activity', { code: 'A1', name: 'Survey', defaultRateMinor: 4500 });

  await expect(saveSettings(client, { currencyCode: 'USD' })).rejects.toThrow(CurrencyInUseError);
});
