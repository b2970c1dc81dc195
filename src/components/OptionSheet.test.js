import { fireEvent, screen } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { OptionSheet } from './OptionSheet';

const OPTIONS = [
  { value: null, label: 'No category' },
  { value: 'cafes', label: 'Cafés' },
  { value: 'retail', label: 'Retail', description: 'Shops' },
];

function renderSheet() {
  const callbacks = { onSelect: jest.fn(), onDismiss: jest.fn() };
  renderScreen(
    <OptionSheet
      visible
      title="Category"
      searchPlaceholder="Search"
      options={OPTIONS}
      value="cafes"
      {...callbacks}
    />,
  );
  return callbacks;
}

test('the current value is checked', () => {
  renderSheet();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent(/Cafés/);
});

test('a tap selects the option and dismisses the sheet', () => {
  const { onSelect, onDismiss } = renderSheet();

  fireEvent.press(screen.getByRole('radio', { name: 'No category' }));

  expect(onSelect).toHaveBeenCalledWith(null);
  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test.each([
  ['CAFES', /Cafés/],
  ['shop', /Retail/],
])('the query "%s" leaves only %s', (query, expectedLabel) => {
  renderSheet();

  fireEvent.changeText(screen.getByLabelText('Search'), query);

  expect(screen.getByRole('radio')).toHaveTextContent(expectedLabel);
});

test('a query without matches says so', () => {
  renderSheet();

  fireEvent.changeText(screen.getByLabelText('Search'), 'zoo');

  expect(screen.getByText(/Nothing matches “zoo”/)).toBeOnTheScreen();
});
