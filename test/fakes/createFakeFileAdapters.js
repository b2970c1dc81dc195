import { createFakeFiles } from './createFakeFiles';

/**
 * Returns the content of a file that the fake manipulator can decode.
 * @param {{ width: number, height: number }} properties
 * @param {Uint8Array} [header] the first bytes of a real format
 */
export function createImageContent(properties, header = new Uint8Array()) {
  return Buffer.concat([header, Buffer.from(`\n${JSON.stringify(properties)}`)]);
}

/** Renders nothing: find it with `UNSAFE_getByType` to read `uri` or call its callbacks. */
function FakePdfViewer() {
  return null;
}

/**
 * The adapters that handle files. A picker returns `documentPicker.nextFile` or
 * `imagePicker.nextPhoto` (`{ content, name?, mimeType? }`), and is cancelled while that is `null`.
 * `sharing.sharedFiles` and `printer.printJobs` record the calls.
 */
export function createFakeFileAdapters() {
  const files = createFakeFiles();

  function createPickedFile(source) {
    if (!source) return null;
    const { content, name = null, mimeType = null } = source;
    return { uri: files.createTemporaryFile(content), name, mimeType };
  }

  const documentPicker = {
    nextFile: null,
    pickFile: async () => createPickedFile(documentPicker.nextFile),
  };
  const imagePicker = {
    nextPhoto: null,
    pendingPhoto: null,
    hasCameraPermission: true,
    pickPhoto: async () => createPickedFile(imagePicker.nextPhoto),
    takePhoto: async () => createPickedFile(imagePicker.nextPhoto),
    requestCameraPermission: async () => imagePicker.hasCameraPermission,
    async getPendingPhoto() {
      const photo = createPickedFile(imagePicker.pendingPhoto);
      imagePicker.pendingPhoto = null;
      return photo;
    },
  };
  const imageManipulator = {
    async getDimensions(uri) {
      const { width, height } = JSON.parse(files.readText(uri).split('\n').at(-1));
      return { width, height };
    },
    encodeImage: async (_uri, output) => files.createTemporaryFile(createImageContent(output)),
  };
  const sharing = {
    sharedFiles: [],
    async shareFile({ uri, fileName, mimeType }) {
      sharing.sharedFiles.push({ fileName, mimeType, text: files.readText(uri) });
    },
  };
  const printer = {
    printJobs: [],
    async printToFile(options) {
      printer.printJobs.push(options);
      return files.createTemporaryFile(`%PDF ${options.html}`);
    },
  };

  return {
    files,
    documentPicker,
    imagePicker,
    imageManipulator,
    sharing,
    printer,
    PdfViewer: FakePdfViewer,
  };
}
