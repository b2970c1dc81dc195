import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { AndroidDateTimePicker } from './AndroidDateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  mode: 'date',
  value: new Date(2027, 0, 9),
  confirmLabel: 'Klaar',
  cancelLabel: 'Annuleren',
};

function getDialogOptions() {
  return DateTimePickerAndroid.open.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test("mounting opens the dialog with the value and the app's button labels", () => {
  render(<AndroidDateTimePicker {...PROPS} />);

  expect(getDialogOptions()).toMatchObject({
    mode: 'date',
    value: new Date(2027, 0, 9),
    positiveButton: { label: 'Klaar' },
    negativeButton: { label: 'Annuleren' },
  });
});

test('a render with new callbacks does not reopen the dialog', () => {
  render(<AndroidDateTimePicker {...PROPS} onConfirm={jest.fn()} />);

  screen.rerender(<AndroidDateTimePicker {...PROPS} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('the chosen date reaches the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(<AndroidDateTimePicker {...PROPS} onConfirm={jest.fn()} />);
  screen.rerender(<AndroidDateTimePicker {...PROPS} onConfirm={onConfirm} />);

  getDialogOptions().onValueChange({}, new Date(2027, 3, 19));

  expect(onConfirm).toHaveBeenCalledWith(new Date(2027, 3, 19));
});

test('cancelling the dialog calls onDismiss', () => {
  const onDismiss = jest.fn();
  render(<AndroidDateTimePicker {...PROPS} onDismiss={onDismiss} />);

  getDialogOptions().onDismiss();

  expect(onDismiss).toHaveBeenCalled();
});

test('unmounting closes the dialog', () => {
  render(<AndroidDateTimePicker {...PROPS} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
