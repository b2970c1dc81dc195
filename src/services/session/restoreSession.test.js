import {
  ALDER,
  createSignedInSession,
  getOpenClient,
  getPhase,
  HARBOR,
  restartSession,
} from '../../../test/createTestSessionClient';
import { createFakeStorage } from '../../../test/fakes/createFakeStorage';
import { switchWorkspace } from './switchWorkspace';

test('a session is restored without the server', async () => {
  const session = await restartSession(await createSignedInSession());

  expect(getOpenClient(session).session).toMatchObject({
    token: 'session-token',
    workspace: HARBOR,
  });
});

test('a restart opens the last-used workspace', async () => {
  const session = await createSignedInSession({ workspaces: [HARBOR, ALDER] });
  await switchWorkspace(session, ALDER);

  const restartedSession = await restartSession(session);

  expect(getOpenClient(restartedSession).session.workspace).toEqual(ALDER);
});

test('a token that outlived an uninstall is discarded', async () => {
  const session = await createSignedInSession();
  session.adapters.createStorage = createFakeStorage().createStorage;

  const reinstalledSession = await restartSession(session);

  expect(getPhase(reinstalledSession)).toBe('signedOut');
  expect(await reinstalledSession.storage.readToken()).toBeNull();
});

test('an unreadable secure store leads to sign-in', async () => {
  const session = await createSignedInSession();
  session.adapters.secureStore.getItem = () => Promise.reject(new Error('Could not decrypt'));

  expect(getPhase(await restartSession(session))).toBe('signedOut');
});
