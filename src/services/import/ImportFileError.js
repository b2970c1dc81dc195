/** A file that cannot be imported at all. Its text for the user is `import.fileErrors.<code>`. */
export class ImportFileError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {Record<string, number>} [params] The values of the text's placeholders.
   */
  constructor(code, message, params) {
    super(message);
    this.name = 'ImportFileError';
    this.code = code;
    this.params = params;
  }
}
