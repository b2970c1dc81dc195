import { digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

import { files } from './files';

// expo-file-system runs on its own in-memory native module.
jest.unmock('expo-file-system');
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digest: jest.fn(),
  randomUUID: require('node:crypto').randomUUID,
}));

const FILE_URL = 'https://registra.example/files/key';

function createCacheFile(text) {
  const file = new File(Paths.cache, 'picked.pdf');
  file.write(text);
  return file;
}

afterEach(() => jest.restoreAllMocks());

test('copies into a new subdirectory of the document directory', async () => {
  await files.copy(createCacheFile('survey').uri, 'copied/a/1.bin');

  expect(await new File(Paths.document, 'copied/a/1.bin').text()).toBe('survey');
});

test('a move replaces the destination and removes the source', async () => {
  await files.move(createCacheFile('old').uri, 'moved/1.bin');
  const source = createCacheFile('new');

  await files.move(source.uri, 'moved/1.bin');

  expect(await new File(await files.getUri('moved/1.bin')).text()).toBe('new');
  expect(source.exists).toBe(false);
});

test('a file in a removed directory has no URI', async () => {
  await files.copy(createCacheFile('survey').uri, 'removed/1.bin');

  await files.removeDirectory('removed');

  expect(await files.getUri('removed/1.bin')).toBeNull();
});

test('removing a directory that does not exist succeeds', async () => {
  await expect(files.removeDirectory('missing')).resolves.toBeUndefined();
});

test('reads the size and the content', async () => {
  const { uri } = createCacheFile('abc');

  expect(await files.getSize(uri)).toBe(3);
  expect([...(await files.readBytes(uri))]).toEqual([97, 98, 99]);
  expect(await files.readBase64(uri)).toBe('YWJj');
});

test('hashes the content with SHA-256', async () => {
  const file = createCacheFile('abc');

  await files.computeSha256(file.uri);

  expect(digest).toHaveBeenCalledWith('SHA-256', await file.bytes());
});

test('a copy for sharing has the given name', async () => {
  const uri = await files.copyForSharing(createCacheFile('survey').uri, 'Site survey.pdf');

  expect(new File(uri).name).toBe('Site survey.pdf');
});

test('shared files can be removed', async () => {
  const file = new File(await files.writeForSharing('code,name', 'Customers.csv'));
  expect(await file.text()).toBe('code,name');

  await files.removeSharedFiles();

  expect(file.exists).toBe(false);
});

test('a form part has the type that Android requires', async () => {
  expect(await files.createFormPart('file:///1.bin')).toEqual({
    uri: 'file:///1.bin',
    name: 'file',
    type: 'application/octet-stream',
  });
});

test('a download goes to the cache with its headers, and reports the bytes written', async () => {
  const downloadFile = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue();
  const options = { headers: { Authorization: 'Bearer token' }, onProgress: jest.fn() };

  const uri = await files.download(FILE_URL, options);

  const [url, , { headers, onProgress }] = downloadFile.mock.calls[0];
  onProgress({ bytesWritten: 300, totalBytes: 900 });
  expect({ url, headers }).toEqual({ url: FILE_URL, headers: options.headers });
  expect(uri).toContain(Paths.cache.uri);
  expect(options.onProgress).toHaveBeenCalledWith(300);
});

test.each([
  ['Unable to download a file: response has status: 404', 404],
  ['Unable to download a file: response has status 401', 401],
  ['Unable to resolve host', undefined],
])('the download error "%s" has status %s', async (message, status) => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error(message));

  await expect(files.download(FILE_URL, {})).rejects.toMatchObject({ status });
});

test('a partial download is removed', async () => {
  const downloadFile = jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, file) => {
      file.write('half');
      throw new Error('Connection reset');
    });

  await expect(files.download(FILE_URL, {})).rejects.toThrow('Connection reset');

  expect(downloadFile.mock.calls[0][1].exists).toBe(false);
});
