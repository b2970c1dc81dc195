import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';
import { Platform, Share } from 'react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';
import { appState } from './appState';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { haptics } from './haptics';
import { imageManipulator } from './imageManipulator';
import { imagePicker } from './imagePicker';
import { IosDateTimePicker } from './IosDateTimePicker';
import { links } from './links';
import { locale } from './locale';
import { network } from './network';
import { PdfViewer } from './PdfViewer';
import { printer } from './printer';
import { screenReader } from './screenReader';
import { secureStore } from './secureStore';
import { sharing } from './sharing';
import { createStorage } from './storage';

/**
 * @template Value
 * @typedef {(listener: (value: Value) => void) => () => void} Subscribe returns the function that
 *   unsubscribes
 */

/**
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {Date} value
 * @property {string} title
 * @property {string} confirmLabel
 * @property {string} cancelLabel
 * @property {(date: Date) => void} onConfirm
 * @property {() => void} onDismiss
 */

/**
 * Everything that the app needs from the device.
 * @typedef {object} Adapters
 * @property {typeof createStorage} createStorage
 * @property {{
 *   getItem: (key: string) => Promise<string | null>,
 *   setItem: (key: string, value: string) => Promise<void>,
 *   removeItem: (key: string) => Promise<void>,
 * }} secureStore
 * @property {{ now: () => number }} clock epoch milliseconds
 * @property {() => string} createUuid
 * @property {(url: string) => WebSocket} createWebSocket
 * @property {{ subscribe: Subscribe<boolean> }} network reports whether the device is online
 * @property {{ subscribe: Subscribe<boolean> }} appState reports whether the app is in the foreground
 * @property {typeof locale} locale
 * @property {{
 *   getInitialUrl: () => Promise<string | null>,
 *   subscribe: Subscribe<string>,
 *   openUrl: (url: string) => Promise<void>,
 *   openSettings: () => Promise<void>,
 * }} links
 * @property {{ notifySuccess: () => void, notifyError: () => void, notifySelection: () => void }} haptics
 * @property {{ focusView: (view: import('react-native').View) => void }} screenReader
 * @property {(text: string) => Promise<unknown>} shareText opens the share sheet, and writes no file
 * @property {string | null} deviceName
 * @property {string} defaultServerUrl empty when the build names no server
 * @property {import('react').ComponentType<DateTimePickerProps>} DateTimePicker open while mounted
 * @property {typeof files} files
 * @property {typeof documentPicker} documentPicker
 * @property {typeof imagePicker} imagePicker
 * @property {typeof imageManipulator} imageManipulator
 * @property {typeof sharing} sharing
 * @property {typeof printer} printer
 * @property {typeof PdfViewer} PdfViewer
 */

/** @returns {Adapters} */
export function createPhoneAdapters() {
  return {
    createStorage,
    secureStore,
    clock: { now: () => Date.now() },
    createUuid: () => randomUUID(),
    createWebSocket: (url) => new WebSocket(url),
    network,
    appState,
    locale,
    links,
    haptics,
    screenReader,
    shareText: (message) => Share.share({ message }),
    deviceName: modelName,
    defaultServerUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
    DateTimePicker: Platform.select({ android: AndroidDateTimePicker, ios: IosDateTimePicker }),
    files,
    documentPicker,
    imagePicker,
    imageManipulator,
    sharing,
    printer,
    PdfViewer,
  };
}
