import 'intl-pluralrules';
import { createInstance } from 'i18next';

import { DEFAULT_LANGUAGE, LOCALES } from './index';

/** The i18next namespace of help topics. UI text is in the default namespace. */
export const TOPICS_NAMESPACE = 'topics';

const MAX_INLINE_NAME_LENGTH = 32;

/** The `{{name, truncate}}` format, which keeps a long name from displacing the rest of its text. */
function truncateName(name = '') {
  const characters = [...name];
  if (characters.length <= MAX_INLINE_NAME_LENGTH) return name;
  const prefix = characters.slice(0, MAX_INLINE_NAME_LENGTH - 1).join('');
  return `${prefix.trimEnd()}…`;
}

/**
 * Creates an initialized i18next instance with every registered language.
 * @param {string} language
 * @returns {import('i18next').i18n}
 */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    initAsync: false,
    // React escapes text, and templates escape the translated result.
    interpolation: { escapeValue: false },
    resources: Object.fromEntries(
      Object.entries(LOCALES).map(([code, { texts, topicFiles }]) => [
        code,
        { translation: texts, [TOPICS_NAMESPACE]: mergeTopicFiles(topicFiles) },
      ]),
    ),
  });
  i18n.services.formatter.add('truncate', truncateName);
  return i18n;
}

/** Merges by topic group, since a group such as `settings` may span several files. */
function mergeTopicFiles(topicFiles) {
  const groups = {};
  for (const [groupId, topics] of topicFiles.flatMap(Object.entries)) {
    groups[groupId] = { ...groups[groupId], ...topics };
  }
  return groups;
}

/**
 * Returns a `t` function for code outside React.
 * @param {string} language
 * @returns {import('i18next').TFunction}
 */
export function createTranslator(language) {
  return createI18n(language).getFixedT(language);
}

/**
 * Returns the workspace's language if it is registered, else the device's, else the default.
 * @param {string | null | undefined} settingsLanguage
 * @param {string | null | undefined} deviceLanguage
 * @returns {string}
 */
export function resolveLanguage(settingsLanguage, deviceLanguage) {
  return [settingsLanguage, deviceLanguage].find((code) => code in LOCALES) ?? DEFAULT_LANGUAGE;
}

/**
 * @param {string} topicId
 * @param {import('i18next').TFunction} t
 * @returns {string}
 */
export function getTopicTitle(topicId, t) {
  return t(`${topicId}.title`, { ns: TOPICS_NAMESPACE });
}
