import { sortByValue } from '../../utils/sorting';
import { createSearchMatcher, createSearchText } from '../../utils/text';
import { getRecord, listRecords } from '../queryRecords';

/**
 * @typedef {object} DocumentCriteria
 * @property {string} [query] Matches the title, and the customer's name and code.
 * @property {'all' | 'generated' | 'uploaded'} [origin]
 * @property {string | null} [customerId] `null` selects the documents without a customer.
 * @property {'all' | 'deleted'} [status]
 */

/**
 * @param {{ kind: string }} document
 * @returns {'generated' | 'uploaded'}
 */
function getDocumentOrigin({ kind }) {
  return kind === 'upload' ? 'uploaded' : 'generated';
}

/**
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {DocumentCriteria} [criteria]
 * @returns {import('../../entities/types').EntityRecord[]} Newest first.
 */
export function listDocuments(client, { query = '', origin = 'all', customerId, status } = {}) {
  const matchesQuery = createSearchMatcher(query);
  const getSearchText = (document) => {
    const customer = getRecord(client, 'customer', document.customerId);
    return createSearchText([document.title, customer?.name, customer?.code]);
  };
  const documents = listRecords(client, 'document', { status })
    .filter((document) => origin === 'all' || getDocumentOrigin(document) === origin)
    .filter((document) => customerId === undefined || document.customerId === customerId)
    .filter((document) => !query || matchesQuery(getSearchText(document)));
  return sortByValue(documents, (document) => -Date.parse(document.createdAt));
}
