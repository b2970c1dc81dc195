import { act, screen } from '@testing-library/react-native';

import { HARBOR } from '../../../test/createTestSessionClient';
import { createCustomer, updateRecord } from '../../../test/createTestWorkspace';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { flushUpdates, pressButton } from '../../../test/recordScreens';
import { createSignedInAdapters, renderApp } from '../../../test/renderApp';
import { createPdfDocument } from '../../services/files/createPdfDocument';

async function renderAccessLost({ errorCode = 'member_removed', prepare } = {}) {
  return renderApp(
    { 'GET /sync/pull': () => createErrorResponse(403, errorCode) },
    await createSignedInAdapters({}, prepare),
  );
}

async function restartOffline(adapters) {
  screen.unmount();
  await flushUpdates();
  await renderApp({ 'GET /sync/pull': undefined }, adapters);
}

const hasWorkspaceData = ({ storage }) =>
  storage.getNames().some((name) => name.includes(HARBOR.id));

test.each([
  ['member_removed', 'You’re no longer a member'],
  ['forbidden', 'No access to this workspace'],
])('%s shows "%s"', async (errorCode, expectedTitle) => {
  await renderAccessLost({ errorCode });

  expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
});

test('member_removed clears a synced workspace without a tap', async () => {
  const { adapters } = await renderAccessLost();

  expect(hasWorkspaceData(adapters)).toBe(false);
});

test('a cleared workspace is still reported after a restart', async () => {
  const { adapters } = await renderAccessLost();

  await restartOffline(adapters);

  expect(screen.getByText(/has been removed from this device/)).toBeOnTheScreen();
});

test('Continue leads on from a cleared workspace', async () => {
  await renderAccessLost();

  await pressButton('Continue');

  expect(screen.getByRole('heading', { name: 'Set up your workspace' })).toBeOnTheScreen();
});

test('the workspace stays locked after an offline restart', async () => {
  const { adapters } = await renderAccessLost({ prepare: createCustomer });

  await restartOffline(adapters);

  expect(screen.getByRole('heading', { name: 'You’re no longer a member' })).toBeOnTheScreen();
});

test('the workspace stays locked when the connection is lost', async () => {
  const { adapters, http } = await renderAccessLost({ prepare: createCustomer });
  delete http.handlers['GET /sync/pull'];

  act(() => adapters.network.setOnline(false));
  await flushUpdates();

  expect(screen.getByRole('heading', { name: 'You’re no longer a member' })).toBeOnTheScreen();
});

test('forbidden keeps a synced workspace on the device', async () => {
  const { adapters } = await renderAccessLost({ errorCode: 'forbidden' });

  expect(hasWorkspaceData(adapters)).toBe(true);
});

test('after forbidden, a synced workspace is removed with one tap', async () => {
  const { adapters } = await renderAccessLost({ errorCode: 'forbidden' });

  await pressButton('Remove from this device');

  expect(hasWorkspaceData(adapters)).toBe(false);
});

test('unsynced changes are not removed without a confirmation', async () => {
  const { adapters } = await renderAccessLost({ prepare: createCustomer });

  await pressButton('Remove from this device');

  expect(screen.getByText(/^1 change exists only on this device/)).toBeOnTheScreen();
  expect(hasWorkspaceData(adapters)).toBe(true);
});

test('unsynced changes are shared with their old and new values', async () => {
  const { adapters } = await renderAccessLost({
    async prepare(client) {
      await updateRecord(client, await createCustomer(client, { city: 'Leeds' }), { city: 'York' });
    },
  });

  await pressButton('Share 2 changes');

  expect(adapters.sharing.sharedFiles).toMatchObject([
    {
      fileName: 'Unsynced changes in Harbor & Pine.txt',
      text: expect.stringContaining('City: Leeds → York'),
    },
  ]);
});

test('a file that was never uploaded is shared', async () => {
  const { adapters } = await renderAccessLost({
    prepare: (client) =>
      createPdfDocument(client, {
        html: '<p>Rows</p>',
        paperSize: 'A4',
        title: 'Customer list',
        kind: 'report',
      }),
  });

  await pressButton('Share Customer list');

  expect(adapters.sharing.sharedFiles).toMatchObject([{ fileName: 'Customer list.pdf' }]);
});
