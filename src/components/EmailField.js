import { useTranslation } from 'react-i18next';

import fieldLimits from '../api/generated/fieldLimits.json';
import { RequestField } from './RequestField';

// The server applies one pattern to every address, and publishes it on the entities' fields.
const EMAIL_LIMITS = {
  ...fieldLimits.LoginRequest.email,
  pattern: fieldLimits.customer.email.pattern,
};

/** The `email` field of an account or an invitation. Other props go to `RequestField`. */
export function EmailField(fieldProps) {
  const { t } = useTranslation();
  return (
    <RequestField
      name="email"
      label={t('auth.email')}
      limits={EMAIL_LIMITS}
      patternErrorCode="invalid_email"
      inputMode="email"
      autoCapitalize="none"
      autoComplete="email"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
