import { useController } from 'react-hook-form';

import { Card } from './Card';
import { RADIO_DIVIDER_INSET, RadioRow } from './RadioRow';

/**
 * A form's single choice, as a card of radio rows. Other props go to `Card`.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} props.name
 * @param {import('./OptionSheet').Option[]} props.options
 */
export function RadioField({ control, name, options, ...cardProps }) {
  const { value, onChange } = useController({ control, name }).field;

  return (
    <Card role="radiogroup" dividerInset={RADIO_DIVIDER_INSET} {...cardProps}>
      {options.map((option) => (
        <RadioRow
          key={option.value}
          {...option}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Card>
  );
}
