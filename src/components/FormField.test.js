import { fireEvent, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { pressButton } from '../../test/recordScreens';
import { renderScreen } from '../../test/renderScreen';
import { FormField } from './FormField';
import { SelectField } from './SelectField';

describe('FormField', () => {
  test('shows its error instead of its hint', () => {
    renderScreen(<FormField label="Code" value="c001" hint="Unique" error="Code already in use" />);

    expect(screen.getByRole('alert')).toHaveTextContent('Code already in use');
    expect(screen.queryByText('Unique')).toBeNull();
  });

  test('announces its error to screen readers', () => {
    renderScreen(<FormField label="Rate" error="Must be between 0 and 100" />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Must be between 0 and 100',
    );
  });

  test('offers the action of its error', async () => {
    const onPress = jest.fn();
    renderScreen(
      <FormField
        label="Code"
        error="Code already in use"
        errorAction={{ label: 'Use C249', onPress }}
      />,
    );

    await pressButton('Use C249');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('shows its placeholder only once the label has moved out of the way', () => {
    renderScreen(<FormField label="Hex" placeholder="#RRGGBB" />);
    expect(screen.queryByPlaceholderText('#RRGGBB')).toBeNull();

    fireEvent(screen.getByLabelText('Hex'), 'focus');

    expect(screen.getByPlaceholderText('#RRGGBB')).toBeOnTheScreen();
  });

  test('forwards its ref to the text input', () => {
    const ref = createRef();

    renderScreen(<FormField ref={ref} label="City" value="York" />);

    expect(ref.current.props.value).toBe('York');
  });
});

describe('SelectField', () => {
  test.each([
    ['Retail', 'Category: Retail'],
    [undefined, 'Category: Not set'],
  ])('with the value %s is named "%s"', (value, expectedName) => {
    renderScreen(<SelectField label="Category" value={value} onPress={jest.fn()} />);

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  });

  test('does not open its picker when its "?" is pressed', async () => {
    const onPress = jest.fn();
    renderScreen(<SelectField label="Applies to" helpTopic="raise.appliesTo" onPress={onPress} />);

    await pressButton('Help: Applies to');

    expect(onPress).not.toHaveBeenCalled();
  });
});
