import { createTestSessionClient, restartSession } from '../../../test/createTestSessionClient';
import { changeServer, parseServerUrl } from './serverAddress';

test.each([
  ['registra.harborpine.example', 'https://registra.harborpine.example'],
  [' HTTPS://Registra.Example:443/ ', 'https://registra.example'],
  ['http://127.0.0.1:8080/', 'http://127.0.0.1:8080'],
  ['https://harborpine.example/registra/', 'https://harborpine.example/registra'],
])('%s is normalized to %s', (text, expected) => {
  expect(parseServerUrl(text)).toBe(expected);
});

test.each([
  '',
  'harbor pine',
  'ftp://registra.example',
  'dana@harborpine.example',
  'https://registra.example:99999',
  'https://registra.example?token=1',
])('"%s" is not a server address', (text) => {
  expect(parseServerUrl(text)).toBeNull();
});

test('a changed address survives a restart', async () => {
  const session = await createTestSessionClient();
  session.http.handlers['GET /health'] = () => ({ data: {} });

  await changeServer(session, 'https://registra.example');

  const { serverUrl } = (await restartSession(session)).store.getState();
  expect(serverUrl).toBe('https://registra.example');
});

test('an address that does not answer is not stored', async () => {
  const session = await createTestSessionClient();

  await expect(changeServer(session, 'https://registra.example')).rejects.toMatchObject({
    code: 'offline',
  });

  expect(session.store.getState().serverUrl).toBe(session.adapters.defaultServerUrl);
});
