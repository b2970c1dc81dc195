import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

/** @typedef {import('./documentPicker').PickedFile} PickedFile */

/** At full quality, so that the image is compressed only once, by the manipulator. */
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

function convertResult(result) {
  if (!result?.assets) return null;
  const [{ uri, fileName, mimeType }] = result.assets;
  return { uri, name: fileName ?? null, mimeType: mimeType ?? null };
}

/** A function that returns a photo returns `null` when the user cancels. */
export const imagePicker = {
  /** @returns {Promise<PickedFile | null>} The system's picker needs no permission. */
  pickPhoto: async () =>
    convertResult(
      await launchImageLibraryAsync({ ...PICKER_OPTIONS, shouldDownloadFromNetwork: true }),
    ),
  /** @returns {Promise<boolean>} Whether it is granted. */
  requestCameraPermission: async () => (await requestCameraPermissionsAsync()).granted,
  /** @returns {Promise<PickedFile | null>} */
  takePhoto: async () => convertResult(await launchCameraAsync(PICKER_OPTIONS)),
  /** @returns {Promise<PickedFile | null>} A photo that arrived after Android destroyed the activity. */
  getPendingPhoto: async () => convertResult(await getPendingResultAsync()),
};
