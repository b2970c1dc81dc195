import { createSessionApi, saveSession } from './sessionClient';
import { openInitialWorkspace } from './switchWorkspace';

/** @typedef {import('./sessionClient').SessionClient} SessionClient */

export const SIGN_IN_CODE_LENGTH = 6;

async function startSession(
  session,
  { token, user, workspaces, invitations },
  isPasswordRequested,
) {
  await openInitialWorkspace(session, {
    token,
    user,
    workspaces,
    invitations,
    isPasswordRequested,
    mailRequest: null,
    linkAttempt: null,
    endedSession: null,
  });
  // Written last, so that a stored token never pairs with a previous user's stored session.
  await session.storage.writeToken(token);
}

/**
 * @param {SessionClient} session
 * @param {{ email: string, password: string }} credentials
 * @returns {Promise<void>}
 */
export async function signInWithPassword(session, { email, password }) {
  const { data } = await createSessionApi(session).post('/auth/login', {
    email: email.trim(),
    password,
    deviceName: session.adapters.deviceName,
  });
  await startSession(session, data, false);
}

/**
 * Asks for a mail with a link and a code. `purpose` is stored, because the system may stop the app
 * while the user reads the mail.
 * @param {SessionClient} session
 * @param {{ email: string, purpose: import('../../stores/sessionStore').MailPurpose, language: string }} request
 * @returns {Promise<void>}
 */
export async function requestSignInMail(session, { email, purpose, language }) {
  await createSessionApi(session).post('/auth/magic', { email: email.trim(), language });
  await saveSession(session, { mailRequest: { email: email.trim(), purpose }, linkAttempt: null });
}

async function verifySignInMail(session, proof) {
  const { data } = await createSessionApi(session).post('/auth/magic/verify', {
    ...proof,
    deviceName: session.adapters.deviceName,
  });
  const purpose = session.store.getState().mailRequest?.purpose;
  const isPasswordRequested =
    purpose === 'resetPassword' || (purpose !== 'signIn' && !data.user.hasPassword);
  await startSession(session, data, isPasswordRequested);
}

/**
 * @param {SessionClient} session
 * @param {string} code from the mail that `requestSignInMail` asked for
 * @returns {Promise<void>}
 */
export function signInWithCode(session, code) {
  const { email } = session.store.getState().mailRequest;
  return verifySignInMail(session, { email, code });
}

/**
 * Reports its progress and failure in `linkAttempt`, since no form is waiting for a link.
 * @param {SessionClient} session
 * @param {string} token a result of `parseSignInLink`
 * @returns {Promise<void>}
 */
export async function signInWithLinkToken(session, token) {
  const { linkAttempt } = session.store.getState();
  const isVerifying = linkAttempt !== null && linkAttempt.error === null;
  if (isVerifying) return;

  session.store.setState({ linkAttempt: { error: null } });
  try {
    await verifySignInMail(session, { token });
  } catch (error) {
    session.store.setState({ linkAttempt: { error } });
  }
}

/**
 * @param {string | null} url the URL that opened the app
 * @returns {string | null} its sign-in token
 */
export function parseSignInLink(url) {
  return URL.canParse(url) ? new URL(url).searchParams.get('token') : null;
}
