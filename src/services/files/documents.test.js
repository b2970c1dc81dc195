import { createTestWorkspace } from '../../../test/createTestWorkspace';
import { createImageContent } from '../../../test/fakes/createFakeFileAdapters';
import { addDocument, FILE_CONTENT } from '../../../test/fileFixtures';
import { listRecords } from '../queryRecords';
import { createPickedDocument } from './documents';
import { MAX_FILE_SIZE_BYTES } from './fileSize';
import { loadRecordFile } from './recordFiles';

const PHOTO = createImageContent({ width: 6000, height: 4500 });
const RGBA_PNG_HEADER = Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010806', 'hex');

function addPickedFile(client, { content, name = null, source = 'file' }) {
  const file = { uri: client.adapters.files.createTemporaryFile(content), name, mimeType: null };
  return createPickedDocument(client, file, { source, defaultTitle: 'Photo 9 Jan' });
}

async function readStoredText(client, document) {
  return client.adapters.files.readText(await loadRecordFile(client, document));
}

test('a picked file is saved at once, pending and without a file key', async () => {
  const client = await createTestWorkspace();

  const document = await addPickedFile(client, { content: FILE_CONTENT, name: 'Site survey.pdf' });

  expect(document).toMatchObject({
    title: 'Site survey',
    kind: 'upload',
    mimeType: 'application/pdf',
    sizeBytes: 11,
    fileKey: null,
    uploadState: 'pending',
  });
});

test("only the copy in the app's directory remains", async () => {
  const client = await createTestWorkspace();

  await addPickedFile(client, { content: PHOTO, name: 'Dock.jpg' });

  expect([...client.adapters.files.contents.keys()]).toEqual([
    expect.stringMatching(/^file:\/\/\/documents\//),
  ]);
});

test.each([
  ['low', { width: 1024, height: 768, quality: 0.5 }],
  ['medium', { width: 2048, height: 1536, quality: 0.7 }],
  ['high', { width: 4096, height: 3072, quality: 0.9 }],
])('a photo is compressed to %s quality', async (imageQuality, expectedOutput) => {
  const client = await createTestWorkspace({ settings: { imageQuality } });

  const document = await addPickedFile(client, { content: PHOTO, source: 'library' });

  expect(JSON.parse(await readStoredText(client, document))).toMatchObject(expectedOutput);
});

test('a HEIC file becomes a JPEG with the size of the result', async () => {
  const client = await createTestWorkspace();

  const document = await addPickedFile(client, { content: PHOTO, name: 'IMG_0042.HEIC' });

  expect(document).toMatchObject({
    title: 'IMG_0042',
    mimeType: 'image/jpeg',
    sizeBytes: (await readStoredText(client, document)).length,
  });
});

test('a transparent PNG stays a PNG', async () => {
  const client = await createTestWorkspace();
  const content = createImageContent({ width: 600, height: 150 }, RGBA_PNG_HEADER);

  const document = await addPickedFile(client, { content, name: 'logo.png' });

  expect(document.mimeType).toBe('image/png');
});

test('a photo from the camera gets the default title', async () => {
  const client = await createTestWorkspace();

  const document = await addPickedFile(client, {
    content: PHOTO,
    name: 'a1f3.jpg',
    source: 'camera',
  });

  expect(document.title).toBe('Photo 9 Jan');
});

test('a title that is too long is shortened', async () => {
  const document = await addDocument(await createTestWorkspace(), { title: 'a'.repeat(300) });

  expect(document.title).toHaveLength(254);
});

test('a file of exactly 50 MB is accepted', async () => {
  const content = Buffer.alloc(MAX_FILE_SIZE_BYTES);

  const document = await addDocument(await createTestWorkspace(), { content });

  expect(document.sizeBytes).toBe(52_428_800);
});

test.each([
  ['file_too_large', 'film.mp4', MAX_FILE_SIZE_BYTES + 1],
  ['file_empty', 'empty.pdf', 0],
  ['image_unreadable', 'broken.jpg', 10],
])('%s: %s is not saved', async (code, name, sizeBytes) => {
  const client = await createTestWorkspace();

  const result = addPickedFile(client, { name, content: Buffer.alloc(sizeBytes) });

  await expect(result).rejects.toMatchObject({ code });
  expect(listRecords(client, 'document')).toEqual([]);
});

test('a failed save leaves the source file and no upload', async () => {
  const client = await createTestWorkspace();
  client.adapters.storage.failWrites({ after: 1, count: 1 });

  await expect(addDocument(client)).rejects.toThrow();

  expect([...client.adapters.files.contents.keys()]).toEqual([expect.stringContaining('/cache/')]);
  expect(await client.fileStorage.readUploads()).toEqual([]);
});
