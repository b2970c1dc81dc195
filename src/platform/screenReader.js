import { AccessibilityInfo } from 'react-native';

/** @type {import('./createPhoneAdapters').Adapters['screenReader']} */
export const screenReader = {
  focusView: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
