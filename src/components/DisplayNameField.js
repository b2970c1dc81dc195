import { useTranslation } from 'react-i18next';

import fieldLimits from '../api/generated/fieldLimits.json';
import { RequestField } from './RequestField';

/** The `displayName` field: the user's name in one workspace. Other props go to `RequestField`. */
export function DisplayNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <RequestField
      name="displayName"
      label={t('auth.displayName')}
      hint={t('auth.displayNameHint')}
      helpTopic="auth.displayName"
      limits={fieldLimits.CreateWorkspaceRequest.displayName}
      autoCapitalize="words"
      autoComplete="name"
      enterKeyHint="done"
      {...fieldProps}
    />
  );
}
