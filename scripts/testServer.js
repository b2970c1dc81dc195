const {
  createDatabaseIfMissing,
  getDatabaseUrl,
  runWithCluster,
} = require('../dev/backend/database');
const { runCargo } = require('../dev/backend/server');
const { runCommand } = require('../dev/runCommand');

// #[sqlx::test] names each database after its test, so two runs on one cluster would collide.
const LOCK_STATEMENT = "select pg_advisory_lock(hashtext('registra server tests'))";

runCommand(() =>
  runWithCluster(async (client) => {
    await client.query(LOCK_STATEMENT);
    const databaseUrl = getDatabaseUrl('registra_server_test');
    await createDatabaseIfMissing(databaseUrl);
    runCargo(['test', '--locked', ...process.argv.slice(2)], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
  }),
);
