import { createJsonStorage } from './jsonStorage';
import { migrateStorage } from './migrations';

const ACTIVE_SLOT_KEY = 'activeSlot';

/**
 * Returns a file-name-safe name that is unique per server, user and workspace.
 *
 * @param {{ serverUrl: string, user: { id: string }, workspace: { id: string } }} session
 * @returns {string}
 */
export function getWorkspaceStorageName({ serverUrl, user, workspace }) {
  const server = serverUrl.replace(/[^a-z0-9]/g, (character) => `_${character.charCodeAt(0)}_`);
  return `${server}-${user.id}-${workspace.id}`;
}

/**
 * A workspace has two named storages: the active one, and a spare that receives a new first sync
 * when the server's history has changed. One write switches between them.
 *
 * @param {(name: string) => any} createStorage
 * @param {Parameters<typeof getWorkspaceStorageName>[0]} session
 */
export function createStorageSlots(createStorage, session) {
  const name = getWorkspaceStorageName(session);
  const pointer = createJsonStorage(createStorage(name));
  const slots = [0, 1].map((index) => createJsonStorage(createStorage(`${name}-${index}`)));

  async function readActiveIndex() {
    const [index] = await pointer.read([ACTIVE_SLOT_KEY]);
    return index ?? 0;
  }

  return {
    async openActive() {
      const storage = slots[await readActiveIndex()];
      await migrateStorage(storage);
      return storage;
    },
    async openEmptySpare() {
      const storage = slots[1 - (await readActiveIndex())];
      await storage.clear();
      await migrateStorage(storage);
      return storage;
    },
    activate: (storage) => pointer.write([[ACTIVE_SLOT_KEY, slots.indexOf(storage)]]),
    async clearAll() {
      for (const storage of [...slots, pointer]) await storage.clear();
    },
  };
}
