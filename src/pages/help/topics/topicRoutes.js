import { getFieldDefinition, MASTER_LIST_DEFINITIONS } from '../../../entities';
import { getEditorRoute } from '../../../navigation/recordRoutes';
import { getTopicGroup } from './topicGroups';
import { getTopic } from './topics';

/** Screens that open without parameters, besides the main screen of each topic group. */
const SECONDARY_ROUTE_NAMES = [
  'Account',
  'ColorEditor',
  'ConnectedApps',
  'ImageEditor',
  'InvoiceLayoutEditor',
];

/**
 * Returns the screen that shows the subject of a topic.
 * @param {string} topicId
 * @param {import('../../../navigation/routes').RouteDefinition[]} routes The user's screens.
 * @param {import('./topics').TopicContext} context
 * @returns {import('../../../navigation/recordRoutes').RouteTarget | undefined} Undefined for a
 *   general topic, and for a screen that is not in `routes`.
 */
export function findTopicRoute(topicId, routes, context) {
  const target =
    findEditorRoute(topicId) ??
    findSecondaryRoute(topicId, routes, context) ??
    getTopicGroup(topicId).route;
  return routes.some((route) => route.name === target?.name) ? target : undefined;
}

function findEditorRoute(topicId) {
  const [prefix, name] = topicId.split('.');
  const isMasterList = MASTER_LIST_DEFINITIONS.some(({ entityType }) => entityType === prefix);
  const isInEditor = name === 'editor' || getFieldDefinition(prefix, name);
  return isMasterList && isInEditor ? getEditorRoute(prefix) : undefined;
}

function findSecondaryRoute(topicId, routes, context) {
  const route = routes
    .filter(({ name }) => SECONDARY_ROUTE_NAMES.includes(name))
    .find(({ helpTopic }) =>
      [helpTopic, ...getTopic(helpTopic, context).options].includes(topicId),
    );
  return route && { name: route.name };
}
