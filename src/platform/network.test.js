import { addNetworkStateListener } from 'expo-network';

import { network } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

function subscribeToNetwork() {
  const subscription = { remove: jest.fn() };
  addNetworkStateListener.mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return { listener, emitState, subscription, unsubscribe };
}

test('a lost connection is reported as offline', () => {
  const { listener, emitState } = subscribeToNetwork();

  emitState({ isConnected: false, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(false);
});

test('a network without internet access is reported as online', () => {
  const { listener, emitState } = subscribeToNetwork();

  emitState({ isConnected: true, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(true);
});

test('unsubscribing removes the native listener', () => {
  const { subscription, unsubscribe } = subscribeToNetwork();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
