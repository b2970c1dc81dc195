const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const { TEST_PASSWORD } = require('../dev/backend/accounts');
const { runExpo } = require('../dev/expoCli');

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(__dirname, '../build/phone');
const TOOLING_SOURCE_PATTERN = /^\/(bench|dev|e2e|scripts|test|node_modules\/react-native-web)\//;

function readOutputFile(relativePath) {
  return fs.readFileSync(path.join(OUTPUT_DIRECTORY, relativePath));
}

/** Throws if the bundle's source map lists a development module, or its bytes hold a test login. */
function checkBundle(platform, bundlePath) {
  const bundle = readOutputFile(bundlePath);
  const { sources } = JSON.parse(readOutputFile(`${bundlePath}.map`));
  const toolingSources = sources.filter((source) => TOOLING_SOURCE_PATTERN.test(source));

  assert.ok(
    sources.includes('/src/App.js'),
    `The ${platform} source map does not list /src/App.js`,
  );
  assert.deepEqual(toolingSources, [], `The ${platform} bundle contains ${toolingSources}`);
  assert.ok(!bundle.includes(TEST_PASSWORD), `The ${platform} bundle contains TEST_PASSWORD`);

  const megabytes = (bundle.length / 1e6).toFixed(1);
  console.log(`${platform}: ${megabytes} MB, ${sources.length} modules, none from dev/`);
}

runExpo([
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
]);

const { fileMetadata } = JSON.parse(readOutputFile('metadata.json'));
PLATFORMS.forEach((platform) => checkBundle(platform, fileMetadata[platform].bundle));
