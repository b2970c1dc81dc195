const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['build/', 'server/', '**/.expo/', 'src/api/generated/']),
  expoConfig,
  prettierConfig,
  {
    files: ['**/*.test.js', 'test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
