import { createTranslator, getTopicTitle, resolveLanguage } from './i18n';

jest.mock('./index', () => ({
  DEFAULT_LANGUAGE: 'en',
  LOCALES: {
    en: {
      texts: { greeting: 'Hello {{name}}', saved: '{{name, truncate}} saved' },
      topicFiles: [
        { settings: { mode: { title: 'Mode' } } },
        { settings: { language: { title: 'Language' } } },
      ],
    },
    nl: { texts: { greeting: 'Hallo {{name}}' }, topicFiles: [] },
    pt: { texts: {}, topicFiles: [] },
  },
}));

test.each([
  ['nl', 'pt', 'nl'],
  [null, 'pt', 'pt'],
  ['ja', 'pt', 'pt'],
  [null, 'ja', 'en'],
])('setting %s on a device in %s resolves to %s', (setting, deviceLanguage, expectedLanguage) => {
  expect(resolveLanguage(setting, deviceLanguage)).toBe(expectedLanguage);
});

test('a translator uses its own language', () => {
  expect(createTranslator('nl')('greeting', { name: 'Dana' })).toBe('Hallo Dana');
});

test('a translator does not escape values', () => {
  expect(createTranslator('en')('greeting', { name: 'Harbor & Pine' })).toBe('Hello Harbor & Pine');
});

test('topics with one prefix may be in several files', () => {
  const t = createTranslator('en');

  expect([getTopicTitle('settings.mode', t), getTopicTitle('settings.language', t)]).toEqual([
    'Mode',
    'Language',
  ]);
});

test.each([
  ['Northwind Bakery', 'Northwind Bakery saved'],
  ['Bakery of the Greater Penobscot Bay Cooperative', 'Bakery of the Greater Penobscot… saved'],
])('the truncate format turns %j into %j', (name, expectedText) => {
  expect(createTranslator('en')('saved', { name })).toBe(expectedText);
});
