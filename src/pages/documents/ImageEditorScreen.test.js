import { act, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { createImageContent } from '../../../test/fakes/createFakeFileAdapters';
import { acceptUploads, addImage, computeFileKey } from '../../../test/fileFixtures';
import { flushUpdates, pressButton, typeText } from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { listRecords } from '../../services/queryRecords';
import { runUploadCycle } from '../../sync/uploadCycle';
import { listUnfinishedUploads } from '../../sync/uploads';

let client;

async function renderImageEditor(params) {
  renderScreen('ImageEditor', { client, params });
  if (params?.id) await waitFor(() => screen.UNSAFE_getByType(Image));
  else await flushUpdates();
}

async function choosePicture(
  buttonName,
  content = createImageContent({ width: 4096, height: 1024 }),
) {
  client.adapters.documentPicker.nextFile = { name: 'letterhead.png', content };
  await pressButton(buttonName);
  await pressButton(/Choose a file/);
}

beforeEach(async () => {
  client = await createTestWorkspace();
});

test('a new image is named after its file and reduced to the image quality', async () => {
  await renderImageEditor();

  await choosePicture('Choose a picture');
  await pressButton('Save');

  expect(listRecords(client, 'image')).toMatchObject([
    { name: 'letterhead', width: 2048, height: 512 },
  ]);
});

test('choosing a picture keeps a typed name', async () => {
  await renderImageEditor();
  await typeText('Name (required)', 'Company logo');

  await choosePicture('Choose a picture');

  expect(screen.getByLabelText('Name (required)')).toHaveDisplayValue('Company logo');
});

test('an image without a picture is not saved', async () => {
  await renderImageEditor();
  await typeText('Name (required)', 'Company logo');

  await pressButton('Save');

  expect(screen.getByText('Choose a picture first')).toBeVisible();
  expect(listRecords(client, 'image')).toEqual([]);
});

test('a file that is not an image gets a toast', async () => {
  await renderImageEditor();

  await choosePicture('Choose a picture', 'plain text');

  expect(screen.getByText(/Couldn’t open this image/)).toBeOnTheScreen();
});

test('closing with a chosen picture asks first', async () => {
  await renderImageEditor();
  await choosePicture('Choose a picture');

  await pressButton('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('a picture is still there to save after a storage failure', async () => {
  await renderImageEditor();
  await choosePicture('Choose a picture');
  client.adapters.storage.failWrites({ count: 1 });
  await pressButton('Save');
  expect(screen.getByText('Not saved')).toBeVisible();

  await pressButton('Save');

  expect(listUnfinishedUploads(client)).toHaveLength(1);
});

test('replacing an uploaded picture queues the new file', async () => {
  const { id } = await addImage(client);
  acceptUploads(client);
  await runUploadCycle(client);
  await renderImageEditor({ id });

  await choosePicture('Replace');
  await pressButton('Save');

  expect(listRecords(client, 'image')).toMatchObject([
    { name: 'Logo', width: 2048, fileKey: null },
  ]);
  expect(listUnfinishedUploads(client)).toMatchObject([{ entityId: id }]);
});

test('a rename keeps the file key that arrived while the form was open', async () => {
  const { id } = await addImage(client, { content: 'logo' });
  await renderImageEditor({ id });
  acceptUploads(client);
  await act(() => runUploadCycle(client));

  await typeText('Name (required)', 'Company logo');
  await pressButton('Save');

  expect(listRecords(client, 'image')).toMatchObject([
    { name: 'Company logo', fileKey: computeFileKey('logo') },
  ]);
});
