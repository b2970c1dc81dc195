// Drives the generic list and editor as a user does.
import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { renderScreen } from './renderScreen';

export function renderList(client, entityType) {
  return renderScreen('RecordList', { client, params: { entityType } });
}

/** Renders the editor of `record`, or of a new record when it has no `id`. */
export async function renderEditor(client, { entityType, id }) {
  const result = renderScreen('RecordEditor', { client, params: { entityType, id } });
  await flushUpdates();
  return result;
}

/** Waits for the form's asynchronous validation and the fake storage's writes. */
export function flushUpdates() {
  return act(async () => {});
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushUpdates();
}

export function pressButton(name, container = screen) {
  return pressElement(container.getByRole('button', { name }));
}

export function pressRadio(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function getSheet(title) {
  return within(screen.getAllByLabelText(title).find((element) => element.props.role === 'dialog'));
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushUpdates();
}

/** Opens the field or filter `buttonName`, and selects `optionName` in its sheet. */
export async function chooseOption(buttonName, optionName) {
  await pressButton(buttonName);
  await pressRadio(optionName);
}

export async function pickDate(client, buttonName, date) {
  await pressButton(buttonName);
  act(() => screen.UNSAFE_getByType(client.adapters.DateTimePicker).props.onConfirm(date));
  await flushUpdates();
}

/** Runs the accessibility action that stands for a row's swipe or long press. */
export async function runRowAction(rowName, actionName) {
  fireEvent(screen.getByRole('button', { name: rowName }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });
  await flushUpdates();
}

/** Returns the texts that match `pattern`, in screen order. */
export function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}
