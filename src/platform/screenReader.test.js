import { AccessibilityInfo } from 'react-native';

import { screenReader } from './screenReader';

test('focusing a view sends it the accessibility focus event', () => {
  const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent');
  const view = { nativeTag: 7 };

  screenReader.focusView(view);

  expect(sendEvent).toHaveBeenCalledWith(view, 'focus');
});
