import { createJsonStorage } from './jsonStorage';

const STORAGE_NAME = 'registra-session';
const SESSION_KEY = 'session';
const TOKEN_KEY = 'registra.sessionToken';
const STORED_PROPERTIES = [
  'serverUrl',
  'user',
  'workspaces',
  'invitations',
  'localAccounts',
  'mailRequest',
  'clearedWorkspaceName',
];

/**
 * @typedef {Pick<
 *   import('../stores/sessionStore').SessionState,
 *   'serverUrl' | 'user' | 'workspaces' | 'invitations' | 'localAccounts' | 'mailRequest' | 'clearedWorkspaceName'
 * >} StoredSession
 */

/**
 * Creates the storage of the session. The token is the only value in the secure store.
 * @param {object} adapters
 */
export function createSessionStorage({ createStorage, secureStore }) {
  const storage = createJsonStorage(createStorage(STORAGE_NAME));

  return {
    /** @returns {Promise<StoredSession | null>} */
    async readSession() {
      const [session] = await storage.read([SESSION_KEY]);
      return session;
    },

    /** @param {StoredSession} state */
    writeSession(state) {
      const session = Object.fromEntries(STORED_PROPERTIES.map((name) => [name, state[name]]));
      return storage.write([[SESSION_KEY, session]]);
    },

    /**
     * A read fails when the system has invalidated the encryption key, which loses the token.
     * @returns {Promise<string | null>}
     */
    readToken: () => secureStore.getItem(TOKEN_KEY).catch(() => null),

    /** @param {string} token */
    writeToken: (token) => secureStore.setItem(TOKEN_KEY, token),

    removeToken: () => secureStore.removeItem(TOKEN_KEY),
  };
}
