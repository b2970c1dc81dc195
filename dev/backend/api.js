const { randomBytes } = require('node:crypto');

/**
 * Who calls: a backend (nobody), an account, or a connected app.
 * @typedef {{ serverUrl: string, token?: string, workspace?: { id: string } }} Caller
 */

/** One process sets up many users, who would otherwise share one address's rate limit. */
function createClientAddress() {
  return [127, ...randomBytes(3)].join('.');
}

/**
 * Calls the server's API.
 * @param {Caller} caller
 * @param {string} method
 * @param {string} path
 * @param {object | FormData} [body]
 * @returns {Promise<any>} the JSON body, or `null` without one
 * @throws an error with `status`, unless that is 2xx
 */
async function callApi({ serverUrl, token, workspace }, method, path, body) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(serverUrl + path, {
    method,
    headers: {
      'X-Forwarded-For': createClientAddress(),
      ...(isJson && { 'Content-Type': 'application/json' }),
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(workspace && { 'X-Workspace-Id': workspace.id }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    const error = new Error(`${method} ${path} returned ${response.status}: ${text}`);
    throw Object.assign(error, { status: response.status });
  }
  return text ? JSON.parse(text) : null;
}

/**
 * @param {Caller} caller
 * @param {Uint8Array} content
 * @returns {Promise<string>} the `fileKey`
 */
async function uploadFile(caller, content) {
  const form = new FormData();
  form.append('file', new Blob([content]));
  const { fileKey } = await callApi(caller, 'POST', '/files', form);
  return fileKey;
}

module.exports = { callApi, uploadFile };
