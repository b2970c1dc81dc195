import { getHueSortKey } from '../../utils/colorComparison';
import { listRecords } from '../queryRecords';

/** @typedef {import('../../stores/recordRow').EntityRecord} EntityRecord */

const FILTERS = {
  all: { status: 'all' },
  inUse: { status: 'all', isUsed: true },
  unused: { status: 'all', isUsed: false },
  inactive: { status: 'inactive' },
  deleted: { status: 'deleted' },
};

const SORT_KEY_GETTERS = {
  name: () => 0,
  hue: (color) => getHueSortKey(color.hex),
  usage: (color, usageCounts) => -(usageCounts.get(color.id) ?? 0),
};

/** @type {(keyof typeof FILTERS)[]} */
export const COLOR_FILTERS = Object.keys(FILTERS);

/** @type {(keyof typeof SORT_KEY_GETTERS)[]} */
export const COLOR_SORT_ORDERS = Object.keys(SORT_KEY_GETTERS);

/**
 * @param {import('../workspaceClient').WorkspaceClient} client
 * @param {object} options
 * @param {Map<string, number>} options.usageCounts From `countReferences`, which reads every record
 *   and is therefore not repeated for each `query`.
 * @param {string} [options.query] Matches the name or the hex.
 * @param {keyof typeof FILTERS} [options.filter]
 * @param {keyof typeof SORT_KEY_GETTERS} [options.sortOrder] Ties stay in name order.
 * @returns {EntityRecord[]}
 */
export function listColors(client, { usageCounts, query, filter = 'all', sortOrder = 'name' }) {
  const { status, isUsed } = FILTERS[filter];
  return listRecords(client, 'color', { query, status })
    .filter((color) => isUsed === undefined || isUsed === usageCounts.has(color.id))
    .map((color) => ({ color, sortKey: SORT_KEY_GETTERS[sortOrder](color, usageCounts) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ color }) => color);
}
