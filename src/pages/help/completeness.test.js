import { DEVICE_LOCALES } from '../../../test/fakes/createFakeAdapters';
import { findInSource } from '../../../test/sourceFiles';
import { getEntityDefinition, MASTER_LIST_DEFINITIONS } from '../../entities';
import { LOCALES } from '../../locales';
import { createTranslator } from '../../locales/i18n';
import { AUTH_ROUTES, WORKSPACE_ROUTES } from '../../navigation/routes';
import { createFormatters } from '../../utils/formatters';
import { getTopicGroup } from './topics/topicGroups';
import { getTopic } from './topics/topics';

/** Fields that are measured from a file, and so appear in no form. */
const COMPUTED_FIELD_IDS = ['image.fileKey', 'image.width', 'image.height', 'image.sizeBytes'];

const FORM_FIELDS = [...MASTER_LIST_DEFINITIONS, getEntityDefinition('settings')]
  .flatMap(({ entityType, fields }) =>
    fields.map((field) => ({ ...field, id: `${entityType}.${field.name}` })),
  )
  .filter(({ id }) => !COMPUTED_FIELD_IDS.includes(id));

describe.each(Object.keys(LOCALES))('help in %s', (language) => {
  const context = {
    t: createTranslator(language),
    formatters: createFormatters({
      deviceLocale: DEVICE_LOCALES['en-GB'],
      language,
      currencyCode: 'GBP',
    }),
  };
  const topicIds = LOCALES[language].topicFiles
    .flatMap(Object.entries)
    .flatMap(([prefix, topics]) => Object.keys(topics).map((name) => `${prefix}.${name}`));
  const topics = topicIds.map((id) => getTopic(id, context));

  const findMissingIds = (ids) => ids.filter((id) => !topicIds.includes(id));
  const findTopicIds = (predicate) => topics.filter(predicate).map((topic) => topic.id);

  test('covers every list and editor', () => {
    const ids = MASTER_LIST_DEFINITIONS.flatMap(({ entityType }) => [
      `${entityType}.list`,
      `${entityType}.editor`,
    ]);

    expect(findMissingIds(ids)).toEqual([]);
  });

  test('covers every field and setting', () => {
    expect(findMissingIds(FORM_FIELDS.map((field) => field.id))).toEqual([]);
  });

  test('covers every route', () => {
    const routes = [...AUTH_ROUTES, ...WORKSPACE_ROUTES];

    expect(findMissingIds(routes.map((route) => route.helpTopic ?? route.name))).toEqual([]);
  });

  test('covers every topic id in the source', () => {
    const ids = findInSource(/(?:topic(?:_?id)?\s*[=:]\s*|openHelp\()["'](\w+\.\w+)["']/gi);

    expect(ids).toContain('help.help');
    expect(findMissingIds(ids)).toEqual([]);
  });

  test('links only to topics that exist', () => {
    expect(findMissingIds(topics.flatMap((topic) => [...topic.related, ...topic.options]))).toEqual(
      [],
    );
  });

  test('defines each topic once', () => {
    expect(topicIds.filter((id, index) => topicIds.indexOf(id) !== index)).toEqual([]);
  });

  test('has a group on the Help screen for every topic', () => {
    expect(findTopicIds((topic) => !getTopicGroup(topic.id))).toEqual([]);
  });

  test('gives every topic a title and a description', () => {
    expect(findTopicIds((topic) => !topic.title || !topic.description)).toEqual([]);
  });

  test('gives every topic an example', () => {
    expect(findTopicIds((topic) => !topic.example && topic.exampleRows.length === 0)).toEqual([]);
  });

  test('relates every topic to another one', () => {
    expect(findTopicIds(({ id, related }) => related.length === 0 || related.includes(id))).toEqual(
      [],
    );
  });

  test('explains the choices of every enum field', () => {
    const enumIds = FORM_FIELDS.filter((field) => field.kind === 'enum').map((field) => field.id);

    expect(findTopicIds(({ id, choices }) => enumIds.includes(id) && choices.length < 2)).toEqual(
      [],
    );
  });

  test('has no placeholder that fails to format', () => {
    expect(findTopicIds((topic) => /\{\{|NaN|undefined/.test(JSON.stringify(topic)))).toEqual([]);
  });
});
