import { act, screen } from '@testing-library/react-native';

import { createSignInResponse, DANA } from '../../../test/createTestSessionClient';
import { createCustomer } from '../../../test/createTestWorkspace';
import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { flushUpdates, pressButton, typeText } from '../../../test/recordScreens';
import { createSignedInAdapters, getRequestBodies, renderApp } from '../../../test/renderApp';

const LINK = 'registra://sign-in?token=link-token';

async function submitCredentials(email = DANA.email) {
  await typeText('E-mail', email);
  await typeText('Password', 'correct horse');
  await pressButton('Sign in');
}

async function receiveLink(adapters) {
  act(() => adapters.links.emitUrl(LINK));
  await flushUpdates();
}

describe('with a password', () => {
  test('correct credentials open Home', async () => {
    await renderApp({ 'POST /auth/login': () => createSignInResponse() });

    await submitCredentials();

    expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  });

  test.each([
    [401, 'invalid_credentials', 'Wrong e-mail or password'],
    [429, 'rate_limited', 'Too many attempts. Try again in a few minutes.'],
  ])('a %s %s is shown inline', async (status, code, expectedMessage) => {
    await renderApp({ 'POST /auth/login': () => createErrorResponse(status, code) });

    await submitCredentials();

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('an unreachable server is named', async () => {
    await renderApp();

    await submitCredentials();

    expect(screen.getByRole('alert')).toHaveTextContent('Can’t reach the server');
  });

  test('a malformed address is refused without a request', async () => {
    const { http } = await renderApp();

    await submitCredentials('dana@harborpine');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a valid e-mail address');
    expect(http.requests).toEqual([]);
  });

  test('the password can be revealed', async () => {
    await renderApp();

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
  });
});

describe('with a magic link', () => {
  test('a link that starts the app opens Home', async () => {
    const adapters = createFakeAdapters();
    adapters.links.initialUrl = LINK;

    await renderApp({ 'POST /auth/magic/verify': () => createSignInResponse() }, adapters);

    expect(await screen.findByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  });

  test('an expired link says so', async () => {
    const { adapters } = await renderApp({
      'POST /auth/magic/verify': () => createErrorResponse(401, 'invalid_token'),
    });

    await receiveLink(adapters);

    expect(screen.getByRole('alert')).toHaveTextContent(/expired or was already used/);
  });

  test('a link that arrives twice is verified once', async () => {
    const { adapters, http } = await renderApp({
      'POST /auth/magic/verify': () => new Promise(() => {}),
    });

    await receiveLink(adapters);
    await receiveLink(adapters);

    expect(screen.getByText('Signing you in…')).toBeOnTheScreen();
    expect(getRequestBodies(http, 'POST /auth/magic/verify')).toHaveLength(1);
  });

  test('a link does not replace a session', async () => {
    const { adapters, http } = await renderApp({}, await createSignedInAdapters());

    await receiveLink(adapters);

    expect(screen.getByText(/already signed in as dana@/)).toBeOnTheScreen();
    expect(getRequestBodies(http, 'POST /auth/magic/verify')).toEqual([]);
  });
});

describe('the server address', () => {
  test('a build without one asks for it first', async () => {
    await renderApp({}, createFakeAdapters({ defaultServerUrl: '' }));

    await submitCredentials();

    expect(screen.getByLabelText('Server address')).toBeOnTheScreen();
  });

  test('a reachable one is adopted', async () => {
    await renderApp({ 'GET /health': () => ({ data: {} }) });
    await pressButton(/^Server:/);

    await typeText('Server address', 'Registra.HarborPine.example/');
    await pressButton('Use this server');

    expect(screen.getByText('Server: registra.harborpine.example')).toBeOnTheScreen();
  });

  test.each([
    ['harbor pine', 'Enter an address like registra.example.com'],
    ['registra.harborpine.example', 'Can’t reach the server'],
  ])('"%s" is refused with "%s"', async (address, expectedMessage) => {
    await renderApp();
    await pressButton(/^Server:/);

    await typeText('Server address', address);
    await pressButton('Use this server');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });
});

test('an expired session opens Sign-in with the address and the number of kept changes', async () => {
  const adapters = await createSignedInAdapters({}, createCustomer);

  await renderApp({ 'GET /sync/pull': () => createErrorResponse(401, 'unauthorized') }, adapters);

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(DANA.email);
  expect(screen.getByText(/^1 change is kept on this device/)).toBeOnTheScreen();
});
