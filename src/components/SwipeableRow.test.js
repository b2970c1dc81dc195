import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { ListRow } from './ListRow';
import { SwipeableRow } from './SwipeableRow';

function renderRow() {
  const onPress = jest.fn();
  const onDelete = jest.fn();
  renderScreen(
    <SwipeableRow
      action={{ name: 'delete', label: 'Delete', icon: 'trash-can-outline', onPress: onDelete }}
      onPress={onPress}
    >
      {(rowProps) => <ListRow title="Acorn Hardware" {...rowProps} />}
    </SwipeableRow>,
  );
  return { onPress, onDelete, row: screen.getByRole('button', { name: 'Acorn Hardware' }) };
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
