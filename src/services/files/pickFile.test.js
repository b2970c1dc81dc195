import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { MAX_FILE_SIZE_BYTES } from './fileSize';
import { pickFile, pickFileBytes } from './pickFile';

test("a picked file is read, and the picker's copy is removed", async () => {
  const adapters = createFakeAdapters();
  adapters.documentPicker.nextFile = { name: 'customers.csv', content: 'ab' };

  expect(await pickFileBytes(adapters)).toEqual({
    name: 'customers.csv',
    bytes: new Uint8Array([97, 98]),
  });
  expect(adapters.files.contents.size).toBe(0);
});

test('cancelling the picker returns null', async () => {
  expect(await pickFileBytes(createFakeAdapters())).toBeNull();
});

test('a file over 50 MB is not read', async () => {
  const adapters = createFakeAdapters();
  adapters.documentPicker.nextFile = { content: Buffer.alloc(MAX_FILE_SIZE_BYTES + 1) };

  await expect(pickFileBytes(adapters)).rejects.toMatchObject({ code: 'file_too_large' });
});

test('a device without a camera is reported as camera_unavailable', async () => {
  const adapters = createFakeAdapters();
  jest.spyOn(adapters.imagePicker, 'takePhoto').mockRejectedValue(new Error('No camera'));

  await expect(pickFile(adapters, { source: 'camera' })).rejects.toMatchObject({
    code: 'camera_unavailable',
  });
});
