const { waitUntil } = require('./waitUntil');

/**
 * Waits for the oldest unread mail to `email`, and marks it read.
 * @param {{ inboxUrl: string }} backend
 * @param {string} email
 * @returns {Promise<import('./mailCatcher').Mail>}
 */
function readMail({ inboxUrl }, email) {
  const url = `${inboxUrl}/read?${new URLSearchParams({ to: email.toLowerCase() })}`;
  return waitUntil(async () => (await fetch(url, { method: 'POST' })).json(), {
    description: `a mail to ${email}`,
  });
}

module.exports = { readMail };
