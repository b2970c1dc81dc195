const { startTemporaryBackend } = require('../../dev/backend/startTemporaryBackend');

/** Jest's global set-up of the `sync` project. Workers inherit the addresses as a variable. */
module.exports = async function startSharedBackend() {
  globalThis.sharedBackend = await startTemporaryBackend();
  const { serverUrl, inboxUrl, databaseUrl } = globalThis.sharedBackend;
  process.env.REGISTRA_SHARED_BACKEND = JSON.stringify({ serverUrl, inboxUrl, databaseUrl });
};
