import { createStore } from 'zustand/vanilla';

/**
 * @typedef {import('../api/generated/types').components['schemas']} Schemas
 * @typedef {Schemas['User']} User
 * @typedef {Schemas['WorkspaceSummary']} WorkspaceSummary
 * @typedef {Schemas['ReceivedInvitation']} ReceivedInvitation
 * @typedef {'signIn' | 'createAccount' | 'resetPassword'} MailPurpose
 */

/**
 * What the device remembers of one user on one server, also after sign-out.
 * @typedef {object} LocalAccount
 * @property {string | null} lastWorkspaceId
 * @property {WorkspaceSummary[]} storedWorkspaces the workspaces that have data in device storage
 */

/**
 * @typedef {object} SessionState
 * @property {boolean} isRestored whether the stored session has been read
 * @property {string} serverUrl
 * @property {string | null} token
 * @property {User | null} user
 * @property {WorkspaceSummary[]} workspaces
 * @property {ReceivedInvitation[]} invitations
 * @property {Record<string, LocalAccount>} localAccounts by server URL and user id
 * @property {{ email: string, purpose: MailPurpose } | null} mailRequest the newest sign-in mail
 * @property {{ error: Error | null } | null} linkAttempt set while a link is verified, and after it failed
 * @property {boolean} isPasswordRequested whether to ask for a new password before anything else
 * @property {string | null} clearedWorkspaceName of a workspace that was cleared after `member_removed`, until the user has read so
 * @property {object | null} workspaceClient the client of the open workspace
 * @property {{ reason: 'expired' | 'signedOut', email: string, unsyncedCount: number } | null} endedSession
 */

const EMPTY_LOCAL_ACCOUNT = { lastWorkspaceId: null, storedWorkspaces: [] };

/** The part of the state that every end of a session resets. */
export const SIGNED_OUT_STATE = {
  token: null,
  user: null,
  workspaces: [],
  invitations: [],
  isPasswordRequested: false,
  clearedWorkspaceName: null,
  workspaceClient: null,
};

/**
 * @param {string} serverUrl
 * @returns {import('zustand/vanilla').StoreApi<SessionState>}
 */
export function createSessionStore(serverUrl) {
  return createStore(() => ({
    ...SIGNED_OUT_STATE,
    isRestored: false,
    serverUrl,
    localAccounts: {},
    mailRequest: null,
    linkAttempt: null,
    endedSession: null,
  }));
}

/**
 * @param {SessionState} state
 * @returns {'restoring' | 'signedOut' | 'settingPassword' | 'workspaceCleared' | 'invited' | 'withoutWorkspace' | 'inWorkspace'}
 */
export function selectSessionPhase(state) {
  if (!state.isRestored) return 'restoring';
  if (!state.token) return 'signedOut';
  if (state.isPasswordRequested) return 'settingPassword';
  if (state.clearedWorkspaceName) return 'workspaceCleared';
  if (state.workspaceClient) return 'inWorkspace';
  return state.invitations.length > 0 ? 'invited' : 'withoutWorkspace';
}

function getLocalAccountKey({ serverUrl, user }) {
  return `${serverUrl} ${user?.id}`;
}

/**
 * @param {SessionState} state
 * @returns {LocalAccount} what the device remembers of `state.user`
 */
export function selectLocalAccount(state) {
  return state.localAccounts[getLocalAccountKey(state)] ?? EMPTY_LOCAL_ACCOUNT;
}

/**
 * @param {SessionState} state
 * @param {Partial<LocalAccount>} values
 * @returns {SessionState['localAccounts']} `state.localAccounts` with `values` set for `state.user`
 */
export function mergeLocalAccount(state, values) {
  const localAccount = { ...selectLocalAccount(state), ...values };
  return { ...state.localAccounts, [getLocalAccountKey(state)]: localAccount };
}

/**
 * Lists the user's workspaces, followed by those that the user no longer belongs to but that still
 * have data on this device.
 * @param {SessionState} state
 * @returns {WorkspaceSummary[]}
 */
export function selectAvailableWorkspaces(state) {
  const memberIds = new Set(state.workspaces.map(({ id }) => id));
  const { storedWorkspaces } = selectLocalAccount(state);
  return [...state.workspaces, ...storedWorkspaces.filter(({ id }) => !memberIds.has(id))];
}

/**
 * @param {SessionState} state
 * @returns {WorkspaceSummary | undefined} the last-used workspace, or else the first available one
 */
export function selectInitialWorkspace(state) {
  const { lastWorkspaceId } = selectLocalAccount(state);
  const workspaces = selectAvailableWorkspaces(state);
  return workspaces.find(({ id }) => id === lastWorkspaceId) ?? workspaces[0];
}

/**
 * @param {SessionState} state
 * @returns {string} the user's name in the last-used workspace, to prefill it for another one
 */
export function selectSuggestedDisplayName(state) {
  return selectInitialWorkspace(state)?.displayName ?? '';
}
