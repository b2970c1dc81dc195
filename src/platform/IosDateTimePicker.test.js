import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { IosDateTimePicker } from './IosDateTimePicker';

function renderPicker() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  renderScreen(
    <IosDateTimePicker
      mode="date"
      value={new Date(2027, 0, 9)}
      title="Date"
      confirmLabel="Done"
      cancelLabel="Cancel"
      {...callbacks}
    />,
  );
  return callbacks;
}

function selectDate(date) {
  fireEvent(screen.UNSAFE_getByType(NativeDateTimePicker), 'valueChange', {}, date);
}

test('turning the wheels confirms nothing', () => {
  const { onConfirm } = renderPicker();

  selectDate(new Date(2027, 3, 19));

  expect(onConfirm).not.toHaveBeenCalled();
});

test('the confirm button passes on the selected date', () => {
  const { onConfirm } = renderPicker();
  selectDate(new Date(2027, 3, 19));

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 3, 19));
});

test('the cancel button dismisses the picker', () => {
  const { onDismiss } = renderPicker();

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

  expect(onDismiss).toHaveBeenCalled();
});
