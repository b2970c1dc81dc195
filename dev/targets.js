const os = require('node:os');

const { LOOPBACK_ADDRESS } = require('./backend/listenOnLoopback');
const { getChromiumLaunchOptions } = require('./chromium');
const { PrerequisiteError } = require('./PrerequisiteError');

/**
 * Where the app runs during development.
 * @typedef {object} Target
 * @property {string} host the address of the server and the bundler
 * @property {string} [previewUrl]
 * @property {string[]} expoArguments
 * @property {Record<string, string>} expoEnvironment
 * @property {[string, string][]} instructions label and text
 */

function getLanAddress() {
  const networkInterface = Object.values(os.networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  const address = process.env.LAN_ADDRESS ?? networkInterface?.address;
  if (!address) {
    throw new PrerequisiteError(
      "This machine has no LAN address: connect it to the phone's network, or set LAN_ADDRESS.",
    );
  }
  return address;
}

/**
 * @param {number} bundlerPort
 * @returns {Target}
 */
function createPreviewTarget(bundlerPort) {
  // The preview prints its PDFs with Chromium, so its absence is reported at the start.
  getChromiumLaunchOptions();
  const previewUrl = `http://localhost:${bundlerPort}`;
  return {
    host: LOOPBACK_ADDRESS,
    previewUrl,
    expoArguments: ['start', 'dev', '--web', '--localhost'],
    expoEnvironment: { BROWSER: 'none', EXPO_UNSTABLE_HEADLESS: '1' },
    instructions: [
      ['Preview', `${previewUrl} (set the browser's device toolbar to a phone)`],
      ['On a phone', 'run `npm run dev:phone` instead'],
    ],
  };
}

/**
 * @param {number} bundlerPort
 * @returns {Target}
 */
function createPhoneTarget(bundlerPort) {
  const host = getLanAddress();
  return {
    host,
    expoArguments: ['start', '--dev-client', '--scheme', 'registra', '--lan'],
    expoEnvironment: { REACT_NATIVE_PACKAGER_HOSTNAME: host },
    instructions: [
      ['Install', 'the development build, once, with `npm run android` or `npm run ios`'],
      ['Open', `http://${host}:${bundlerPort} in it (LAN_ADDRESS selects another address)`],
    ],
  };
}

module.exports = { createPhoneTarget, createPreviewTarget };
