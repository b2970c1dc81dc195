const { execFileSync, spawn } = require('node:child_process');
const path = require('node:path');
const which = require('which');

const { PrerequisiteError } = require('../PrerequisiteError');
const { hasExited, stopProcess } = require('./childProcess');
const { waitUntil } = require('./waitUntil');

const SERVER_DIRECTORY = path.join(__dirname, '../../server');

/**
 * Runs cargo inside `server/`, where its `.cargo/config.toml` applies, and throws if it fails.
 * @param {string[]} args
 * @param {import('node:child_process').ExecFileSyncOptions} [options]
 */
function runCargo(args, options) {
  if (!which.sync('cargo', { nothrow: true })) {
    throw new PrerequisiteError('Cargo was not found: install Rust from https://rustup.rs.');
  }
  return execFileSync('cargo', args, { cwd: SERVER_DIRECTORY, stdio: 'inherit', ...options });
}

/**
 * @param {'dev' | 'release'} [profile]
 * @returns {string} the path of the binary
 */
function buildServer(profile = 'dev') {
  const output = runCargo(
    ['build', '--locked', '--profile', profile, '--message-format', 'json-render-diagnostics'],
    { stdio: ['ignore', 'pipe', 'inherit'], encoding: 'utf8', maxBuffer: Infinity },
  );
  const messages = output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return messages.findLast((message) => message.executable).executable;
}

/**
 * Builds the server unless `REGISTRA_SERVER_BINARY` names a binary, and sets that variable, so that
 * a test runner's workers inherit the result.
 * @param {'dev' | 'release'} [profile]
 * @returns {string} the path of the binary
 */
function prepareServerBinary(profile) {
  process.env.REGISTRA_SERVER_BINARY ??= buildServer(profile);
  return process.env.REGISTRA_SERVER_BINARY;
}

/**
 * @param {Record<'bindAddress' | 'databaseUrl' | 'filesDirectory' | 'jwtSecret' | 'smtpUrl', string>} options
 * @returns {Record<string, string>} the configuration of a server on which anyone may sign up
 */
function createServerEnvironment({ bindAddress, databaseUrl, filesDirectory, jwtSecret, smtpUrl }) {
  return {
    BIND_ADDRESS: bindAddress,
    PUBLIC_URL: `http://${bindAddress}`,
    DATABASE_URL: databaseUrl,
    FILES_DIRECTORY: filesDirectory,
    JWT_SECRET: jwtSecret,
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'Registra <no-reply@registra.example>',
    SIGNUP_ALLOWLIST: '*',
    RUST_LOG: process.env.RUST_LOG ?? 'warn',
    // See `createClientAddress` in api.js.
    TRUSTED_PROXY_COUNT: '1',
  };
}

async function isHealthy(serverUrl) {
  const response = await fetch(`${serverUrl}/health`).catch(() => null);
  return response?.ok === true;
}

/**
 * Starts one server process and waits until it is healthy. After `stop` or `kill`, `start` runs it
 * again with the same configuration.
 * @param {Record<string, string>} environment the server's configuration
 * @param {(text: string) => void} [onOutput] receives its log
 */
async function startServer(environment, onOutput) {
  const url = `http://${environment.BIND_ADDRESS}`;
  let child;
  let output = '';

  function appendOutput(text) {
    output += text;
    onOutput?.(text);
  }

  async function start() {
    child = spawn(prepareServerBinary(), {
      env: { ...process.env, ...environment },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    child.stdout.setEncoding('utf8').on('data', appendOutput);
    child.stderr.setEncoding('utf8').on('data', appendOutput);
    child.on('error', (error) => appendOutput(error.message));

    await waitUntil(
      () => {
        if (hasExited(child)) throw new Error(`The server exited at start:\n${output}`);
        return isHealthy(url);
      },
      { description: `${url}/health` },
    );
  }

  await start();
  return {
    url,
    environment,
    start,
    stop: () => stopProcess(child, 'SIGTERM'),
    kill: () => stopProcess(child, 'SIGKILL'),
    getOutput: () => output,
    getProcessId: () => child.pid,
  };
}

module.exports = {
  SERVER_DIRECTORY,
  createServerEnvironment,
  prepareServerBinary,
  runCargo,
  startServer,
};
