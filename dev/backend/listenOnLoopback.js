const { once } = require('node:events');

const LOOPBACK_ADDRESS = '127.0.0.1';

/**
 * Makes `server` listen on loopback.
 * @param {import('node:net').Server} server a TCP or HTTP server
 * @param {number} [port] any free port by default
 * @returns {Promise<{ port: number, url: string, closeConnections: () => void, stop: () => Promise<void> }>}
 */
async function listenOnLoopback(server, port = 0) {
  const sockets = new Set();
  server.on('connection', (socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  function closeConnections() {
    sockets.forEach((socket) => socket.destroy());
  }

  async function stop() {
    server.close();
    closeConnections();
    await once(server, 'close');
  }

  const address = server.address();
  return {
    port: address.port,
    url: `http://${LOOPBACK_ADDRESS}:${address.port}`,
    closeConnections,
    stop,
  };
}

module.exports = { LOOPBACK_ADDRESS, listenOnLoopback };
