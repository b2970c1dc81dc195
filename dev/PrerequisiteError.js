/** Something that the developer has to install or start. The message says what to do. */
class PrerequisiteError extends Error {
  name = 'PrerequisiteError';
}

module.exports = { PrerequisiteError };
