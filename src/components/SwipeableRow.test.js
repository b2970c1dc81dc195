import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { ListRow } from './ListRow';
import { SwipeableRow } from './SwipeableRow';

function renderRow() {
  const onPress = jest.fn();
  const onDelete = jest.fn();
  const { adapters } = renderScreen(
    <SwipeableRow
      action={{ name: 'delete', label: 'Delete', icon: 'trash-can-outline', onPress: onDelete }}
      onPress={onPress}
    >
      {(rowProps) => <ListRow title="Acorn Hardware" {...rowProps} />}
    </SwipeableRow>,
  );
  const row = screen.getByRole('button', { name: 'Acorn Hardware' });
  return { adapters, onPress, onDelete, row };
}

test('a tap calls onPress', () => {
  const { row, onPress } = renderRow();

  fireEvent.press(row);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('the press that ends a swipe does not call onPress', () => {
  const { row, onPress } = renderRow();

  fireEvent(row, 'swipeableOpenStartDrag');
  fireEvent.press(row);

  expect(onPress).not.toHaveBeenCalled();
});

test('a swipe that opens the row gives haptic feedback', () => {
  const { adapters, row } = renderRow();

  fireEvent(row, 'swipeableWillOpen');

  expect(adapters.haptics.events).toEqual(['selection']);
});

test('the action button is hidden before a swipe', () => {
  renderRow();

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('the revealed button runs the action', () => {
  const { row, onDelete } = renderRow();
  fireEvent(row, 'swipeableOpenStartDrag');

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

  expect(onDelete).toHaveBeenCalledTimes(1);
});

test('the accessibility action runs the action', () => {
  const { row, onDelete } = renderRow();

  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  expect(onDelete).toHaveBeenCalledTimes(1);
});
