import { AxiosError } from 'axios';

/**
 * Creates an axios adapter that answers from `handlers`, keyed like `'GET /sync/pull'`. A handler
 * gets `{ body, params }` and returns `{ status?, data }`. Any other request fails as offline.
 */
export function createFakeHttp() {
  const handlers = {};
  const requests = [];

  async function adapter(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const request = { route, body, params: config.params, headers: config.headers };
    requests.push(request);
    if (!handlers[route]) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

    const response = { status: 200, headers: {}, config, ...(await handlers[route](request)) };
    if (response.status >= 400) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  }

  return { adapter, handlers, requests };
}

export function createErrorResponse(status, code) {
  return { status, data: { error: { code, message: code } } };
}

export function createTimeoutError() {
  return new AxiosError('timeout exceeded', AxiosError.ETIMEDOUT);
}
