function openFileChooser(mimeTypes) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: mimeTypes.join(','),
    hidden: true,
  });
  return new Promise((resolve) => {
    function handleResult() {
      const [file] = input.files;
      input.remove();
      if (!file) resolve(null);
      else
        resolve({ uri: URL.createObjectURL(file), name: file.name, mimeType: file.type || null });
    }
    input.addEventListener('change', handleResult);
    input.addEventListener('cancel', handleResult);
    document.body.append(input);
    input.click();
  });
}

/** @type {typeof import('../../src/platform/documentPicker').documentPicker} */
export const documentPicker = {
  pickFile: ({ mimeTypes }) => openFileChooser(mimeTypes),
};

/**
 * The camera is a file chooser too. Block the camera in the site's settings to see a refusal.
 * @type {typeof import('../../src/platform/imagePicker').imagePicker}
 */
export const imagePicker = {
  pickPhoto: () => openFileChooser(['image/*']),
  async requestCameraPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },
  takePhoto: () => openFileChooser(['image/*']),
  getPendingPhoto: async () => null,
};
