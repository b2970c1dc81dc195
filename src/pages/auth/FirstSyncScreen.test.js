import { screen } from '@testing-library/react-native';

import { ALDER, HARBOR } from '../../../test/createTestSessionClient';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { pressButton } from '../../../test/recordScreens';
import { createSignedInAdapters, renderApp, respondToPull } from '../../../test/renderApp';

const PULL_ROUTE = 'GET /sync/pull';

test('progress is shown until the records have arrived', async () => {
  await renderApp({ [PULL_ROUTE]: () => new Promise(() => {}) }, await createSignedInAdapters());

  expect(screen.getByRole('progressbar', { name: 'Getting your lists' })).toBeOnTheScreen();
});

test('without a connection it says that the download needs one', async () => {
  await renderApp({ [PULL_ROUTE]: undefined }, await createSignedInAdapters());

  expect(screen.getByText(/^The first download needs a connection/)).toBeOnTheScreen();
});

test('a retry after a server error opens Home', async () => {
  const { http } = await renderApp(
    { [PULL_ROUTE]: () => createErrorResponse(503, 'service_unavailable') },
    await createSignedInAdapters(),
  );
  http.handlers[PULL_ROUTE] = respondToPull;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: 'Synced' })).toBeOnTheScreen();
});

test('a failed download offers the other workspaces', async () => {
  await renderApp(
    { [PULL_ROUTE]: undefined },
    await createSignedInAdapters({ workspaces: [HARBOR, ALDER] }),
  );

  await pressButton(/Alder Street Dental/);

  expect(screen.getByRole('heading', { name: ALDER.name })).toBeOnTheScreen();
});
