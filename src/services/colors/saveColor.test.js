import { createRecord, createTestWorkspace } from '../../../test/createTestWorkspace';
import { listOutboxItems } from '../../sync/outbox';
import { getSettings, listRecords } from '../queryRecords';
import { ValidationError } from '../saveRecord';
import { AdminRequiredError, saveSettings } from '../settings';
import { saveColor } from './saveColor';

const values = { name: 'Indigo', hex: '#1A237E' };
const defaultChanges = { defaultCustomerColorId: true };

test('a pasted hex is stored as #RRGGBB', async () => {
  const client = await createTestWorkspace();

  const color = await saveColor(client, { values: { name: 'Indigo', hex: ' 1a237e ' } });

  expect(color.hex).toBe('#1A237E');
});

test('a new default color is created before the settings refer to it', async () => {
  const client = await createTestWorkspace();

  const color = await saveColor(client, { values, defaultChanges });

  expect(listOutboxItems(client).map(({ change }) => change)).toMatchObject([
    { entityType: 'color', action: 'create' },
    { entityType: 'settings', newValues: { defaultCustomerColorId: color.id } },
  ]);
});

test('a color and its default take one storage write', async () => {
  const client = await createTestWorkspace();
  const initialWriteCount = client.adapters.storage.getWriteCount();

  await saveColor(client, { values, defaultChanges });

  expect(client.adapters.storage.getWriteCount() - initialWriteCount).toBe(1);
});

test('an invalid color does not become the default', async () => {
  const client = await createTestWorkspace();

  const saving = saveColor(client, { values: { name: 'Indigo', hex: '#FFFFF' }, defaultChanges });

  await expect(saving).rejects.toThrow(ValidationError);
  expect(getSettings(client).defaultCustomerColorId).toBeNull();
});

test('turning a default off clears the setting', async () => {
  const client = await createTestWorkspace();
  const { id } = await saveColor(client, { values, defaultChanges });

  await saveColor(client, { id, values: {}, defaultChanges: { defaultCustomerColorId: false } });

  expect(getSettings(client).defaultCustomerColorId).toBeNull();
});

test('turning a default off keeps a color that has replaced it since', async () => {
  const client = await createTestWorkspace();
  const { id } = await saveColor(client, { values, defaultChanges });
  const fern = await createRecord(client, 'color', { name: 'Fern', hex: '#2E9E5B' });
  await saveSettings(client, { defaultCustomerColorId: fern.id });

  await saveColor(client, { id, values: {}, defaultChanges: { defaultCustomerColorId: false } });

  expect(getSettings(client).defaultCustomerColorId).toBe(fern.id);
});

test('an office user can save a color', async () => {
  const client = await createTestWorkspace({ role: 'user' });

  await expect(saveColor(client, { values })).resolves.toMatchObject(values);
});

test('an office user cannot save a color as a default', async () => {
  const client = await createTestWorkspace({ role: 'user' });

  await expect(saveColor(client, { values, defaultChanges })).rejects.toThrow(AdminRequiredError);
  expect(listRecords(client, 'color')).toEqual([]);
});
