import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createJsonStorage } from './jsonStorage';
import { migrateStorage } from './migrations';

async function createStorage(entries) {
  const storage = createJsonStorage(createFakeStorage().createStorage('test'));
  await storage.write(Object.entries(entries));
  return storage;
}

test('a new storage gets the current version without running migrations', async () => {
  const storage = await createStorage({});
  const migration = jest.fn();

  await migrateStorage(storage, [migration]);

  expect(migration).not.toHaveBeenCalled();
  expect(await storage.read(['schemaVersion'])).toEqual([2]);
});

test('only the migrations after the stored version run', async () => {
  const storage = await createStorage({ schemaVersion: 2 });
  const migrations = [jest.fn(), jest.fn()];

  await migrateStorage(storage, migrations);

  expect(migrations.map((migration) => migration.mock.calls.length)).toEqual([0, 1]);
});

test('a failed migration leaves the version at the last completed one', async () => {
  const storage = await createStorage({ schemaVersion: 1 });
  const migrations = [jest.fn(), jest.fn().mockRejectedValue(new Error('Disk full'))];

  await expect(migrateStorage(storage, migrations)).rejects.toThrow('Disk full');

  expect(await storage.read(['schemaVersion'])).toEqual([2]);
});

test('data from a newer app is refused', async () => {
  const storage = await createStorage({ schemaVersion: 7 });

  await expect(migrateStorage(storage, [])).rejects.toThrow('schemaVersion 7 is newer than 1');
});
