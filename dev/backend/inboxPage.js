const escapeHtml = require('escape-html');

const STYLE = `
  body { font: 15px/1.5 system-ui; max-width: 44rem; margin: 2rem auto; padding: 0 1rem; }
  article { border: 1px solid #8886; border-radius: 12px; padding: 0 1.25rem; margin: 1rem 0; }
  h2 { font-size: 1.1rem; margin-bottom: 0; }
  pre { font: inherit; white-space: pre-wrap; overflow-wrap: anywhere; }`;

function renderMail({ to, subject, text, token, receivedAt }, previewUrl) {
  const previewLink =
    token && previewUrl
      ? `<p><a href="${escapeHtml(`${previewUrl}/?token=${token}`)}">Open this link in the preview</a></p>`
      : '';
  return `<article>
    <h2>${escapeHtml(subject)}</h2>
    <small>To ${escapeHtml(to)} at ${new Date(receivedAt).toLocaleTimeString()}</small>
    <pre>${escapeHtml(text)}</pre>${previewLink}
  </article>`;
}

/**
 * @param {import('./mailCatcher').Mail[]} mails oldest first
 * @param {string} [previewUrl]
 * @returns {string} a page that shows the newest mail first and reloads itself
 */
function renderInboxPage(mails, previewUrl) {
  const articles = mails.map((mail) => renderMail(mail, previewUrl)).reverse();
  return `<!doctype html>
<html lang="en">
  <meta charset="utf-8">
  <meta name="color-scheme" content="light dark">
  <meta http-equiv="refresh" content="5">
  <title>Registra mail (${mails.length})</title>
  <style>${STYLE}</style>
  <h1>Mail sent by the development server</h1>
  ${articles.join('') || '<p>No mail yet. Ask for a magic link on the Sign-in screen.</p>'}
</html>`;
}

module.exports = { renderInboxPage };
