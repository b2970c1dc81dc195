import { Linking } from 'react-native';

/** @type {import('./createPhoneAdapters').Adapters['links']} */
export const links = {
  getInitialUrl: () => Linking.getInitialURL(),
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
