/** Jest's global teardown of the `sync` project. */
module.exports = async function stopSharedBackend() {
  process.stderr.write(globalThis.sharedBackend.server.getOutput());
  await globalThis.sharedBackend.stop();
};
