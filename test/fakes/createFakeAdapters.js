import { randomUUID } from 'node:crypto';
import { useSyncExternalStore } from 'react';

import { createFakeFileAdapters } from './createFakeFileAdapters';
import { createFakeStorage } from './createFakeStorage';
import { createFakeWebSocket } from './createFakeWebSocket';

export const INITIAL_TIME = '2027-01-09T10:15:00.000Z';

export const DEVICE_LOCALES = {
  'en-GB': createDeviceLocale('en-GB', 'GBP', '.', ','),
  'en-US': { ...createDeviceLocale('en-US', 'USD', '.', ','), uses24hourClock: false },
  'de-DE': createDeviceLocale('de-DE', 'EUR', ',', '.'),
  'ja-JP': createDeviceLocale('ja-JP', 'JPY', '.', ','),
  'nl-NL': createDeviceLocale('nl-NL', 'EUR', ',', '.'),
  'pt-BR': createDeviceLocale('pt-BR', 'BRL', ',', '.'),
};

function createDeviceLocale(languageTag, currencyCode, decimalSeparator, digitGroupingSeparator) {
  const [languageCode, regionCode] = languageTag.split('-');
  return {
    languageTag,
    languageCode,
    regionCode,
    currencyCode,
    decimalSeparator,
    digitGroupingSeparator,
    timeZone: 'UTC',
    uses24hourClock: true,
  };
}

function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => listeners.forEach((listener) => listener(value)),
  };
}

function createFakeClock() {
  let timeMs = Date.parse(INITIAL_TIME);
  return {
    now: () => timeMs,
    /** @param {string | number} time RFC 3339 text or epoch milliseconds */
    setTime(time) {
      timeMs = new Date(time).getTime();
    },
    /** @param {number} durationMs */
    advanceTime(durationMs) {
      timeMs += durationMs;
    },
  };
}

function createFakeSecureStore() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid secure store key "${key}"`);
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
  };
}

function createFakeLocale() {
  const { subscribe, emit } = createEmitter();
  let deviceLocale = DEVICE_LOCALES['en-GB'];
  return {
    useDeviceLocale: () => useSyncExternalStore(subscribe, () => deviceLocale),
    /** @param {object} values an entry of `DEVICE_LOCALES`, or some of its properties */
    setDeviceLocale(values) {
      deviceLocale = { ...deviceLocale, ...values };
      emit();
    },
  };
}

function createFakeLinks() {
  const { subscribe, emit } = createEmitter();
  const links = {
    initialUrl: null,
    openedUrls: [],
    openSettingsCount: 0,
    subscribe,
    emitUrl: emit,
    getInitialUrl: async () => links.initialUrl,
    async openUrl(url) {
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.openSettingsCount += 1;
    },
  };
  return links;
}

function createFakeHaptics() {
  const events = [];
  return {
    events,
    notifySuccess: () => void events.push('success'),
    notifyError: () => void events.push('error'),
    notifySelection: () => void events.push('selection'),
  };
}

/** Renders nothing: find it with `UNSAFE_getByType` and call its `onConfirm` or `onDismiss` prop. */
function FakeDateTimePicker() {
  return null;
}

/**
 * Creates the adapters of one simulated device. Beyond the adapters' own functions, a test controls
 * it with `storage.failWrites`, `clock.setTime`, `clock.advanceTime`, `network.setOnline`,
 * `appState.setForeground`, `locale.setDeviceLocale`, `links.emitUrl` and `webSockets`.
 * @param {object} [overrides] adapters that replace the fakes
 */
export function createFakeAdapters(overrides = {}) {
  const storage = createFakeStorage();
  const network = createEmitter();
  const appState = createEmitter();
  const webSockets = [];
  const focusedViews = [];

  return {
    storage,
    createStorage: storage.createStorage,
    secureStore: createFakeSecureStore(),
    clock: createFakeClock(),
    createUuid: () => randomUUID(),
    webSockets,
    createWebSocket(url) {
      const socket = createFakeWebSocket(url);
      webSockets.push(socket);
      return socket;
    },
    network: { subscribe: network.subscribe, setOnline: network.emit },
    appState: { subscribe: appState.subscribe, setForeground: appState.emit },
    locale: createFakeLocale(),
    links: createFakeLinks(),
    haptics: createFakeHaptics(),
    screenReader: { focusedViews, focusView: (view) => void focusedViews.push(view) },
    shareText: async () => {},
    deviceName: 'Test phone',
    defaultServerUrl: 'http://127.0.0.1:8080',
    DateTimePicker: FakeDateTimePicker,
    ...createFakeFileAdapters(),
    ...overrides,
  };
}
