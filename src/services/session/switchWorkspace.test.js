import {
  ALDER,
  createSignedInSession,
  getOpenClient,
  getPhase,
  HARBOR,
  signInTestUser,
} from '../../../test/createTestSessionClient';
import { createCustomer } from '../../../test/createTestWorkspace';
import { signOut } from './signOut';
import { removeOpenWorkspace, removeWorkspaceIfSynced, switchWorkspace } from './switchWorkspace';

test('switching closes the previous workspace', async () => {
  const session = await createSignedInSession({ workspaces: [HARBOR, ALDER] });
  const harborClient = getOpenClient(session);

  await switchWorkspace(session, ALDER);

  expect(harborClient.abortController.signal.aborted).toBe(true);
});

test('a failed switch leaves the previous workspace open', async () => {
  const session = await createSignedInSession({ workspaces: [HARBOR, ALDER] });
  session.adapters.storage.failWrites();

  await expect(switchWorkspace(session, ALDER)).rejects.toThrow('Storage write failed');

  expect(getOpenClient(session).session.workspace).toEqual(HARBOR);
  expect(getOpenClient(session).abortController.signal.aborted).toBe(false);
});

test('a former workspace with unsynced changes still opens', async () => {
  const session = await createSignedInSession();
  await createCustomer(getOpenClient(session));
  await signOut(session);

  await signInTestUser(session, { workspaces: [] });

  expect(getOpenClient(session).session.workspace).toEqual(HARBOR);
});

test('a former workspace opens locked while offline', async () => {
  const session = await createSignedInSession();
  await createCustomer(getOpenClient(session));
  await signOut(session);

  await signInTestUser(session, { workspaces: [] });

  expect(getOpenClient(session).syncStore.getState().accessError).toBe('forbidden');
});

test('removing the open workspace clears its storage', async () => {
  const session = await createSignedInSession();
  await createCustomer(getOpenClient(session));

  await removeOpenWorkspace(session);

  expect(session.adapters.storage.getNames()).toEqual(['registra-session']);
});

test('removing the open workspace opens the next one', async () => {
  const session = await createSignedInSession({ workspaces: [HARBOR, ALDER] });

  await removeOpenWorkspace(session);

  expect(getOpenClient(session).session.workspace).toEqual(ALDER);
});

test('removing the only workspace keeps the user signed in', async () => {
  const session = await createSignedInSession();

  await removeOpenWorkspace(session);

  expect(getPhase(session)).toBe('withoutWorkspace');
});

test('a repeated removal leaves the next workspace open', async () => {
  const session = await createSignedInSession({ workspaces: [HARBOR, ALDER] });
  const harborClient = getOpenClient(session);
  await removeWorkspaceIfSynced(session, harborClient);

  await removeWorkspaceIfSynced(session, harborClient);

  expect(getOpenClient(session).session.workspace).toEqual(ALDER);
});
