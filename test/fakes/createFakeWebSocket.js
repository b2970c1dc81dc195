const CONNECTING = 0;
const OPEN = 1;
const CLOSED = 3;

/**
 * Creates a WebSocket that connects to nothing. A test plays the server with `emitOpen`,
 * `emitMessage` and `close`.
 * @param {string} url
 */
export function createFakeWebSocket(url) {
  const socket = {
    url,
    readyState: CONNECTING,
    sentMessages: [],
    send(message) {
      socket.sentMessages.push(message);
    },
    close() {
      if (socket.readyState === CLOSED) return;
      socket.readyState = CLOSED;
      socket.onclose?.({});
    },
    emitOpen() {
      socket.readyState = OPEN;
      socket.onopen?.({});
    },
    emitMessage(message) {
      socket.onmessage?.({ data: JSON.stringify(message) });
    },
  };
  return socket;
}
