const { randomBytes } = require('node:crypto');

const { callApi } = require('./api');
const { readMail } = require('./readMail');

const TEST_PASSWORD = 'harbor-pine-demo';

/**
 * A signed-in user. It has the shape of the app's session, plus the credentials.
 * @typedef {object} Account
 * @property {string} serverUrl
 * @property {string} token
 * @property {{ id: string, email: string }} user
 * @property {{ id: string, name: string, role: string, displayName: string }} [workspace]
 * @property {string} email
 * @property {string} password
 */

/** @typedef {{ serverUrl: string, inboxUrl: string }} Backend */

function createUniqueEmail() {
  return `user-${randomBytes(4).toString('hex')}@harborpine.example`;
}

/**
 * Signs a user up by magic link and sets a password. An invited user gets that workspace.
 * @param {Backend} backend
 * @param {{ email?: string, password?: string }} [credentials]
 * @returns {Promise<Account>}
 */
async function createUser(backend, { email = createUniqueEmail(), password = TEST_PASSWORD } = {}) {
  await callApi(backend, 'POST', '/auth/magic', { email });
  const mail = await readMail(backend, email);
  const session = await callApi(backend, 'POST', '/auth/magic/verify', { token: mail.token });
  const account = convertToAccount(backend, session, password);
  await callApi(account, 'POST', '/auth/password', { password });
  return account;
}

/**
 * Opens another session of an existing user.
 * @param {Backend} backend
 * @param {{ email: string, password?: string }} credentials
 * @returns {Promise<Account>}
 */
async function logIn(backend, { email, password = TEST_PASSWORD }) {
  const session = await callApi(backend, 'POST', '/auth/login', { email, password });
  return convertToAccount(backend, session, password);
}

function convertToAccount({ serverUrl }, { token, user, workspaces }, password) {
  return { serverUrl, token, user, workspace: workspaces[0], email: user.email, password };
}

/**
 * Creates a user who is the admin of a new, empty workspace.
 * @param {Backend} backend
 * @param {object} [options] `email`, `password`, and any field of `POST /workspaces`
 * @returns {Promise<Account>}
 */
async function createAccount(backend, { email, password, ...workspaceFields } = {}) {
  const account = await createUser(backend, { email, password });
  const workspace = await callApi(account, 'POST', '/workspaces', {
    name: 'Harbor & Pine',
    displayName: 'Dana Whitfield',
    currencyCode: 'USD',
    ...workspaceFields,
  });
  return { ...account, workspace };
}

module.exports = { TEST_PASSWORD, createAccount, createUser, logIn };
