/** A failed file operation. Its message for the user is `errors.<code>`. */
export class FileError extends Error {
  /**
   * @param {string} code
   * @param {string} message
   * @param {{ cause?: unknown, params?: object }} [options] `params` are interpolated into the user's message.
   */
  constructor(code, message, options) {
    super(message, options);
    this.name = 'FileError';
    this.code = code;
    this.params = options?.params;
  }
}

/**
 * Runs `operation`, and converts an adapter's error to a `FileError` with `code`.
 *
 * @template T
 * @param {string} code
 * @param {() => Promise<T>} operation
 * @returns {Promise<T>}
 */
export async function runFileOperation(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw error instanceof FileError ? error : new FileError(code, error.message, { cause: error });
  }
}
