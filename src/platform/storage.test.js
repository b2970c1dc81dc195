import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: jest.fn((name) => ({ name })),
}));

test('a storage is the named database of AsyncStorage', () => {
  const storage = createStorage('workspace-1');

  expect(createAsyncStorage).toHaveBeenCalledWith('workspace-1');
  expect(createAsyncStorage).toHaveReturnedWith(storage);
});
