import { screen } from '@testing-library/react-native';

import { ALDER, DANA, HARBOR } from '../../../test/createTestSessionClient';
import { createCustomer } from '../../../test/createTestWorkspace';
import { INITIAL_TIME } from '../../../test/fakes/createFakeAdapters';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { pressButton, typeText } from '../../../test/recordScreens';
import { createSignedInAdapters, getRequestBodies, renderApp } from '../../../test/renderApp';

const TIMES = { createdAt: INITIAL_TIME, lastUsedAt: INITIAL_TIME };
const SESSIONS = [
  { id: 'session-phone', deviceName: 'Test phone', isCurrent: true, ...TIMES },
  { id: 'session-tablet', deviceName: 'iPad Air', isCurrent: false, ...TIMES },
];
const respondWithNoContent = () => ({ status: 204 });

async function renderAccount({ handlers, account, prepare } = {}) {
  const app = await renderApp(
    { 'GET /sessions': () => ({ data: { sessions: SESSIONS } }), ...handlers },
    await createSignedInAdapters({ workspaces: [HARBOR, ALDER], ...account }, prepare),
  );
  await pressButton('Settings');
  await pressButton('Account');
  return app;
}

describe('profile', () => {
  test('the display name is changed', async () => {
    const route = `PATCH /members/${DANA.id}`;
    const { http } = await renderAccount({ handlers: { [route]: respondWithNoContent } });

    await pressButton(/^Your name/);
    await typeText('Your name', 'Dana Hart');
    await pressButton('Save');

    expect(getRequestBodies(http, route)).toEqual([{ displayName: 'Dana Hart' }]);
  });

  test('a wrong current password is shown inline', async () => {
    await renderAccount({
      handlers: { 'POST /auth/password': () => createErrorResponse(403, 'wrong_password') },
    });

    await pressButton(/^Password/);
    await typeText('Current password', 'wrong password');
    await typeText('New password', 'kiln river ochre');
    await pressButton('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent('The current password is wrong');
  });

  test('a first password needs no current one', async () => {
    await renderAccount({
      account: { user: { ...DANA, hasPassword: false } },
      handlers: { 'POST /auth/password': respondWithNoContent },
    });

    await pressButton(/^Password/);
    await typeText('New password', 'kiln river ochre');
    await pressButton('Save password');

    expect(screen.getByText('Password saved')).toBeOnTheScreen();
  });

  test('a refused first password says to sign in with a new link', async () => {
    const error = { code: 'wrong_password', message: 'refused', field: 'currentPassword' };
    await renderAccount({
      account: { user: { ...DANA, hasPassword: false } },
      handlers: { 'POST /auth/password': () => ({ status: 403, data: { error } }) },
    });

    await pressButton(/^Password/);
    await typeText('New password', 'kiln river ochre');
    await pressButton('Save password');

    expect(screen.getByRole('alert')).toHaveTextContent(/sign out and tap “Forgot password\?”/);
  });

  test('offline the rows are locked, with the reason', async () => {
    await renderAccount({ handlers: { 'GET /sessions': undefined } });

    expect(screen.getByText('Account changes need a connection')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /^(Your name|Password|Company name|Leave)/ }),
    ).toBeNull();
  });
});

describe('workspaces', () => {
  test('a tap opens Home of another workspace', async () => {
    await renderAccount();

    await pressButton(/Alder Street Dental/);

    expect(screen.getByRole('heading', { name: ALDER.name })).toBeOnTheScreen();
  });

  test('a second workspace is created and opened', async () => {
    await renderAccount({
      account: { workspaces: [HARBOR] },
      handlers: { 'POST /workspaces': () => ({ data: ALDER }) },
    });

    await pressButton('New workspace');
    await typeText('Company name', ALDER.name);
    await pressButton('Create workspace');

    expect(screen.getByRole('heading', { name: ALDER.name })).toBeOnTheScreen();
  });

  test('an office user cannot rename the workspace', async () => {
    await renderAccount({ account: { workspaces: [ALDER] } });

    expect(screen.getByText('Company name')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Company name/ })).toBeNull();
  });

  test('the last admin cannot leave', async () => {
    const members = [{ userId: DANA.id, role: 'admin' }];

    await renderAccount({ handlers: { 'GET /members': () => ({ data: { members } }) } });

    expect(screen.getByText('You’re its only admin')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Leave workspace/ })).toBeNull();
  });

  test('leaving opens the next workspace', async () => {
    await renderAccount({ handlers: { [`DELETE /members/${DANA.id}`]: respondWithNoContent } });

    await pressButton('Leave workspace');
    await pressButton('Leave');

    expect(screen.getByRole('heading', { name: ALDER.name })).toBeOnTheScreen();
  });

  test('leaving with unsynced changes offers to share them', async () => {
    const { http } = await renderAccount({ prepare: createCustomer });
    http.handlers[`DELETE /members/${DANA.id}`] = () => {
      http.handlers['GET /sync/pull'] = () => createErrorResponse(403, 'member_removed');
      return { status: 204 };
    };

    await pressButton('Leave workspace');
    await pressButton('Leave');

    expect(screen.getByRole('button', { name: 'Share 1 change' })).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('another device is signed out after a confirmation', async () => {
    await renderAccount({ handlers: { 'DELETE /sessions/session-tablet': respondWithNoContent } });

    await pressButton(/iPad Air/);
    await pressButton('Sign out this device');

    expect(screen.getByText('iPad Air is signed out')).toBeOnTheScreen();
  });

  test('the confirmation counts the unsynced changes', async () => {
    await renderAccount({ prepare: createCustomer });

    await pressButton('Sign out');

    expect(screen.getByText('1 change hasn’t synced')).toBeOnTheScreen();
  });
});
