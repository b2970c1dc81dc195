import { screen } from '@testing-library/react-native';

import { ALDER, ALDER_INVITATION, DANA } from '../../../test/createTestSessionClient';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { pressButton, typeText } from '../../../test/recordScreens';
import { createSignedInAdapters, renderApp } from '../../../test/renderApp';

const INVITED_ACCOUNT = { user: DANA, workspaces: [], invitations: [ALDER_INVITATION] };

async function acceptInvitation(response) {
  await renderApp(
    { [`POST /invitations/${ALDER_INVITATION.id}/accept`]: () => response },
    await createSignedInAdapters(INVITED_ACCOUNT),
  );
  await pressButton('Accept');
  await typeText('Your name', 'Dana W.');
  await pressButton('Join workspace');
}

test('accepting opens Home without Workspace setup', async () => {
  await acceptInvitation({ data: ALDER });

  expect(screen.getByRole('heading', { name: ALDER.name })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
});

test('a withdrawn invitation says so', async () => {
  await acceptInvitation(createErrorResponse(404, 'not_found'));

  expect(screen.getByRole('alert')).toHaveTextContent(/expired or was withdrawn/);
});

test('an invited user can set up a workspace instead', async () => {
  await renderApp({}, await createSignedInAdapters(INVITED_ACCOUNT));

  await pressButton('Set up my own workspace');

  expect(screen.getByLabelText('Company name')).toBeOnTheScreen();
});

test('an invitation sent after sign-in replaces Workspace setup', async () => {
  const adapters = await createSignedInAdapters({ workspaces: [] });

  await renderApp({ 'GET /account': () => ({ data: INVITED_ACCOUNT }) }, adapters);

  expect(await screen.findByText('Priya Nair invited you as an office user')).toBeOnTheScreen();
});
