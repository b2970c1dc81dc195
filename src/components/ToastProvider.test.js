import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { renderScreen } from '../../test/renderScreen';
import { useToast } from '../hooks/useToast';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function ToastButton({ toast }) {
  const showToast = useToast();
  return <Button label="Show" onPress={() => showToast(toast)} />;
}

function ToastAndSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ToastButton toast={{ message: 'Saved' }} />
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet visible={isOpen} title="Filters" onDismiss={() => setIsOpen(false)} />
    </>
  );
}

function renderToast(toast) {
  const result = renderScreen(<ToastButton toast={toast} />);
  fireEvent.press(screen.getByText('Show'));
  return result;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast is announced to screen readers', () => {
  renderToast({ message: 'Customer saved' });

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Customer saved');
});

test('a toast disappears after four seconds', () => {
  renderToast({ message: 'Saved' });

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast with an action stays longer', () => {
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress: jest.fn() } });

  act(() => jest.advanceTimersByTime(7000));

  expect(screen.getByText('Deleted')).toBeOnTheScreen();
});

test('the action runs once and removes the toast', () => {
  const onPress = jest.fn();
  renderToast({ message: 'Deleted', action: { label: 'Undo', onPress } });

  fireEvent.press(screen.getByText('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Deleted')).toBeNull();
});

test('a toast outlives the screen that showed it', () => {
  const { navigation } = renderToast({ message: 'Saved' });

  act(() => navigation.goBack());

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});

test('opening a sheet removes the toast', () => {
  renderScreen(<ToastAndSheet />);
  fireEvent.press(screen.getByText('Show'));

  fireEvent.press(screen.getByText('Open'));

  expect(screen.queryByText('Saved', { includeHiddenElements: true })).toBeNull();
});
