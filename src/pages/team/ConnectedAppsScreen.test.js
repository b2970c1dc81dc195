import { fireEvent, screen } from '@testing-library/react-native';

import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { createFakeAdapters, INITIAL_TIME } from '../../../test/fakes/createFakeAdapters';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { flushUpdates, pressButton, pressRadio, typeText } from '../../../test/recordScreens';
import { getRequestBodies } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';

const INVOICING = {
  id: 'token-invoicing',
  name: 'invoicing',
  access: 'readOnly',
  canWriteRelated: true,
  createdAt: INITIAL_TIME,
  lastUsedAt: INITIAL_TIME,
};

async function renderConnectedApps(handlers) {
  const adapters = createFakeAdapters({ shareText: jest.fn(async () => {}) });
  const client = await createTestWorkspace({ adapters });
  Object.assign(client.http.handlers, {
    'GET /app-tokens': () => ({ data: { appTokens: [INVOICING] } }),
    'POST /app-tokens': ({ body }) => ({ data: { ...body, token: 'rga_secret' } }),
    ...handlers,
  });
  renderScreen('ConnectedApps', { client });
  await flushUpdates();
  return client;
}

async function openFilledForm() {
  await pressButton('Connect an app');
  await typeText('App name', 'webshop');
}

test.each([
  ['No connected apps', () => ({ data: { appTokens: [] } })],
  ['Only for admins', () => createErrorResponse(403, 'forbidden')],
  ['This didn’t load', () => createErrorResponse(500, 'internal_error')],
  ['This needs a connection', undefined],
])('the state "%s" replaces the list', async (expectedTitle, handler) => {
  await renderConnectedApps({ 'GET /app-tokens': handler });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('a row shows the last use', async () => {
  await renderConnectedApps();

  expect(screen.getByText('Last used 9 Jan 2027, 10:15')).toBeOnTheScreen();
});

test('a token is created with the chosen permissions', async () => {
  const { http } = await renderConnectedApps();
  await openFilledForm();

  await pressRadio(/^Read and write/);
  fireEvent.press(screen.getByRole('switch'));
  await pressButton('Create token');

  expect(getRequestBodies(http, 'POST /app-tokens')).toEqual([
    { name: 'webshop', access: 'readWrite', canWriteRelated: true },
  ]);
});

test('write access in a centralized workspace comes with a warning', async () => {
  await renderConnectedApps();
  await openFilledForm();

  await pressRadio(/^Read and write/);

  expect(screen.getByText(/kept but flagged/)).toBeOnTheScreen();
});

test('a new token can be shared', async () => {
  const { adapters } = await renderConnectedApps();
  await openFilledForm();
  await pressButton('Create token');

  await pressButton('Copy or share token');

  expect(adapters.shareText).toHaveBeenCalledWith('rga_secret');
});

test('a token is revoked after a confirmation', async () => {
  await renderConnectedApps({ 'DELETE /app-tokens/token-invoicing': () => ({ status: 204 }) });

  await pressButton(/invoicing/);
  await pressButton('Revoke access');
  await pressButton('Revoke');

  expect(screen.getByText('Access revoked for invoicing')).toBeOnTheScreen();
});
