import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { SwitchRow } from './SwitchRow';

test('a tap reports the opposite value', async () => {
  const onChange = jest.fn();
  renderScreen(<SwitchRow label="Paid" checked onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Paid', checked: true }));

  expect(onChange).toHaveBeenCalledWith(false);
});

test('a locked switch ignores a tap', async () => {
  const onChange = jest.fn();
  renderScreen(<SwitchRow label="Paid" checked locked onChange={onChange} />);

  await userEvent.press(screen.getByRole('switch', { name: 'Paid' }));

  expect(onChange).not.toHaveBeenCalled();
});
