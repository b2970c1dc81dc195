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
  await saveSession(session, { mailRequest: { email: email.trim(), purpose } });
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
 * @param {SessionClient} session
 * @param {string} token a result of `parseSignInLink`
 * @returns {Promise<void>}
 */
export function signInWithLinkToken(session, token) {
  return verifySignInMail(session, { token });
}

/**
 * @param {string | null} url the URL that opened the app
 * @returns {string | null} its sign-in token
 */
export function parseSignInLink(url) {
  return URL.canParse(url) ? new URL(url).searchParams.get('token') : null;
}
