import { screen } from '@testing-library/react-native';

import { HARBOR } from '../../../test/createTestSessionClient';
import { createCustomer, updateRecord } from '../../../test/createTestWorkspace';
import { createErrorResponse } from '../../../test/fakes/createFakeHttp';
import { pressButton } from '../../../test/recordScreens';
import { createSignedInAdapters, renderApp } from '../../../test/renderApp';
import { createPdfDocument } from '../../services/files/createPdfDocument';

async function renderAccessLost({ errorCode = 'member_removed', prepare } = {}) {
  return renderApp(
    { 'GET /sync/pull': () => createErrorResponse(403, errorCode) },
    await createSignedInAdapters({}, prepare),
  );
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

test('a synced workspace is removed with one tap', async () => {
  const { adapters } = await renderAccessLost();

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
