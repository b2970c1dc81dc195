const net = require('node:net');
const { pipeline } = require('node:stream');

const { listenOnLoopback } = require('./listenOnLoopback');

/**
 * Starts a TCP proxy that is one device's connection to the server. While offline it resets every
 * connection, open WebSockets included, and no other device is affected.
 * @param {string} serverUrl
 * @returns {Promise<{ url: string, setOnline: (isOnline: boolean) => void, stop: () => Promise<void> }>}
 */
async function startNetworkProxy(serverUrl) {
  const { hostname, port } = new URL(serverUrl);
  let isOnline = true;

  function forwardConnection(deviceSocket) {
    if (!isOnline) {
      deviceSocket.destroy();
      return;
    }
    const serverSocket = net.connect({ host: hostname, port: Number(port), noDelay: true });
    // On an error, pipeline destroys both sockets, which is how the device learns of it.
    pipeline(deviceSocket, serverSocket, deviceSocket, () => serverSocket.destroy());
  }

  const listener = await listenOnLoopback(net.createServer({ noDelay: true }, forwardConnection));

  return {
    url: listener.url,
    stop: listener.stop,
    setOnline(value) {
      isOnline = value;
      if (!isOnline) listener.closeConnections();
    },
  };
}

module.exports = { startNetworkProxy };
