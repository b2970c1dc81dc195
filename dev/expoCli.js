const { execFileSync, spawn } = require('node:child_process');
const path = require('node:path');

const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

function createProcessOptions(environment) {
  return {
    cwd: path.join(__dirname, '..'),
    // The project uses no Expo account or hosted service.
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  };
}

/**
 * Runs a non-interactive Expo command in the repository root, and throws if it fails.
 * @param {string[]} args
 */
function runExpo(args) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...createProcessOptions({ EXPO_UNSTABLE_HEADLESS: '1' }),
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/**
 * Starts an Expo command that is attached to this terminal.
 * @param {string[]} args
 * @param {Record<string, string>} environment
 * @returns {import('node:child_process').ChildProcess}
 */
function spawnExpo(args, environment) {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...createProcessOptions(environment),
    stdio: 'inherit',
  });
}

module.exports = { runExpo, spawnExpo };
