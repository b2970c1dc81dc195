import {
  createErrorResponse,
  createFakeHttp,
  createTimeoutError,
} from '../../test/fakes/createFakeHttp';
import { createApiClient } from './apiClient';

function requestAccount(handler) {
  const http = createFakeHttp();
  http.handlers['GET /account'] = handler;
  const api = createApiClient({ serverUrl: 'http://127.0.0.1', token: 'abc', workspaceId: 'w1' });
  return api.get('/account', { adapter: http.adapter });
}

test('a request carries the token and the workspace id', async () => {
  const { data } = await requestAccount(({ headers }) => ({ data: { ...headers } }));

  expect(data).toMatchObject({ Authorization: 'Bearer abc', 'X-Workspace-Id': 'w1' });
});

test('an error body becomes an error with its code and status', async () => {
  const request = requestAccount(() => createErrorResponse(403, 'member_removed'));

  await expect(request).rejects.toMatchObject({ code: 'member_removed', status: 403 });
});

test('a failed connection counts as offline', async () => {
  await expect(requestAccount(undefined)).rejects.toMatchObject({ code: 'offline' });
});

test('a timeout has its own code', async () => {
  const request = requestAccount(() => Promise.reject(createTimeoutError()));

  await expect(request).rejects.toMatchObject({ code: 'timeout' });
});

test.each([200, 401, 502])('an HTML page with status %i counts as offline', async (status) => {
  const request = requestAccount(() => ({ status, data: '<html>Hotel Wi-Fi</html>' }));

  await expect(request).rejects.toMatchObject({ code: 'offline' });
});
