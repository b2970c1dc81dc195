import { getRetryDelay } from './backoff';

/** Android sends no WebSocket pings of its own, so a dead connection would go unnoticed. */
const HEARTBEAT_INTERVAL_MS = 25_000;

/**
 * Keeps a WebSocket open for change notifications, and reconnects with backoff.
 *
 * @param {import('../services/workspaceClient').WorkspaceClient} client
 * @param {{ onSequence: (sequence: number) => void, onConnectionChange: () => void }} listeners
 * @returns {{ isConnected: () => boolean, reconnect: () => void, close: () => void }}
 */
export function openLiveConnection({ adapters, session }, { onSequence, onConnectionChange }) {
  let socket = null;
  let timer = null;
  let isConnected = false;
  let isAwaitingReply = false;
  let failureCount = 0;

  function close() {
    clearTimeout(timer);
    isConnected = false;
    if (!socket) return;
    socket.onopen = null;
    socket.onmessage = null;
    socket.onclose = null;
    socket.close();
    socket = null;
  }

  function handleDisconnect() {
    const wasConnected = isConnected;
    close();
    failureCount += 1;
    timer = setTimeout(reconnect, getRetryDelay(failureCount));
    if (wasConnected) onConnectionChange();
  }

  function awaitReply() {
    isAwaitingReply = true;
    timer = setTimeout(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  }

  function sendHeartbeat() {
    if (isAwaitingReply) {
      handleDisconnect();
      return;
    }
    awaitReply();
    socket.send('ping');
  }

  function handleMessage(event) {
    isAwaitingReply = false;
    failureCount = 0;
    if (isConnected) {
      onSequence(JSON.parse(event.data).sequence);
    } else {
      isConnected = true;
      onConnectionChange();
    }
  }

  function reconnect() {
    close();
    const credentials = { token: session.token, workspaceId: session.workspace.id };
    socket = adapters.createWebSocket(`${session.serverUrl.replace(/^http/, 'ws')}/sync/live`);
    socket.onopen = () => socket.send(JSON.stringify(credentials));
    socket.onmessage = handleMessage;
    socket.onclose = handleDisconnect;
    // Every error event is followed by a close event.
    socket.onerror = () => {};
    awaitReply();
  }

  reconnect();
  return { isConnected: () => isConnected, reconnect, close };
}
