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
 * Signs a user up by magic link and sets a password.
 * @param {Backend} backend
 * @param {{ email?: string, password?: string }} [credentials]
 * @returns {Promise<Account>}
 */
async function createUser(backend, { email = createUniqueEmail(), password = TEST_PASSWORD } = {}) {
  await callApi(backend, 'POST', '/auth/magic', { email });
  const mail = await readMail(backend, email);
  const { token, user } = await callApi(backend, 'POST', '/auth/magic/verify', {
    token: mail.token,
  });
  const account = { serverUrl: backend.serverUrl, token, user, email, password };
  await callApi(account, 'POST', '/auth/password', { password });
  return account;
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

/**
 * Invites a new user into the workspace of `admin`, and accepts as that user.
 * @param {Backend} backend
 * @param {Account} admin
 * @param {{ email?: string, displayName?: string, role?: 'admin' | 'user' }} [member]
 * @returns {Promise<Account>}
 */
async function addMember(backend, admin, member = {}) {
  const { email = createUniqueEmail(), displayName = 'Marcus Bell', role = 'user' } = member;
  const { id } = await callApi(admin, 'POST', '/invitations', { email, role });
  // Marks the invitation read, so that the next unread mail is the magic link.
  await readMail(backend, email);
  const account = await createUser(backend, { email });
  const workspace = await callApi(account, 'POST', `/invitations/${id}/accept`, { displayName });
  return { ...account, workspace };
}

/**
 * @param {Account} admin
 * @param {{ name: string, access: 'readOnly' | 'readWrite', canWriteRelated?: boolean }} options
 * @returns {Promise<import('./api').Caller>} the connected app, whose `sourceApp` is `name`
 */
async function createAppToken(admin, options) {
  const { token } = await callApi(admin, 'POST', '/app-tokens', options);
  return { serverUrl: admin.serverUrl, token, workspace: admin.workspace };
}

module.exports = { TEST_PASSWORD, addMember, createAccount, createAppToken, createUser };
