import { findInSource } from '../../test/sourceFiles';
import { DEFAULT_LANGUAGE, LOCALES } from './index';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
const TOPIC_LINK_KEY = /^topicFiles\..*\.(related|options)\.\d+$/;

function flattenEntries(value, path = []) {
  if (typeof value !== 'object') return [[path.join('.'), String(value)]];
  return Object.entries(value).flatMap(([key, child]) => flattenEntries(child, [...path, key]));
}

/** Maps each key to what a translation must keep: its placeholders and tags, or its topic id. */
function getInvariants(locale) {
  const invariantsByKey = {};
  for (const [pluralKey, text] of flattenEntries(locale)) {
    const key = pluralKey.replace(PLURAL_SUFFIX, '');
    const invariants = TOPIC_LINK_KEY.test(key) ? [text] : (text.match(/\{\{.+?\}\}|<\w+>/g) ?? []);
    invariantsByKey[key] = [...new Set([...(invariantsByKey[key] ?? []), ...invariants])].sort();
  }
  return invariantsByKey;
}

test('every language has the keys, placeholders and topic links of the default language', () => {
  const expectedInvariants = getInvariants(LOCALES[DEFAULT_LANGUAGE]);

  for (const [language, locale] of Object.entries(LOCALES)) {
    expect({ [language]: getInvariants(locale) }).toEqual({ [language]: expectedInvariants });
  }
});

test('every literal translation key in the source exists', () => {
  const textKeys = Object.keys(getInvariants(LOCALES[DEFAULT_LANGUAGE].texts));
  // A key may also name an object of texts.
  const isDefined = (key) => textKeys.some((textKey) => `${textKey}.`.startsWith(`${key}.`));
  const usedKeys = findInSource(/\bt\(\s*'([\w.]+)'/g);

  expect(usedKeys).toContain('common.close');
  expect(usedKeys.filter((key) => !isDefined(key))).toEqual([]);
});

describe.each(Object.entries(LOCALES))('%s', (language, locale) => {
  test('has no empty text', () => {
    expect(flattenEntries(locale).filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  test('has every plural form that the language distinguishes', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const keys = flattenEntries(locale.texts).map(([key]) => key);
    const expectedKeys = keys
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) =>
        pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`)),
      );

    expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
  });
});
