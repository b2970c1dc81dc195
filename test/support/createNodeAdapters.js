import { WebSocket } from 'ws';

import { createFakeAdapters } from '../fakes/createFakeAdapters';

/**
 * The fake adapters with a real WebSocket and the real time, for a device that talks to a server.
 * @param {object} [overrides]
 */
export function createNodeAdapters(overrides) {
  return createFakeAdapters({
    clock: { now: () => Date.now() },
    // ws throws an error event that has no listener; a phone's WebSocket ignores it.
    createWebSocket: (url) => new WebSocket(url).on('error', () => {}),
    ...overrides,
  });
}
