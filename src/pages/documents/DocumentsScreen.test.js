import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'react-native';

import { createCustomer, createTestWorkspace } from '../../../test/createTestWorkspace';
import { createImageContent } from '../../../test/fakes/createFakeFileAdapters';
import { addDocument, failUploads, receiveDocument } from '../../../test/fileFixtures';
import {
  chooseOption,
  flushUpdates,
  listTexts,
  pressButton,
  runRowAction,
  typeText,
} from '../../../test/recordScreens';
import { renderScreen } from '../../../test/renderScreen';
import { deleteRecord } from '../../services/deleteRecord';
import { listDocuments } from '../../services/files/listDocuments';

const PHOTO = { name: 'a1f3.jpg', content: createImageContent({ width: 4000, height: 3000 }) };

let client;

async function renderDocuments() {
  const result = renderScreen('Documents', { client });
  await flushUpdates();
  return result;
}

async function chooseSource(sourceName) {
  await renderDocuments();
  await pressButton('Upload a document');
  await pressButton(sourceName);
}

beforeEach(async () => {
  client = await createTestWorkspace();
});

describe('with documents', () => {
  const listTitles = () => listTexts(/^(Customer list|Site survey|Old contract)$/);

  beforeEach(async () => {
    const { id: customerId } = await createCustomer(client, { name: 'Úklid Novák' });
    await receiveDocument(client, { title: 'Old contract', createdAt: '2026-11-12T12:00:00.000Z' });
    await receiveDocument(client, { title: 'Customer list', kind: 'report' });
    await receiveDocument(client, {
      customerId,
      sizeBytes: 421_888,
      createdAt: '2027-01-07T12:00:00.000Z',
    });
    await renderDocuments();
  });

  test('a row shows the type, size, date and customer', () => {
    expect(screen.getByRole('button', { name: /Site survey/ })).toHaveTextContent(
      /PDF upload · 412 KB · 7 Jan.*Úklid Novák/,
    );
  });

  test('sections run from today back', () => {
    expect(listTexts(/^(Today|Earlier this week|November 2026)$/)).toEqual([
      'Today',
      'Earlier this week',
      'November 2026',
    ]);
  });

  test("search finds a document by its customer's name", async () => {
    await typeText('Search title or customer', 'novak');

    expect(listTitles()).toEqual(['Site survey']);
  });

  test.each([
    ['Generated', ['Customer list']],
    ['Uploaded', ['Site survey', 'Old contract']],
  ])('the %s filter narrows the list', async (filterName, expectedTitles) => {
    await pressButton(filterName);

    expect(listTitles()).toEqual(expectedTitles);
  });

  test('the customer filter can show the documents without one', async () => {
    await chooseOption('Customer', 'No customer');

    expect(listTitles()).toEqual(['Customer list', 'Old contract']);
  });

  test('a search without matches can be cleared', async () => {
    await typeText('Search title or customer', 'lease');

    await pressButton('Show all documents');

    expect(listTitles()).toHaveLength(3);
  });

  test('Undo brings back a deleted document', async () => {
    await runRowAction(/Site survey/, 'delete');
    expect(listTitles()).not.toContain('Site survey');

    await pressButton('Undo');

    expect(listTitles()).toContain('Site survey');
  });

  describe('renaming', () => {
    beforeEach(async () => {
      await runRowAction(/Site survey/, 'menu');
      await pressButton('Rename');
    });

    test('saves the new title', async () => {
      await typeText('Title', 'Roof survey');
      await pressButton('Save');

      expect(await screen.findByRole('button', { name: /Roof survey/ })).toBeVisible();
    });

    test('refuses an empty title', async () => {
      await typeText('Title', ' ');
      await pressButton('Save');

      expect(await screen.findByText('Required')).toBeOnTheScreen();
    });

    test('keeps the typed title when the save fails', async () => {
      client.adapters.storage.failWrites();
      await typeText('Title', 'Roof survey');
      await pressButton('Save');

      expect(await screen.findByText(/Couldn’t save on this device/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Title')).toHaveDisplayValue('Roof survey');
    });

    test('asks before it discards a typed title', async () => {
      await typeText('Title', 'Roof survey');
      await pressButton('Close');

      expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    });
  });
});

test('a picked file is listed as pending at once', async () => {
  client.adapters.documentPicker.nextFile = { name: 'Lease.pdf', content: '%PDF' };

  await chooseSource(/Choose a file/);

  expect(screen.getByRole('button', { name: /Lease/ })).toHaveTextContent(/Pending upload/);
});

test('a camera photo is titled with the date and time', async () => {
  client.adapters.imagePicker.nextPhoto = PHOTO;
  await renderDocuments();
  await pressButton('Upload a document');

  fireEvent.press(screen.getByText('Take a photo'));
  await waitFor(() => screen.UNSAFE_getByType(Image));

  expect(screen.getByText(/^Photo 9 Jan 2027/)).toBeVisible();
});

test('cancelling the picker adds nothing', async () => {
  await chooseSource(/Choose a photo/);

  expect(screen.getByText('No documents yet')).toBeVisible();
});

test('a file error is shown in a toast', async () => {
  jest.spyOn(client.adapters.documentPicker, 'pickFile').mockRejectedValue(new Error('EACCES'));

  await chooseSource(/Choose a file/);

  expect(screen.getByText(/Couldn’t read this file/)).toBeOnTheScreen();
});

test('a file over 50 MB is refused and not kept', async () => {
  client.adapters.documentPicker.nextFile = { name: 'Tour.mp4', content: Buffer.alloc(52_428_801) };

  await chooseSource(/Choose a file/);

  expect(screen.getByText(/larger than 50 MB/)).toBeOnTheScreen();
  expect(client.adapters.files.contents.size).toBe(0);
});

describe('when the camera permission is refused', () => {
  beforeEach(async () => {
    client.adapters.imagePicker.hasCameraPermission = false;
    await chooseSource(/Take a photo/);
  });

  test('a file can be picked instead', async () => {
    client.adapters.documentPicker.nextFile = { name: 'Lease.pdf', content: '%PDF' };

    await pressButton('Pick a file instead');

    expect(listDocuments(client)).toMatchObject([{ title: 'Lease' }]);
  });

  test('the device settings can be opened', async () => {
    await pressButton('Open device settings');

    expect(client.adapters.links.openSettingsCount).toBe(1);
  });
});

test('the menu of a failed upload tries again', async () => {
  await addDocument(client);
  await failUploads(client);
  await renderDocuments();

  await runRowAction(/Upload failed/, 'menu');
  await pressButton(/Try again/);

  expect(screen.getByText('Pending upload')).toBeVisible();
});

test('a document whose customer is deleted is restored without one', async () => {
  const customer = await createCustomer(client);
  await deleteRecord(client, await addDocument(client, { customerId: customer.id }));
  await deleteRecord(client, customer);
  await renderDocuments();

  await pressButton('Deleted');
  await runRowAction(/Site survey/, 'restore');

  expect(listDocuments(client)).toMatchObject([{ title: 'Site survey', customerId: null }]);
});

test('Home saves the photo of an activity that Android destroyed', async () => {
  client.adapters.imagePicker.pendingPhoto = PHOTO;

  renderScreen('Home', { client });

  expect(await screen.findByText(/added to Documents/)).toBeOnTheScreen();
  expect(listDocuments(client)).toMatchObject([{ mimeType: 'image/jpeg' }]);
});
