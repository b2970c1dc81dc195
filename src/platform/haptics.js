import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

/** @type {import('./createPhoneAdapters').Adapters['haptics']} */
export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
  notifyError: () => notificationAsync(NotificationFeedbackType.Error),
  notifySelection: () => selectionAsync(),
};
