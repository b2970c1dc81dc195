const SCHEMA_VERSION_KEY = 'schemaVersion';

/**
 * The migration at index `n` upgrades version `n + 1` to `n + 2`. Each must be idempotent, because
 * the app can be killed before the new version is written.
 *
 * @type {((storage: import('./jsonStorage').JsonStorage) => Promise<void>)[]}
 */
const MIGRATIONS = [];

/**
 * Upgrades `storage` to the current schema version. Refuses data from a newer app.
 *
 * @param {import('./jsonStorage').JsonStorage} storage
 * @param {typeof MIGRATIONS} [migrations]
 * @returns {Promise<void>}
 */
export async function migrateStorage(storage, migrations = MIGRATIONS) {
  const currentVersion = migrations.length + 1;
  const [storedVersion] = await storage.read([SCHEMA_VERSION_KEY]);
  if (storedVersion === null) {
    await storage.write([[SCHEMA_VERSION_KEY, currentVersion]]);
    return;
  }
  if (storedVersion > currentVersion) {
    throw new Error(`Stored schemaVersion ${storedVersion} is newer than ${currentVersion}`);
  }
  for (let version = storedVersion; version < currentVersion; version++) {
    await migrations[version - 1](storage);
    await storage.write([[SCHEMA_VERSION_KEY, version + 1]]);
  }
}
