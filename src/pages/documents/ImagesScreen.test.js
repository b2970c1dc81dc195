import { screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createRecord, createTestWorkspace } from '../../../test/createTestWorkspace';
import { addImage, computeFileKey, serveFile } from '../../../test/fileFixtures';
import { pressButton, runRowAction } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { receiveRecords } from '../../../test/serverResponses';

const findThumbnail = () => waitFor(() => screen.UNSAFE_getByType(Image));

test('a row shows the dimensions, the size and the upload state', async () => {
  const client = await createTestWorkspace();
  await addImage(client);

  renderScreen('Images', { client });
  await findThumbnail();

  expect(screen.getByRole('button', { name: /Logo/ })).toHaveTextContent(
    /600 × 150 · 1 KB.*Pending upload/,
  );
});

test("the thumbnail of another device's image is downloaded", async () => {
  const client = await createTestWorkspace();
  const file = { fileKey: computeFileKey('pixels'), width: 600, height: 150, sizeBytes: 6 };
  await receiveRecords(client, [{ entityType: 'image', name: 'Logo', ...file }]);
  serveFile(client, 'pixels');

  renderScreen('Images', { client });

  const { props } = await findThumbnail();
  expect(client.adapters.files.readText(props.source.uri)).toBe('pixels');
});

test('the empty list opens the image form', async () => {
  const { navigation } = renderScreen('Images', { client: await createTestWorkspace() });

  await pressButton('Add image');

  expect(navigation.getCurrentRoute().name).toBe('ImageEditor');
});

test("an invoice layout's logo cannot be deleted", async () => {
  const client = await createTestWorkspace();
  const { id: logoImageId } = await addImage(client);
  await createRecord(client, 'invoiceLayout', { name: 'Standard', paperSize: 'A4', logoImageId });
  renderScreen('Images', { client });
  await findThumbnail();

  await runRowAction(/Logo/, 'delete');

  expect(await screen.findByText('“Logo” is in use')).toBeOnTheScreen();
});
