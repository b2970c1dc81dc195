import { getEntityDefinition } from '../../../entities';
import { getListRoute } from '../../../navigation/recordRoutes';

/**
 * The topics about one list or module.
 * @typedef {object} TopicGroup
 * @property {string} id
 * @property {string[]} prefixes The first segments of its topics' ids.
 * @property {string} titleKey
 * @property {string} icon
 * @property {string} [tint]
 * @property {import('../../../navigation/recordRoutes').RouteTarget} [route] Its main screen.
 */

function defineListGroup(entityType, ...otherPrefixes) {
  const { icon, tint } = getEntityDefinition(entityType);
  return {
    id: entityType,
    prefixes: [entityType, ...otherPrefixes],
    titleKey: `entities.${entityType}.title`,
    icon,
    tint,
    route: getListRoute(entityType),
  };
}

function defineModuleGroup(id, icon, routeName, ...otherPrefixes) {
  return {
    id,
    prefixes: [id, ...otherPrefixes],
    titleKey: `help.groups.${id}`,
    icon,
    route: routeName && { name: routeName },
  };
}

/** @type {Record<string, TopicGroup[]>} In the order of the Help screen. */
export const GROUPS_BY_AREA = {
  basics: [
    defineModuleGroup('help', 'lightbulb-on-outline'),
    defineModuleGroup('home', 'home-outline', 'Home'),
    defineModuleGroup('records', 'format-list-bulleted'),
    defineModuleGroup('sync', 'cloud-sync-outline', 'Sync'),
  ],
  people: [
    defineListGroup('customer', 'customers'),
    defineListGroup('customerCategory'),
    defineListGroup('employee'),
    defineListGroup('employeeCategory'),
  ],
  work: [
    defineListGroup('activity'),
    defineListGroup('resource'),
    defineListGroup('holiday'),
    defineListGroup('breakTime'),
  ],
  billing: [
    defineListGroup('paymentTerm'),
    defineListGroup('taxCode'),
    defineListGroup('raise'),
    defineListGroup('invoiceLayout'),
  ],
  appearance: [defineListGroup('color', 'colors'), defineListGroup('image')],
  tools: [
    defineModuleGroup('documents', 'folder-outline', 'Documents', 'document'),
    defineModuleGroup('reports', 'file-chart-outline', 'Reports'),
    defineModuleGroup('dashboard', 'view-dashboard-outline', 'Dashboard'),
    defineModuleGroup('audit', 'history', 'AuditTrail'),
    defineModuleGroup('import', 'file-delimited-outline'),
  ],
  workspace: [
    defineModuleGroup('settings', 'cog-outline', 'Settings'),
    defineModuleGroup('team', 'account-multiple-outline', 'Team'),
    defineModuleGroup('auth', 'login'),
  ],
};

export const TOPIC_GROUPS = Object.values(GROUPS_BY_AREA).flat();

/**
 * @param {string} topicId
 * @returns {TopicGroup | undefined}
 */
export function getTopicGroup(topicId) {
  const [prefix] = topicId.split('.');
  return TOPIC_GROUPS.find((group) => group.prefixes.includes(prefix));
}
