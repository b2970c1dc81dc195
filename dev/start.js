const { once } = require('node:events');
const path = require('node:path');
const getPort = require('get-port');

const { TEST_PASSWORD } = require('./backend/accounts');
const { stopProcess } = require('./backend/childProcess');
const { createDatabaseIfMissing, getDatabaseUrl, queryDatabase } = require('./backend/database');
const { LOOPBACK_ADDRESS } = require('./backend/listenOnLoopback');
const { startMailCatcher } = require('./backend/mailCatcher');
const { createServerEnvironment, prepareServerBinary, startServer } = require('./backend/server');
const { createDemoWorkspace } = require('./demo/createDemoWorkspace');
const { DEMO_MEMBERS } = require('./demo/logins');
const { spawnExpo } = require('./expoCli');
const { startPdfService } = require('./pdfService');
const { runCommand } = require('./runCommand');
const { createPhoneTarget, createPreviewTarget } = require('./targets');

/** Each is replaced by a free port if it is in use. */
const PREFERRED_PORTS = { server: 8080, bundler: 8081, inbox: 8025, pdfService: 8082 };
/** Constant, so that sessions survive a restart. */
const JWT_SECRET = 'registra-development-secret-not-for-production';
const FILES_DIRECTORY = path.join(__dirname, '../.dev-files');

async function hasAnyWorkspace(databaseUrl) {
  const rows = await queryDatabase(databaseUrl, 'select from workspaces limit 1');
  return rows.length > 0;
}

function printInstructions(target, { serverUrl, inboxUrl }) {
  const rows = [
    ...target.instructions,
    ['Server', serverUrl],
    ['Mail inbox', inboxUrl],
    ...Object.values(DEMO_MEMBERS).map(({ email, role }) => ['Test login', `${email} (${role})`]),
    ['Password', TEST_PASSWORD],
  ];
  const lines = rows.map(([label, text]) => `  ${label.padEnd(12)}${text}`);
  console.log(`\nRegistra is running. Ctrl-C stops everything.\n\n${lines.join('\n')}\n`);
}

/**
 * Starts the mail catcher, the server, the PDF service and the bundler.
 * @param {(() => Promise<unknown>)[]} stopFunctions receives one for each service that has started
 * @returns {Promise<import('node:child_process').ChildProcess>} the bundler
 */
async function startServices(stopFunctions) {
  const bundlerPort = await getPort({ port: PREFERRED_PORTS.bundler, host: LOOPBACK_ADDRESS });
  const createTarget = process.argv.includes('--phone') ? createPhoneTarget : createPreviewTarget;
  const target = createTarget(bundlerPort);
  const { host, previewUrl } = target;

  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  prepareServerBinary();

  const inboxPort = await getPort({ port: PREFERRED_PORTS.inbox, host: LOOPBACK_ADDRESS });
  const { smtpUrl, inboxUrl, stop } = await startMailCatcher({ inboxPort, previewUrl });
  stopFunctions.push(stop);

  const serverEnvironment = createServerEnvironment({
    bindAddress: `${host}:${await getPort({ port: PREFERRED_PORTS.server, host })}`,
    databaseUrl,
    filesDirectory: FILES_DIRECTORY,
    jwtSecret: JWT_SECRET,
    smtpUrl,
  });
  const server = await startServer({ ...serverEnvironment, CORS_ORIGINS: previewUrl }, (text) =>
    process.stderr.write(text),
  );
  stopFunctions.push(server.stop);

  const backend = { serverUrl: server.url, inboxUrl };
  if (!(await hasAnyWorkspace(databaseUrl))) await createDemoWorkspace(backend);

  const pdfPort = await getPort({ port: PREFERRED_PORTS.pdfService, host: LOOPBACK_ADDRESS });
  const pdfService = await startPdfService({ previewUrl, port: pdfPort });
  stopFunctions.push(pdfService.stop);

  const bundler = spawnExpo([...target.expoArguments, '--port', String(bundlerPort)], {
    ...target.expoEnvironment,
    EXPO_PUBLIC_API_URL: server.url,
    EXPO_PUBLIC_PDF_SERVICE_URL: pdfService.url,
  });
  stopFunctions.push(() => stopProcess(bundler, 'SIGTERM'));

  printInstructions(target, backend);
  return bundler;
}

runCommand(async () => {
  const stopFunctions = [];
  try {
    const bundler = await startServices(stopFunctions);
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM'), once(bundler, 'exit')]);
    process.exitCode = bundler.exitCode;
  } finally {
    await Promise.all(stopFunctions.map((stop) => stop()));
  }
});
