import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics';

jest.mock('expo-haptics');

test.each([
  ['notifySuccess', 'success'],
  ['notifyError', 'error'],
])('%s plays the %s notification', (functionName, expectedType) => {
  haptics[functionName]();

  expect(notificationAsync).toHaveBeenLastCalledWith(expectedType);
});

test('notifySelection plays the selection feedback', () => {
  haptics.notifySelection();

  expect(selectionAsync).toHaveBeenCalled();
});
