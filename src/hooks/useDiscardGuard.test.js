import { useNavigation } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '../../test/recordScreens';
import { renderScreen } from '../../test/renderScreen';
import { Button } from '../components/Button';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { useDiscardGuard } from './useDiscardGuard';

function GuardedForm({ isDirty }) {
  const navigation = useNavigation();
  const { dialogProps, disableGuard } = useDiscardGuard(isDirty);

  const saveForm = () => {
    disableGuard();
    navigation.goBack();
  };

  return (
    <>
      <Button label="Save" onPress={saveForm} />
      <ConfirmDialog {...dialogProps} />
    </>
  );
}

function leaveForm({ isDirty }) {
  const { navigation } = renderScreen(<GuardedForm isDirty={isDirty} />);
  act(() => navigation.goBack());
  return navigation;
}

test('a form without changes closes at once', () => {
  expect(leaveForm({ isDirty: false }).getCurrentRoute().name).toBe('Previous');
});

test('a form with changes asks for confirmation', () => {
  leaveForm({ isDirty: true });

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('"Keep editing" stays on the form', async () => {
  leaveForm({ isDirty: true });

  await pressButton('Keep editing');

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

test('"Discard" closes the form', async () => {
  const navigation = leaveForm({ isDirty: true });

  await pressButton('Discard');

  expect(navigation.getCurrentRoute().name).toBe('Previous');
});

test('a disabled guard lets a form with changes close', async () => {
  const { navigation } = renderScreen(<GuardedForm isDirty />);

  await pressButton('Save');

  expect(navigation.getCurrentRoute().name).toBe('Previous');
});
