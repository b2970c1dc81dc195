import {
  createSignedInSession,
  createSignInResponse,
  createTestSessionClient,
  DANA,
  getOpenClient,
  getPhase,
  HARBOR,
  restartSession,
  signInTestUser,
} from '../../../test/createTestSessionClient';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import {
  parseSignInLink,
  requestSignInMail,
  signInWithCode,
  signInWithLinkToken,
  signInWithPassword,
} from './signIn';

async function createSessionWithMail({ purpose, hasPassword }) {
  const session = await createTestSessionClient();
  session.http.handlers['POST /auth/magic'] = () => ({ status: 202 });
  session.http.handlers['POST /auth/magic/verify'] = () =>
    createSignInResponse({ user: { ...DANA, hasPassword } });
  await requestSignInMail(session, { email: ` ${DANA.email} `, purpose, language: 'nl' });
  return session;
}

test('sign-in opens the workspace of the user', async () => {
  const session = await createSignedInSession();

  expect(getOpenClient(session).session.workspace).toEqual(HARBOR);
});

test('sign-in goes from signed out to the workspace without a phase between', async () => {
  const session = await createTestSessionClient();
  const phases = new Set();
  session.store.subscribe(() => phases.add(getPhase(session)));

  await signInTestUser(session);

  expect([...phases]).toEqual(['inWorkspace']);
});

test('a user without a workspace is signed in with none open', async () => {
  const session = await createSignedInSession({ workspaces: [] });

  expect(getPhase(session)).toBe('withoutWorkspace');
});

test('the token is never written to ordinary storage', async () => {
  const { storage } = (await createSignedInSession()).adapters;

  const contents = JSON.stringify(storage.getNames().map(storage.getContents));

  expect(contents).toContain(DANA.email);
  expect(contents).not.toContain('session-token');
});

test('a wrong password rejects with invalid_credentials', async () => {
  const session = await createTestSessionClient();
  session.http.handlers['POST /auth/login'] = () => createErrorResponse(401, 'invalid_credentials');

  const result = signInWithPassword(session, { email: DANA.email, password: 'wrong' });

  await expect(result).rejects.toMatchObject({ code: 'invalid_credentials' });
});

test('a failed storage write leaves the user signed out', async () => {
  const session = await createTestSessionClient();
  session.adapters.storage.failWrites();

  await expect(signInTestUser(session)).rejects.toThrow('Storage write failed');

  expect(getPhase(session)).toBe('signedOut');
});

test('a mail request sends the trimmed address and the language', async () => {
  const session = await createSessionWithMail({ purpose: 'signIn' });

  expect(session.http.requests[0].body).toEqual({ email: DANA.email, language: 'nl' });
});

test('a code is verified with the address that the mail went to', async () => {
  const session = await createSessionWithMail({ purpose: 'signIn' });

  await signInWithCode(session, '042917');

  expect(session.http.requests[1].body).toEqual({
    email: DANA.email,
    code: '042917',
    deviceName: 'Test phone',
  });
});

test.each([
  ['createAccount', false, 'settingPassword'],
  ['createAccount', true, 'inWorkspace'],
  ['resetPassword', true, 'settingPassword'],
  ['signIn', false, 'inWorkspace'],
])('a %s mail with hasPassword %s leads to %s', async (purpose, hasPassword, expectedPhase) => {
  const session = await createSessionWithMail({ purpose, hasPassword });

  await signInWithCode(session, '042917');

  expect(getPhase(session)).toBe(expectedPhase);
});

test('a reset link asks for a password after a restart', async () => {
  const session = await createSessionWithMail({ purpose: 'resetPassword', hasPassword: true });
  const restartedSession = await restartSession(session);

  await signInWithLinkToken(restartedSession, 'link-token');

  expect(getPhase(restartedSession)).toBe('settingPassword');
});

test.each([
  ['registra://sign-in?token=a-b_C', 'a-b_C'],
  ['registra://sign-in', null],
  ['not a URL', null],
  [null, null],
])('the token of link %s is %s', (url, expected) => {
  expect(parseSignInLink(url)).toBe(expected);
});
