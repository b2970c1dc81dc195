import { act, screen } from '@testing-library/react-native';

import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { INITIAL_TIME } from '../../../test/fakes/createFakeAdapters';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { flushUpdates, pressButton, pressRadio, typeText } from '../../../test/recordScreens';
import { getRequestBodies } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';

const MARCUS = {
  userId: 'user-marcus',
  email: 'marcus@harborpine.example',
  displayName: 'Marcus Bell',
  role: 'user',
  joinedAt: INITIAL_TIME,
};
const INVITATION = {
  id: 'invitation-lena',
  email: 'lena@harborpine.example',
  role: 'user',
  invitedByName: 'Dana Whitfield',
  expiresAt: '2027-01-23T10:15:00.000Z',
};

async function renderTeam(handlers, role = 'admin') {
  const client = await createTestWorkspace({ role });
  const { id: userId, email } = client.session.user;
  const dana = { userId, email, displayName: 'Dana Whitfield', role, joinedAt: INITIAL_TIME };
  Object.assign(client.http.handlers, {
    'GET /members': () => ({ data: { members: [dana, MARCUS] } }),
    'GET /invitations': () => ({ data: { invitations: [INVITATION] } }),
    ...handlers,
  });
  renderScreen('Team', { client });
  await flushUpdates();
  return client;
}

describe('states', () => {
  test('a skeleton is shown while the members load', async () => {
    await renderTeam({ 'GET /members': () => new Promise(() => {}) });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  test('offline it says that it needs a connection', async () => {
    await renderTeam({ 'GET /members': undefined });

    expect(screen.getByText('This needs a connection')).toBeOnTheScreen();
  });

  test('the members load when the connection returns', async () => {
    const client = await renderTeam({ 'GET /members': undefined });
    act(() => client.syncStore.setState({ connection: 'offline' }));
    await flushUpdates();
    client.http.handlers['GET /members'] = () => ({ data: { members: [MARCUS] } });

    act(() => client.syncStore.setState({ connection: 'online' }));

    expect(await screen.findByText('Marcus Bell')).toBeOnTheScreen();
  });

  test('an office user sees the members without any action', async () => {
    await renderTeam({}, 'user');

    expect(screen.getByText('Marcus Bell')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Marcus Bell|Invite a colleague|lena@/ }),
    ).toBeNull();
  });
});

describe('invitations', () => {
  test('an invitation is sent with its role and the language', async () => {
    const { http } = await renderTeam({ 'POST /invitations': ({ body }) => ({ data: body }) });

    await pressButton('Invite a colleague');
    await typeText('E-mail', 'sam@harborpine.example');
    await pressRadio(/^Admin/);
    await pressButton('Send invitation');

    expect(getRequestBodies(http, 'POST /invitations')).toEqual([
      { email: 'sam@harborpine.example', role: 'admin', language: 'en' },
    ]);
  });

  test.each([
    [409, 'already_member', /already a member/],
    [503, 'service_unavailable', /couldn’t send the e-mail/],
  ])('a %s %s is explained in the sheet', async (status, code, expectedMessage) => {
    await renderTeam({ 'POST /invitations': () => createErrorResponse(status, code) });

    await pressButton('Invite a colleague');
    await typeText('E-mail', MARCUS.email);
    await pressButton('Send invitation');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('an invitation is withdrawn', async () => {
    await renderTeam({ 'DELETE /invitations/invitation-lena': () => ({ status: 204 }) });

    await pressButton(/lena@/);
    await pressButton(/^Withdraw/);

    expect(screen.getByText('Invitation withdrawn')).toBeOnTheScreen();
  });
});

describe('members', () => {
  test('a role is changed', async () => {
    const { http } = await renderTeam({ 'PATCH /members/user-marcus': () => ({ data: MARCUS }) });

    await pressButton(/Marcus Bell/);
    await pressRadio(/^Admin/);
    await pressButton('Save');

    expect(getRequestBodies(http, 'PATCH /members/user-marcus')).toEqual([{ role: 'admin' }]);
  });

  test('the sheet shows the role of the member that was opened last', async () => {
    await renderTeam();
    await pressButton(/Dana Whitfield/);
    await pressButton('Close');

    await pressButton(/Marcus Bell/);

    expect(screen.getByRole('radio', { name: /^Office user/ })).toBeChecked();
  });

  test('the last admin cannot be demoted', async () => {
    await renderTeam();

    await pressButton(/Dana Whitfield/);

    expect(screen.getByRole('radio', { name: /^Office user/ })).toBeDisabled();
  });

  test.each([
    ['succeeds', () => ({ status: 204 }), 'Marcus Bell was removed'],
    ['fails', undefined, 'Can’t reach the server'],
  ])('a removal that %s is reported', async (_outcome, handler, expectedMessage) => {
    await renderTeam({ 'DELETE /members/user-marcus': handler });

    await pressButton(/Marcus Bell/);
    await pressButton('Remove from workspace');
    await pressButton('Remove');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});
