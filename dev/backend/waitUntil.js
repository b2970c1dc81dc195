const { setTimeout: sleep } = require('node:timers/promises');

const POLL_INTERVAL_MS = 25;

/**
 * Polls `getValue` until it returns a truthy value.
 * @template Value
 * @param {() => Value | Promise<Value>} getValue
 * @param {{ description: string, timeoutMs?: number }} options
 * @returns {Promise<Value>}
 */
async function waitUntil(getValue, { description, timeoutMs = 30_000 }) {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}

module.exports = { waitUntil };
