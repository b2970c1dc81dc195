import * as SecureStore from 'expo-secure-store';

import { secureStore } from './secureStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

test('a value is stored for this device only', async () => {
  await secureStore.setItem('token', 'abc');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'abc', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('a value is read by its key', async () => {
  SecureStore.getItemAsync.mockImplementation(async (key) => ({ token: 'abc' })[key]);

  await expect(secureStore.getItem('token')).resolves.toBe('abc');
});

test('a value is removed by its key', async () => {
  await secureStore.removeItem('token');

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', expect.anything());
});
