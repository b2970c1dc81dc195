import 'react-native-gesture-handler/jestSetup';
import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { VirtualizedList } from 'react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Reanimated's mock finishes an animation at once. Calling back synchronously too keeps the
// resulting state update inside the `act` scope that started the animation.
jest.mock('react-native-worklets', () => ({
  ...require('react-native-worklets/src/mock'),
  scheduleOnRN: (callback, ...parameters) => callback(...parameters),
}));

// The text decoder takes a global `Buffer` as proof that `TextDecoder` is Node's, but here it is
// Expo's, which knows only UTF-8. Without `Buffer` it loads as it does on the phone.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const nodeBuffer = globalThis.Buffer;
  globalThis.Buffer = undefined;
  const decoderModule = jest.requireActual('@exodus/bytes/encoding-lite.js');
  globalThis.Buffer = nodeBuffer;
  return decoderModule;
});

// `App` loads the icon font before the first render. Screens rendered without it must not load it.
require('@react-native-vector-icons/common').setDynamicLoadingEnabled(false);

// VirtualizedList renders further rows from a timer, which may fire outside any `act` scope.
const { setState } = VirtualizedList.prototype;
VirtualizedList.prototype.setState = function setStateInAct(...parameters) {
  act(() => setState.apply(this, parameters));
};

// By default a query notifies its components from a timer, which fires after `act` has returned.
notifyManager.setScheduler((callback) => Promise.resolve().then(callback));
