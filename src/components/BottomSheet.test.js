import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { renderScreen } from '../../test/renderScreen';
import { AppText } from './AppText';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function SheetScreen() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <BottomSheet
        visible={isOpen}
        title="Choose a color"
        helpTopic="help.offline"
        onDismiss={() => setIsOpen(false)}
      >
        <AppText>Azure</AppText>
      </BottomSheet>
    </>
  );
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

function openSheet() {
  const result = renderScreen(<SheetScreen />);
  pressButton('Open');
  return result;
}

function dragSheet(translationY) {
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.ACTIVE },
      { state: State.END, translationY, velocityY: 0 },
    ]),
  );
}

test('an open sheet shows its content', () => {
  openSheet();

  expect(screen.getByText('Azure')).toBeOnTheScreen();
});

test('an open sheet hides its screen from screen readers', () => {
  openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

test('an open sheet moves screen-reader focus to its title', async () => {
  const { focusedViews } = openSheet().adapters.screenReader;

  await waitFor(() => expect(focusedViews).toHaveLength(1));

  expect(focusedViews[0].props.children).toBe('Choose a color');
});

test.each([
  ['close button', 'Close'],
  ['scrim', 'Dismiss'],
])('the %s closes the sheet', (_control, label) => {
  openSheet();

  pressButton(label);

  expect(screen.queryByText('Azure', { includeHiddenElements: true })).toBeNull();
});

test('Android back closes the sheet', () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  openSheet();
  const [, handleBackPress] = addEventListener.mock.lastCall;

  act(() => void handleBackPress());

  expect(screen.queryByText('Azure')).toBeNull();
});

test('a long drag closes the sheet', () => {
  openSheet();

  dragSheet(200);

  expect(screen.queryByText('Azure')).toBeNull();
});

test('a short drag leaves the sheet open', () => {
  openSheet();

  dragSheet(30);

  expect(screen.getByText('Azure')).toBeOnTheScreen();
});

test('help opens above a sheet', () => {
  openSheet();

  pressButton('Help: Working offline');

  expect(screen.getByRole('heading', { name: 'Working offline' })).toBeOnTheScreen();
  expect(screen.queryByText('Azure')).toBeNull();
});

test('closing help returns to the sheet below it', () => {
  openSheet();
  pressButton('Help: Working offline');

  pressButton('Close');

  expect(screen.getByText('Azure')).toBeOnTheScreen();
});

test('a sheet is closed while another screen is focused', () => {
  const { navigation } = openSheet();

  act(() => navigation.navigate('Help'));

  expect(screen.queryByText('Azure', { includeHiddenElements: true })).toBeNull();
});

test('a sheet reopens when its screen regains focus', () => {
  const { navigation } = openSheet();
  act(() => navigation.navigate('Help'));

  act(() => navigation.goBack());

  expect(screen.getByText('Azure')).toBeOnTheScreen();
});

test('an open sheet disables the back swipe', () => {
  const { navigation } = openSheet();

  expect(navigation.getCurrentOptions().gestureEnabled).toBe(false);
});

test('closing the sheet enables the back swipe again', () => {
  const { navigation } = openSheet();

  pressButton('Close');

  expect(navigation.getCurrentOptions().gestureEnabled).toBe(true);
});
