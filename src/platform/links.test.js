import { Linking } from 'react-native';

import { links } from './links';

const MAGIC_LINK = 'registra://auth/link?token=abc';

test('the link that launched the app is the initial URL', async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(MAGIC_LINK);

  await expect(links.getInitialUrl()).resolves.toBe(MAGIC_LINK);
});

test('a link that arrives while the app runs reaches the listener', () => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  const listener = jest.fn();
  links.subscribe(listener);
  const [, emitEvent] = addEventListener.mock.lastCall;

  emitEvent({ url: MAGIC_LINK });

  expect(listener).toHaveBeenCalledWith(MAGIC_LINK);
});

test('unsubscribing removes the native listener', () => {
  const subscription = { remove: jest.fn() };
  jest.spyOn(Linking, 'addEventListener').mockReturnValue(subscription);
  const unsubscribe = links.subscribe(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});

test('a URL is opened by the system', async () => {
  const openURL = jest.spyOn(Linking, 'openURL');

  await links.openUrl('tel:2075550142');

  expect(openURL).toHaveBeenCalledWith('tel:2075550142');
});

test("the app's page in the system settings is opened", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings');

  await links.openSettings();

  expect(openSettings).toHaveBeenCalled();
});
