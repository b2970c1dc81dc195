import { createFakeStorage } from '../../test/fakes/createFakeStorage';
import { createJsonStorage } from './jsonStorage';

test('more keys than one native call accepts are written and read back', async () => {
  const storage = createJsonStorage(createFakeStorage().createStorage('test'));
  const numbers = Array.from({ length: 2500 }, (_, index) => index);

  await storage.write(numbers.map((number) => [`key${number}`, number]));

  expect(await storage.read(numbers.map((number) => `key${number}`))).toEqual(numbers);
});

test('a read waits for an earlier slow write', async () => {
  const nativeStorage = createFakeStorage().createStorage('test');
  const storage = createJsonStorage({
    ...nativeStorage,
    setMany: (values) => new Promise(setImmediate).then(() => nativeStorage.setMany(values)),
  });

  storage.write([['city', 'York']]);

  expect(await storage.read(['city'])).toEqual(['York']);
});

test('a failed write does not block the next one', async () => {
  const device = createFakeStorage();
  const storage = createJsonStorage(device.createStorage('test'));
  device.failWrites({ count: 1 });
  await expect(storage.write([['city', 'Leeds']])).rejects.toThrow('Storage write failed');

  await storage.write([['city', 'York']]);

  expect(await storage.read(['city'])).toEqual(['York']);
});
