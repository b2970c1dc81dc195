import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));

test('picks a library photo uncompressed, also one that is only in iCloud', async () => {
  const asset = { uri: 'file:///1.heic', fileName: 'IMG_1.HEIC', mimeType: 'image/heic' };
  launchImageLibraryAsync.mockResolvedValue({ assets: [asset] });

  const photo = await imagePicker.pickPhoto();

  expect(launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    quality: 1,
    shouldDownloadFromNetwork: true,
  });
  expect(photo).toEqual({ uri: 'file:///1.heic', name: 'IMG_1.HEIC', mimeType: 'image/heic' });
});

test('a camera photo may lack a name and a type', async () => {
  launchCameraAsync.mockResolvedValue({ assets: [{ uri: 'file:///1.jpg' }] });

  expect(await imagePicker.takePhoto()).toEqual({
    uri: 'file:///1.jpg',
    name: null,
    mimeType: null,
  });
});

test('returns null when the user cancels', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.takePhoto()).toBeNull();
});

test('reports a refused camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await imagePicker.requestCameraPermission()).toBe(false);
});

test('returns the photo of a destroyed activity', async () => {
  getPendingResultAsync.mockResolvedValue({ assets: [{ uri: 'file:///1.jpg' }] });

  expect(await imagePicker.getPendingPhoto()).toMatchObject({ uri: 'file:///1.jpg' });
});

test.each([null, { code: 'ERR_FAILED' }])('the pending result %j is no photo', async (result) => {
  getPendingResultAsync.mockResolvedValue(result);

  expect(await imagePicker.getPendingPhoto()).toBeNull();
});
