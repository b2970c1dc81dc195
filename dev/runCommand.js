const { PrerequisiteError } = require('./PrerequisiteError');

/**
 * Runs a command's main function. A missing prerequisite is printed without a stack trace.
 * @param {() => Promise<void>} main
 */
function runCommand(main) {
  main().catch((error) => {
    console.error(error instanceof PrerequisiteError ? error.message : error);
    process.exitCode = 1;
  });
}

module.exports = { runCommand };
