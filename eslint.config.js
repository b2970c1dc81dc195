const { readdirSync } = require('node:fs');
const path = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

const TEST_FILES = '**/*.test.js';

/** From top to bottom. A directory imports only from its own layer and those below it. */
const UI_LAYERS = [['pages'], ['components', 'hooks']];
const LOGIC_LAYERS = [['services'], ['sync'], ['api', 'storage', 'stores'], ['entities', 'utils']];
const LAYERS = [...UI_LAYERS, ...LOGIC_LAYERS];
const LOGIC_DIRECTORIES = [...LOGIC_LAYERS.flat(), 'templates'];

const PAGE_MODULES = readdirSync(path.join(__dirname, 'src/pages'));

const getSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: getSourcePaths(layer),
    from: getSourcePaths(LAYERS.slice(0, index + 1).flat()),
    // The generated field limits and validators depend on nothing.
    except: ['./generated'],
    message: 'Imports point one way: a layer does not import from a layer above it.',
  })),
  {
    target: getSourcePaths(LOGIC_DIRECTORIES),
    from: './src/navigation',
    message: 'Logic does not depend on screens.',
  },
  ...PAGE_MODULES.map((name) => ({
    target: ['./src/*.js', './src/navigation/**', `./src/pages/!(${name})/**`],
    from: `./src/pages/${name}/*/**/*.js`,
    message: "A module's subdirectories are private. Move shared code to components/ or hooks/.",
  })),
  {
    target: ['./index.js', './src'],
    from: ['./dev', './e2e', './test'],
    message: 'The app has to build without its development tooling.',
  },
  {
    target: ['./src/*.js', './src/!(platform)/**'],
    from: './src/platform/**',
    message: 'Use the adapters that <App> receives.',
  },
];

const APP_IMPORT_RESTRICTIONS = [
  {
    name: '@react-native-async-storage/async-storage',
    importNames: ['default'],
    message: 'The default storage is capped at 6 MB and not atomic. Use createAsyncStorage.',
  },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmDialog.' },
];

const NATIVE_MODULES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    'react-native-blob-util',
    'react-native-pdf',
    'expo-*',
    // These only affect drawing, and work in the preview as they are.
    '!expo-font',
    '!expo-linear-gradient',
    '!expo-splash-screen',
    '!expo-status-bar',
    '!expo-system-ui',
  ],
  message: 'Only src/platform/ imports native modules. Use an adapter.',
};

const REACT_MODULES = {
  regex: '^(react$|react-|@react-|expo$|zustand$)',
  message: 'From services/ down, code runs in plain Node. For a store, use zustand/vanilla.',
};

const HERMES_MESSAGE = 'Hermes, the JavaScript engine of the phone, lacks this API.';
const HERMES_MISSING_PROPERTIES = [
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Locale' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
  { property: 'formatToParts' },
  { property: 'toSorted' },
];

function restrictImports(patterns) {
  return { 'no-restricted-imports': ['error', { paths: APP_IMPORT_RESTRICTIONS, patterns }] };
}

module.exports = defineConfig([
  globalIgnores(['android/', 'build/', 'ios/', 'server/', '**/.expo/', 'src/api/generated/']),
  expoConfig,
  prettierConfig,
  {
    name: 'app',
    files: ['index.js', 'src/**/*.js'],
    ignores: [TEST_FILES],
    rules: {
      ...restrictImports([NATIVE_MODULES]),
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
      ],
      'no-restricted-globals': [
        'error',
        { name: 'structuredClone', message: HERMES_MESSAGE },
        ...['document', 'indexedDB', 'localStorage', 'location', 'navigator', 'window'].map(
          (name) => ({ name, message: 'This is a browser API. Use an adapter.' }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'The app has no web branch. Add a stand-in to dev/adapters/.',
        },
        {
          selector:
            ':matches(JSXElement[openingElement.name.name!=/Text$/], JSXFragment) > :matches(JSXText[value=/\\S/], JSXExpressionContainer[expression.type=/Literal$/])',
          message: 'On a phone, a string can only be rendered inside a text component.',
        },
      ],
    },
  },
  {
    name: 'logic',
    files: LOGIC_DIRECTORIES.map((directory) => `src/${directory}/**/*.js`),
    ignores: [TEST_FILES],
    rules: restrictImports([NATIVE_MODULES, REACT_MODULES]),
  },
  {
    name: 'platform',
    files: ['src/platform/**/*.js'],
    rules: restrictImports([]),
  },
  {
    name: 'tooling',
    files: ['*.config.js', '{bench,dev,e2e,scripts}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    name: 'tests',
    files: [TEST_FILES, 'test/**/*.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
