import { getEntityDefinition } from '../../../entities';
import { TOPICS_NAMESPACE } from '../../../locales/i18n';
import { describeFieldLimits } from './fieldRules';
import { formatPlaceholders } from './placeholders';

/**
 * A topic as `locales/<language>/help/*.json` holds it, under `<prefix>.<name>`.
 * @typedef {object} Topic
 * @property {string} id
 * @property {string} title
 * @property {string} description What the option is and what it affects.
 * @property {string} [example]
 * @property {{ label: string, value: string, isTotal?: boolean }[]} exampleRows
 * @property {{ name: string, description: string }[]} choices
 * @property {string[]} rules
 * @property {string[]} options The topic ids of a screen's fields and options.
 * @property {string[]} related Topic ids.
 */

/**
 * @typedef {object} TopicContext
 * @property {import('i18next').TFunction} t
 * @property {import('../../../utils/formatters').Formatters} formatters
 */

const EMPTY_SECTIONS = { exampleRows: [], choices: [], rules: [], options: [], related: [] };
const SETTINGS_SCREEN_TOPIC_ID = 'settings.screen';

/** Returns the unformatted topics under `prefix`, by name. */
function readTopics(prefix, t) {
  const topics = t(prefix, { ns: TOPICS_NAMESPACE, returnObjects: true, skipInterpolation: true });
  return typeof topics === 'object' ? topics : {};
}

function mapStrings(value, transform) {
  if (typeof value === 'string') return transform(value);
  if (Array.isArray(value)) return value.map((item) => mapStrings(item, transform));
  if (typeof value !== 'object') return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, item]) => [key, mapStrings(item, transform)]),
  );
}

/**
 * Returns the topics under `prefix`, formatted and completed from the entity definitions: a field
 * gains the rules that validate it, and a form gains its fields.
 * @param {string} prefix An entity type or a module name.
 * @param {TopicContext} context
 * @returns {Topic[]}
 */
export function listTopics(prefix, context) {
  const topicsByName = readTopics(prefix, context.t);
  const fieldTopicIds = (getEntityDefinition(prefix)?.fields ?? [])
    .filter((field) => field.name in topicsByName)
    .map((field) => `${prefix}.${field.name}`);

  return Object.entries(topicsByName).map(([name, source]) => {
    const id = `${prefix}.${name}`;
    const topic = {
      ...EMPTY_SECTIONS,
      ...mapStrings(source, (text) => formatPlaceholders(text, context.formatters)),
    };
    const isForm = name === 'editor' || id === SETTINGS_SCREEN_TOPIC_ID;
    return {
      ...topic,
      id,
      rules: [...describeFieldLimits(prefix, name, context), ...topic.rules],
      options: [...new Set([...(isForm ? fieldTopicIds : []), ...topic.options])],
    };
  });
}

/**
 * @param {string} topicId
 * @param {TopicContext} context
 * @returns {Topic | undefined}
 */
export function getTopic(topicId, context) {
  const [prefix] = topicId.split('.');
  return listTopics(prefix, context).find((topic) => topic.id === topicId);
}
