const { randomBytes } = require('node:crypto');
const fs = require('node:fs/promises');
const os = require('node:os');
const path = require('node:path');
const getPort = require('get-port');

const { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } = require('./database');
const { LOOPBACK_ADDRESS } = require('./listenOnLoopback');
const { startMailCatcher } = require('./mailCatcher');
const { createServerEnvironment, startServer } = require('./server');

/**
 * Starts the real server and a mail catcher on free loopback ports, with a new database and files
 * directory. `stop` removes all of it.
 * @param {Record<string, string>} [environment] overrides the server's configuration
 */
async function startTemporaryBackend(environment) {
  const databaseUrl = getDatabaseUrl(`registra_test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(databaseUrl);
  const filesDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'registra-files-'));
  const mailCatcher = await startMailCatcher();
  let server;

  async function stop() {
    await server?.kill();
    await mailCatcher.stop();
    await fs.rm(filesDirectory, { recursive: true });
    await dropDatabase(databaseUrl);
  }

  try {
    server = await startServer({
      ...createServerEnvironment({
        bindAddress: `${LOOPBACK_ADDRESS}:${await getPort({ host: LOOPBACK_ADDRESS })}`,
        databaseUrl,
        filesDirectory,
        jwtSecret: randomBytes(32).toString('hex'),
        smtpUrl: mailCatcher.smtpUrl,
      }),
      // Parallel tests share one cluster's connection limit.
      DATABASE_MAX_CONNECTIONS: '5',
      ...environment,
    });
  } catch (error) {
    await stop();
    throw error;
  }

  return { serverUrl: server.url, inboxUrl: mailCatcher.inboxUrl, databaseUrl, server, stop };
}

module.exports = { startTemporaryBackend };
