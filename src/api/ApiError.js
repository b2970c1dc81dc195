/** A failed call. `code` is the server's error code, or `offline`, `timeout` or `invalid_response`. */
export class ApiError extends Error {
  /** @param {{ code: string, message: string, status?: number, field?: string, retryAfterSeconds?: number }} details */
  constructor({ code, message, status, field, retryAfterSeconds }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.field = field;
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
