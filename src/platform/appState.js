import { AppState } from 'react-native';

/** @type {import('./createPhoneAdapters').Adapters['appState']} */
export const appState = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports 'inactive' under a system dialog or the app switcher, while the app still runs.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
