const { createAccount } = require('../backend/accounts');
const { pushChanges } = require('../backend/changes');
const { convertEventsToPushes } = require('./convertEventsToPushes');
const { buildCustomerEvents } = require('./customers');
const { buildEmployeeEvents } = require('./employees');
const { DEMO_MEMBERS } = require('./logins');
const { buildNotableEvents } = require('./notableEvents');
const { buildReferenceListEvents } = require('./referenceLists');
const { buildRelatedRecordEvents } = require('./relatedRecords');

/**
 * Creates Harbor & Pine, an invented property services firm in Maine, through the server's API.
 * @param {import('../backend/accounts').Backend} backend
 * @returns {Promise<import('../backend/accounts').Account>} its owner
 */
async function createDemoWorkspace(backend) {
  const { email, displayName } = DEMO_MEMBERS.dana;
  const owner = await createAccount(backend, {
    name: 'Harbor & Pine',
    email,
    displayName,
    paperSize: 'Letter',
  });

  const pushes = convertEventsToPushes([
    ...buildReferenceListEvents(),
    ...buildCustomerEvents(),
    ...buildEmployeeEvents(),
    ...buildRelatedRecordEvents(),
    ...buildNotableEvents(owner.workspace.id),
  ]);
  await pushChanges(
    owner,
    pushes.flatMap((push) => push.changes),
  );
  return owner;
}

module.exports = { createDemoWorkspace };
