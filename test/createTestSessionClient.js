import axios from 'axios';

import { restoreSession } from '../src/services/session/restoreSession';
import { closeOpenWorkspace, createSessionClient } from '../src/services/session/sessionClient';
import { signInWithPassword } from '../src/services/session/signIn';
import { selectSessionPhase } from '../src/stores/sessionStore';
import { createFakeAdapters } from './fakes/createFakeAdapters';
import { createFakeHttp } from './fakes/createFakeHttp';

export const DANA = { id: 'user-dana', email: 'dana@harborpine.example', hasPassword: true };
export const HARBOR = {
  id: 'workspace-harbor',
  name: 'Harbor & Pine',
  role: 'admin',
  displayName: 'Dana Whitfield',
};
export const ALDER = {
  id: 'workspace-alder',
  name: 'Alder Street Dental',
  role: 'user',
  displayName: 'Dana W.',
};
export const ALDER_INVITATION = {
  id: 'invitation-alder',
  workspaceName: ALDER.name,
  role: 'user',
  invitedByName: 'Priya Nair',
};

const sessions = [];

afterEach(() => Promise.all(sessions.splice(0).map(closeOpenWorkspace)));

export const getOpenClient = (session) => session.store.getState().workspaceClient;
export const getPhase = (session) => selectSessionPhase(session.store.getState());

/** Routes every API client created from now on to one fake, which is offline by default. */
export function installFakeHttp(http = createFakeHttp()) {
  axios.defaults.adapter = http.adapter;
  return http;
}

/** Returns a sign-in response for Dana, who by default administers Harbor & Pine. */
export function createSignInResponse(overrides) {
  const account = { user: DANA, workspaces: [HARBOR], invitations: [] };
  return { data: { token: 'session-token', ...account, ...overrides } };
}

/** Returns a restored session whose requests go to `session.http`. */
export async function createTestSessionClient({
  adapters = createFakeAdapters(),
  http = installFakeHttp(),
} = {}) {
  const session = { ...createSessionClient(adapters), http };
  sessions.push(session);
  await restoreSession(session);
  return session;
}

/** Returns a session in which the test workspace `client`, if any, is open. They share `client.http`. */
export function createSessionForClient(adapters, client) {
  const session = { ...createSessionClient(adapters), http: installFakeHttp(client?.http) };
  if (client) {
    const { workspace, ...credentials } = client.session;
    session.store.setState({ ...credentials, workspaces: [workspace], workspaceClient: client });
  }
  return session;
}

/** Signs in with a response of `createSignInResponse(overrides)`. */
export function signInTestUser(session, overrides) {
  session.http.handlers['POST /auth/login'] = () => createSignInResponse(overrides);
  return signInWithPassword(session, { email: DANA.email, password: 'correct horse' });
}

export async function createSignedInSession(overrides) {
  const session = await createTestSessionClient();
  await signInTestUser(session, overrides);
  return session;
}

/** Simulates an app restart: returns a new session client on the same storage. */
export async function restartSession(session) {
  await closeOpenWorkspace(session);
  return createTestSessionClient(session);
}
