import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getEntityDefinition, getFieldKind } from '../../../entities';
import { useFormatters } from '../../../hooks/useFormatters';
import { AppText } from '../../AppText';
import { FormField } from '../../FormField';

const INPUT_PROPS_BY_KIND = {
  text: {},
  suggestedText: {},
  multiline: { multiline: true, autoCorrect: true },
  code: { autoCapitalize: 'characters' },
  hex: { autoCapitalize: 'characters', placeholder: '#RRGGBB' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  percent: { inputMode: 'decimal' },
  money: { inputMode: 'decimal' },
  percentOrMoney: { inputMode: 'decimal' },
};

/**
 * A text or number field, with the keyboard of its kind.
 * @param {import('./types').FieldComponentProps} props
 */
export function TypedField({ form, field, onChange, ...fieldProps }) {
  const { control, entityType, fieldNavigation } = form;
  const { t } = useTranslation();
  const formatters = useFormatters();
  const kind = useWatch({ control, compute: (formValues) => getFieldKind(field, formValues) });
  const lastTypedField = getEntityDefinition(entityType).fields.findLast(
    (candidate) => candidate.kind in INPUT_PROPS_BY_KIND,
  );
  const enterKeyHint = field === lastTypedField ? 'done' : 'next';
  const returnKeyProps = kind !== 'multiline' && {
    enterKeyHint,
    // The button above an iOS number pad is otherwise labeled in English.
    inputAccessoryViewButtonLabel: t(`common.${enterKeyHint}`),
    submitBehavior: 'submit',
    onSubmitEditing: () => fieldNavigation.focusNextInput(field.name),
  };

  return (
    <FormField
      ref={(input) => fieldNavigation.registerInput(field.name, input)}
      // The values describe other people and companies, so the user's own autofill data never fits.
      autoComplete="off"
      autoCorrect={false}
      autoCapitalize={field.autoCapitalize}
      leading={
        kind === 'money' && (
          <AppText variant="input" color="textSecondary">
            {formatters.getCurrencySymbol()}
          </AppText>
        )
      }
      suffix={kind === 'percent' ? '%' : undefined}
      onChangeText={onChange}
      {...returnKeyProps}
      {...INPUT_PROPS_BY_KIND[kind]}
      {...fieldProps}
    />
  );
}
