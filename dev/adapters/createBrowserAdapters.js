import { appState } from '../../src/platform/appState';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { BrowserPdfViewer } from './BrowserPdfViewer';
import { createFiles } from './files';
import { haptics } from './haptics';
import { imageManipulator } from './imageManipulator';
import { createLinks } from './links';
import { locale } from './locale';
import { network } from './network';
import { documentPicker, imagePicker } from './pickers';
import { getPreviewSettings } from './previewSettings';
import { printer } from './printer';
import { screenReader } from './screenReader';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { createStorage } from './storage';

/** @returns {import('../../src/platform/createPhoneAdapters').Adapters} */
export function createBrowserAdapters() {
  return {
    createStorage,
    secureStore,
    clock: { now: () => Date.now() },
    createUuid: () => crypto.randomUUID(),
    createWebSocket: (url) => new WebSocket(url),
    network,
    appState,
    locale,
    links: createLinks(),
    haptics,
    screenReader,
    shareText: (text) => navigator.clipboard.writeText(text),
    deviceName: 'Browser preview',
    defaultServerUrl: getPreviewSettings().serverUrl,
    DateTimePicker: BrowserDateTimePicker,
    files: createFiles(),
    documentPicker,
    imagePicker,
    imageManipulator,
    sharing,
    printer,
    PdfViewer: BrowserPdfViewer,
  };
}
