import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../test/recordScreens';
import { renderScreen } from '../../test/renderScreen';
import { useRequestForm } from '../hooks/useRequestForm';
import { CompanyNameField } from './CompanyNameField';
import { FormSheet } from './FormSheet';

function NameSheet({ onDismiss }) {
  const form = useRequestForm({ defaultValues: { name: 'Harbor' }, onSubmit: async () => {} });
  return (
    <FormSheet visible title="Rename" form={form} submitLabel="Save" onDismiss={onDismiss}>
      <CompanyNameField control={form.control} />
    </FormSheet>
  );
}

let onDismiss;
beforeEach(() => {
  onDismiss = jest.fn();
  renderScreen(<NameSheet onDismiss={onDismiss} />);
});

test('an unchanged form closes at once', async () => {
  await pressButton('Close');

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

describe('closing a changed form', () => {
  beforeEach(async () => {
    await typeText('Company name', 'Harbor & Pine');
    await pressButton('Close');
  });

  test('asks first', () => {
    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
    expect(onDismiss).not.toHaveBeenCalled();
  });

  test('"Keep editing" keeps the text', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Harbor & Pine');
  });

  test('"Discard" closes the sheet', async () => {
    await pressButton('Discard');

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });
});
