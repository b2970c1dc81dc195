import { AppState } from 'react-native';

import { appState } from './appState';

function subscribeToAppState() {
  const subscription = { remove: jest.fn() };
  const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = appState.subscribe(listener);
  const [, emitState] = addEventListener.mock.lastCall;
  return { listener, emitState, subscription, unsubscribe };
}

test.each([
  ['active', true],
  ['background', false],
])('the state %s is reported as isForeground %s', (state, expected) => {
  const { listener, emitState } = subscribeToAppState();

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('the state under a system dialog is not reported', () => {
  const { listener, emitState } = subscribeToAppState();

  emitState('inactive');

  expect(listener).not.toHaveBeenCalled();
});

test('unsubscribing removes the native listener', () => {
  const { subscription, unsubscribe } = subscribeToAppState();

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
