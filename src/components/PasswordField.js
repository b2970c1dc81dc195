import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import fieldLimits from '../api/generated/fieldLimits.json';
import { IconButton } from './IconButton';
import { RequestField } from './RequestField';

const NEW_PASSWORD_LIMITS = fieldLimits.SetPasswordRequest.password;
const EXISTING_PASSWORD_LIMITS = { required: true, maxLength: NEW_PASSWORD_LIMITS.maxLength };

/**
 * A masked field with a button that reveals it. Other props go to `RequestField`.
 * @param {{ isNew?: boolean }} props `isNew` applies the rules for choosing a password.
 */
export function PasswordField({ isNew, ...fieldProps }) {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);

  return (
    <RequestField
      keepsWhitespace
      limits={isNew ? NEW_PASSWORD_LIMITS : EXISTING_PASSWORD_LIMITS}
      hint={isNew ? t('auth.newPasswordHint', NEW_PASSWORD_LIMITS) : undefined}
      helpTopic={isNew ? 'auth.newPassword' : 'auth.password'}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          size={22}
          label={t(isRevealed ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...fieldProps}
    />
  );
}
