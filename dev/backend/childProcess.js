const { once } = require('node:events');

/** @param {import('node:child_process').ChildProcess} child */
function hasExited(child) {
  return child.exitCode !== null || child.signalCode !== null;
}

/**
 * Sends `signal` to `child`, unless it has exited, and waits for its exit.
 * @param {import('node:child_process').ChildProcess} child
 * @param {NodeJS.Signals} signal
 */
async function stopProcess(child, signal) {
  if (hasExited(child)) return;
  child.kill(signal);
  await once(child, 'exit');
}

module.exports = { hasExited, stopProcess };
