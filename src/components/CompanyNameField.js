import { useTranslation } from 'react-i18next';

import fieldLimits from '../api/generated/fieldLimits.json';
import { RequestField } from './RequestField';

/** The `name` field of a workspace. Other props go to `RequestField`. */
export function CompanyNameField(fieldProps) {
  const { t } = useTranslation();
  return (
    <RequestField
      name="name"
      label={t('auth.companyName')}
      helpTopic="auth.companyName"
      limits={fieldLimits.CreateWorkspaceRequest.name}
      autoCapitalize="words"
      autoComplete="organization"
      {...fieldProps}
    />
  );
}
