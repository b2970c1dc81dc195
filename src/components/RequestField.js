import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../utils/errorMessage';
import { validateRequestField } from '../utils/validateRequestField';
import { FormField } from './FormField';

/**
 * A text field of `useRequestForm`, validated by the server's limits. Other props go to `FormField`.
 * @param {object} props
 * @param {import('react-hook-form').Control} props.control
 * @param {string} props.name
 * @param {import('../utils/validateRequestField').TextLimits} props.limits
 * @param {string} [props.patternErrorCode]
 * @param {boolean} [props.keepsWhitespace] Validates the text as typed instead of trimmed.
 */
export function RequestField({
  control,
  name,
  limits,
  patternErrorCode,
  keepsWhitespace,
  ...fieldProps
}) {
  const { t } = useTranslation();

  const validate = (text) => {
    const error = validateRequestField(
      keepsWhitespace ? text : text.trim(),
      limits,
      patternErrorCode,
    );
    return error ? getErrorMessage(error, t) : true;
  };
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { validate } });

  return (
    <FormField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  );
}
