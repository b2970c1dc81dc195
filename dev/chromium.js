const which = require('which');

const { PrerequisiteError } = require('./PrerequisiteError');

/** @returns {import('@playwright/test').LaunchOptions} options that start the installed Chromium */
function getChromiumLaunchOptions() {
  const executablePath = which.sync(process.env.CHROMIUM_PATH ?? 'chromium', { nothrow: true });
  if (!executablePath) {
    throw new PrerequisiteError(
      'Chromium was not found: install it, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    );
  }
  return {
    executablePath,
    args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu'],
  };
}

module.exports = { getChromiumLaunchOptions };
