const http = require('node:http');
const { simpleParser } = require('mailparser');
const { SMTPServer } = require('smtp-server');

const { renderInboxPage } = require('./inboxPage');
const { LOOPBACK_ADDRESS, listenOnLoopback } = require('./listenOnLoopback');

/**
 * @typedef {object} Mail
 * @property {string} to
 * @property {string} subject
 * @property {string} text
 * @property {string | false} html
 * @property {string | null} link the magic link
 * @property {string | null} token the magic link's token
 * @property {string | null} code the six-digit code
 * @property {number} receivedAt epoch milliseconds
 * @property {boolean} isRead
 */

/** @returns {Promise<Mail>} */
async function parseMail(stream, envelope) {
  const { subject, text, html } = await simpleParser(stream);
  const link = text.match(/https?:\/\/\S+[?&]token=\S+/)?.[0] ?? null;
  return {
    to: envelope.rcptTo[0].address.toLowerCase(),
    subject,
    text,
    html,
    link,
    token: link && new URL(link).searchParams.get('token'),
    code: text.match(/(?<!\S)[0-9]{6}\b/)?.[0] ?? null,
    receivedAt: Date.now(),
    isRead: false,
  };
}

/**
 * Starts an SMTP server that keeps every mail in memory, and an HTTP server for reading them:
 * `GET /` is the inbox page, and `POST /read?to=ADDRESS` returns the oldest unread mail or `null`.
 * @param {{ inboxPort?: number, previewUrl?: string }} [options]
 */
async function startMailCatcher({ inboxPort, previewUrl } = {}) {
  /** @type {Mail[]} */
  const mails = [];

  function handleInboxRequest(request, response) {
    const { pathname, searchParams } = new URL(request.url, `http://${LOOPBACK_ADDRESS}`);
    if (request.method === 'POST' && pathname === '/read') {
      const mail = mails.find(({ to, isRead }) => to === searchParams.get('to') && !isRead);
      if (mail) mail.isRead = true;
      response.setHeader('Content-Type', 'application/json').end(JSON.stringify(mail ?? null));
    } else {
      response.setHeader('Content-Type', 'text/html').end(renderInboxPage(mails, previewUrl));
    }
  }

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      parseMail(stream, envelope).then((mail) => {
        mails.push(mail);
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => {
    // A killed server process resets its pooled connections.
    if (error.code !== 'ECONNRESET') console.error(error);
  });

  const smtp = await listenOnLoopback(smtpServer.server);
  const inbox = await listenOnLoopback(http.createServer(handleInboxRequest), inboxPort);

  return {
    smtpUrl: `smtp://${LOOPBACK_ADDRESS}:${smtp.port}`,
    inboxUrl: inbox.url,
    stop: () => Promise.all([smtp.stop(), inbox.stop()]),
  };
}

module.exports = { startMailCatcher };
