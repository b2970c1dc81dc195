import { screen } from '@testing-library/react-native';

import { createSignInResponse, DANA } from '../../../test/createTestSessionClient';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { pressButton, typeText } from '../../../test/recordScreens';
import { getRequestBodies, renderApp } from '../../../test/renderApp';

const VERIFY_ROUTE = 'POST /auth/magic/verify';

async function requestPasswordReset(handlers) {
  const app = await renderApp({
    'POST /auth/magic': () => ({ status: 202 }),
    [VERIFY_ROUTE]: () => createSignInResponse(),
    ...handlers,
  });
  await typeText('E-mail', DANA.email);
  await pressButton('Forgot password?');
  await pressButton('Send link and code');
  return app;
}

describe('the code', () => {
  test('is verified as soon as a paste completes it', async () => {
    const { http } = await requestPasswordReset();

    await typeText('Sign-in code', ' 042 917 ');

    expect(getRequestBodies(http, VERIFY_ROUTE)).toMatchObject([{ code: '042917' }]);
  });

  test('is not sent while incomplete', async () => {
    const { http } = await requestPasswordReset();

    await typeText('Sign-in code', '0429');
    await pressButton('Continue');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits');
    expect(getRequestBodies(http, VERIFY_ROUTE)).toEqual([]);
  });

  test('is replaced by a paste after a wrong one', async () => {
    await requestPasswordReset({ [VERIFY_ROUTE]: () => createErrorResponse(401, 'invalid_token') });
    await typeText('Sign-in code', '042917');

    await typeText('Sign-in code', '042917583106');

    expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('583106');
  });

  test('shows an inline error when wrong', async () => {
    await requestPasswordReset({ [VERIFY_ROUTE]: () => createErrorResponse(401, 'invalid_token') });

    await typeText('Sign-in code', '042917');

    expect(screen.getByRole('alert')).toHaveTextContent(/wrong or has expired/);
  });
});

describe('sending again', () => {
  test('is not offered at first', async () => {
    await requestPasswordReset();

    expect(screen.getByText('You can send it again in 30 seconds')).toBeOnTheScreen();
  });

  test('requests a second mail after the delay', async () => {
    const { adapters, http } = await requestPasswordReset();
    adapters.clock.advanceTime(30_000);
    await screen.findByRole('button', { name: 'Send again' }, { timeout: 5000 });

    await pressButton('Send again');

    expect(getRequestBodies(http, 'POST /auth/magic')).toHaveLength(2);
  });
});

describe('the new password', () => {
  async function submitPassword(password, response) {
    await requestPasswordReset({ 'POST /auth/password': () => response });
    await typeText('Sign-in code', '042917');
    await typeText('New password', password);
    await pressButton('Save password');
  }

  test('leads to Home once saved', async () => {
    await submitPassword('kiln river ochre', { status: 204 });

    expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  });

  test('is refused when too short', async () => {
    await submitPassword('kiln', { status: 204 });

    expect(screen.getByRole('alert')).toHaveTextContent('Use at least 8 characters');
  });

  test('needs a new link once the reset window has passed', async () => {
    await submitPassword('kiln river ochre', createErrorResponse(403, 'wrong_password'));

    expect(screen.getByRole('alert')).toHaveTextContent(/ask for a new link/);
  });

  test('can be skipped', async () => {
    await requestPasswordReset();
    await typeText('Sign-in code', '042917');

    await pressButton('Not now');

    expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
  });
});
