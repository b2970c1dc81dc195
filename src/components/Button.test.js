import { screen, userEvent } from '@testing-library/react-native';

import { renderScreen } from '../../test/renderScreen';
import { Button } from './Button';

test.each([
  [{}, 1],
  [{ loading: true }, 0],
  [{ disabled: true }, 0],
])('with the props %j, a tap calls onPress %i time(s)', async (props, expectedCallCount) => {
  const onPress = jest.fn();
  renderScreen(<Button label="Save" onPress={onPress} {...props} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
