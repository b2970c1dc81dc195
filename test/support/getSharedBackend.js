/**
 * The server that all tests of the `sync` project share; each test creates its own workspace. A test
 * that stops the server or alters its database calls `startTemporaryBackend` instead.
 * @returns {{ serverUrl: string, inboxUrl: string, databaseUrl: string }}
 */
export function getSharedBackend() {
  return JSON.parse(process.env.REGISTRA_SHARED_BACKEND);
}
