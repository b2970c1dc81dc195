import { sortByValue } from '../../utils/sorting';
import { createSortKey } from '../../utils/text';
import { listAuditEntries } from '../auditEntries';

/**
 * @typedef {object} Author
 * @property {string} id A user's or an app token's id.
 * @property {string} name
 * @property {'member' | 'formerMember' | 'app' | 'formerApp'} kind
 */

const KINDS_BY_ENTITY_TYPE = {
  member: { current: 'member', removed: 'formerMember' },
  appToken: { current: 'app', removed: 'formerApp' },
};

/**
 * Lists everyone who has an entry in the trail, by name. Works offline, since the trail itself says
 * who has been removed.
 *
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @returns {Promise<Author[]>}
 */
export async function listAuthors(client) {
  const kindsById = new Map();
  for (const [entityType, kinds] of Object.entries(KINDS_BY_ENTITY_TYPE)) {
    const entries = await listAuditEntries(client, { filter: { entityType }, limit: Infinity });
    for (const { entityId, action } of entries.reverse()) {
      kindsById.set(entityId, action === 'delete' ? kinds.removed : kinds.current);
    }
  }

  const { userNames, membership } = client.syncStore.getState().checkpoint;
  const namesById = { ...userNames, [client.session.user.id]: membership.displayName };
  const authors = Object.entries(namesById).map(([id, name]) => ({
    id,
    name,
    kind: kindsById.get(id) ?? 'member',
  }));
  return sortByValue(authors, (author) => createSortKey(author.name));
}
