import {
  ALDER,
  createSignedInSession,
  DANA,
  getOpenClient,
  getPhase,
  HARBOR,
  restartSession,
  signInTestUser,
} from '../../../test/createTestSessionClient';
import { createCustomer } from '../../../test/createTestWorkspace';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { runSyncCycle } from '../../sync/syncCycle';
import { countUnsyncedItems } from '../workspaceClient';
import { countAllUnsyncedItems, signOut } from './signOut';
import { switchWorkspace } from './switchWorkspace';

function hasStoredData(session, workspace) {
  return session.adapters.storage.getNames().some((name) => name.includes(workspace.id));
}

async function createSessionWithUnsyncedChangeInHarbor() {
  const session = await createSignedInSession({ workspaces: [HARBOR, ALDER] });
  await createCustomer(getOpenClient(session));
  return session;
}

async function expireSession(session) {
  session.http.handlers['GET /sync/pull'] = () => createErrorResponse(401, 'unauthorized');
  await expect(runSyncCycle(getOpenClient(session))).rejects.toThrow();
  delete session.http.handlers['GET /sync/pull'];
}

test('sign-out revokes the token on the server', async () => {
  const session = await createSignedInSession();

  await signOut(session);

  const request = session.http.requests.find(({ route }) => route === 'POST /auth/logout');
  expect(request.headers.Authorization).toBe('Bearer session-token');
});

test('sign-out works offline and lasts after a restart', async () => {
  const session = await createSignedInSession();

  await signOut(session);

  expect(getPhase(await restartSession(session))).toBe('signedOut');
});

test('sign-out removes only the workspaces that are fully synced', async () => {
  const session = await createSessionWithUnsyncedChangeInHarbor();
  await switchWorkspace(session, ALDER);

  await signOut(session);

  expect(hasStoredData(session, HARBOR)).toBe(true);
  expect(hasStoredData(session, ALDER)).toBe(false);
});

test('unsynced items are counted across workspaces', async () => {
  const session = await createSessionWithUnsyncedChangeInHarbor();
  await switchWorkspace(session, ALDER);
  await createCustomer(getOpenClient(session));

  expect(await countAllUnsyncedItems(session)).toBe(2);
});

test('sign-out reports how many items it kept', async () => {
  const session = await createSessionWithUnsyncedChangeInHarbor();

  await signOut(session);

  expect(session.store.getState().endedSession).toEqual({
    reason: 'signedOut',
    email: DANA.email,
    unsyncedCount: 1,
  });
});

test('another user does not get the kept changes', async () => {
  const session = await createSessionWithUnsyncedChangeInHarbor();
  await signOut(session);

  await signInTestUser(session, {
    user: { id: 'user-marcus', email: 'marcus@harborpine.example' },
  });

  expect(await countUnsyncedItems(getOpenClient(session))).toBe(0);
});

test('the next sign-in opens the last-used workspace', async () => {
  const session = await createSignedInSession({ workspaces: [HARBOR, ALDER] });
  await switchWorkspace(session, ALDER);
  await signOut(session);

  await signInTestUser(session, { workspaces: [HARBOR, ALDER] });

  expect(getOpenClient(session).session.workspace).toEqual(ALDER);
});

test('a 401 during sync ends the session as expired', async () => {
  const session = await createSessionWithUnsyncedChangeInHarbor();

  await expireSession(session);

  expect(getPhase(session)).toBe('signedOut');
  expect(session.store.getState().endedSession).toMatchObject({
    reason: 'expired',
    unsyncedCount: 1,
  });
});

test('the outbox survives an expired session', async () => {
  const session = await createSessionWithUnsyncedChangeInHarbor();
  await expireSession(session);

  await signInTestUser(session, { token: 'second-token' });

  expect(await countUnsyncedItems(getOpenClient(session))).toBe(1);
});
