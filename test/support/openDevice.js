import { createWorkspaceClient, openWorkspace } from '../../src/services/workspaceClient';
import { runSyncCycle } from '../../src/sync/syncCycle';
import { createNodeAdapters } from './createNodeAdapters';

/** Returns the real client of a new device, after its first sync with the real server. */
export async function openDevice(session, adapters = createNodeAdapters()) {
  const client = createWorkspaceClient({ adapters, session });
  await openWorkspace(client);
  await runSyncCycle(client);
  return client;
}

/** Runs one cycle on each device, in argument order. */
export async function syncDevices(...clients) {
  for (const client of clients) await runSyncCycle(client);
}
