const assert = require('node:assert/strict');
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { SERVER_DIRECTORY, runCargo } = require('../dev/backend/server');
const { startTemporaryBackend } = require('../dev/backend/startTemporaryBackend');
const { runCommand } = require('../dev/runCommand');

const COMMITTED_DIRECTORY = path.join(SERVER_DIRECTORY, '.sqlx');

function readQueryCache(directory) {
  const fileNames = fs.readdirSync(directory);
  return Object.fromEntries(
    fileNames.map((name) => [name, JSON.parse(fs.readFileSync(path.join(directory, name)))]),
  );
}

/** Compiles the server against a migrated database, where SQLx's macros describe each query. */
function writeQueryCache(databaseUrl, outputDirectory) {
  // Cargo runs the macros only when it considers the crate changed.
  runCargo(['clean', '--package', 'registra-server']);
  runCargo(['check', '--locked', '--all-targets'], {
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SQLX_OFFLINE: 'false',
      SQLX_OFFLINE_DIR: outputDirectory,
    },
  });
}

// A stale cache still compiles, so it is compared with a new one.
runCommand(async () => {
  const backend = await startTemporaryBackend();
  const outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'registra-sqlx-'));
  try {
    writeQueryCache(backend.databaseUrl, outputDirectory);
    const expectedCache = readQueryCache(outputDirectory);
    assert.deepEqual(
      readQueryCache(COMMITTED_DIRECTORY),
      expectedCache,
      'server/.sqlx is stale: run `cargo sqlx prepare -- --all-targets` in server/',
    );
    console.log(`server/.sqlx is current: ${Object.keys(expectedCache).length} queries`);
  } finally {
    fs.rmSync(outputDirectory, { recursive: true });
    await backend.stop();
  }
});
