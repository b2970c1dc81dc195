const { addMember, createAccount, createAppToken } = require('../backend/accounts');
const { pushChanges } = require('../backend/changes');
const { convertEventsToPushes } = require('./convertEventsToPushes');
const { buildCustomerEvents } = require('./customers');
const { buildEmployeeEvents } = require('./employees');
const { DEMO_MEMBERS } = require('./logins');
const { buildNotableEvents } = require('./notableEvents');
const { buildReferenceListEvents } = require('./referenceLists');
const { buildRelatedRecordEvents } = require('./relatedRecords');
const { uploadDemoFiles } = require('./uploadDemoFiles');

/** @returns {Promise<Record<string, import('../backend/api').Caller>>} by an event's `author` */
async function createAuthors(backend) {
  const { dana, ...colleagues } = DEMO_MEMBERS;
  const owner = await createAccount(backend, {
    name: 'Harbor & Pine',
    email: dana.email,
    displayName: dana.displayName,
    paperSize: 'Letter',
  });
  const members = await Promise.all(
    Object.entries(colleagues).map(async ([author, member]) => [
      author,
      await addMember(backend, owner, member),
    ]),
  );
  const invoicing = await createAppToken(owner, {
    name: 'invoicing',
    access: 'readOnly',
    canWriteRelated: true,
  });
  return { dana: owner, ...Object.fromEntries(members), invoicing };
}

/**
 * Creates Harbor & Pine, an invented property services firm in Maine, through the server's API.
 * @param {import('../backend/accounts').Backend} backend
 * @returns {Promise<import('../backend/accounts').Account & { authors: object }>} its owner, with
 *   the colleagues' accounts and the invoicing app in `authors`
 */
async function createDemoWorkspace(backend) {
  const authors = await createAuthors(backend);
  const owner = authors.dana;

  const pushes = convertEventsToPushes([
    ...(await uploadDemoFiles(owner)),
    ...buildReferenceListEvents(),
    ...buildCustomerEvents(),
    ...buildEmployeeEvents(),
    ...buildRelatedRecordEvents(),
    ...buildNotableEvents(owner.workspace.id),
  ]);
  for (const { author, changes } of pushes) {
    await pushChanges(authors[author], changes);
  }
  return { ...owner, authors };
}

module.exports = { createDemoWorkspace };
