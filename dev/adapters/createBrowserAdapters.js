import { appState } from '../../src/platform/appState';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { haptics } from './haptics';
import { createLinks } from './links';
import { locale } from './locale';
import { network } from './network';
import { getPreviewSettings } from './previewSettings';
import { screenReader } from './screenReader';
import { secureStore } from './secureStore';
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
    deviceName: 'Browser preview',
    defaultServerUrl: getPreviewSettings().serverUrl,
    DateTimePicker: BrowserDateTimePicker,
  };
}
