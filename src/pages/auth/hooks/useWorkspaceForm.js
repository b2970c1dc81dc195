import { useTranslation } from 'react-i18next';

import { useDeviceLocale } from '../../../hooks/useDeviceLocale';
import { useRequestForm } from '../../../hooks/useRequestForm';
import { useSession, useSessionState } from '../../../hooks/useSession';
import { createWorkspace } from '../../../services/session/account';
import { selectSuggestedDisplayName } from '../../../stores/sessionStore';
import { getDefaultPaperSize } from '../../../utils/region';

/**
 * Manages the form that creates a workspace, with defaults from the device's locale.
 * @returns {ReturnType<typeof useRequestForm>}
 */
export function useWorkspaceForm() {
  const { t } = useTranslation();
  const session = useSession();
  const { currencyCode, regionCode } = useDeviceLocale();
  const displayName = useSessionState(selectSuggestedDisplayName);

  return useRequestForm({
    defaultValues: { name: '', displayName, mode: 'centralized', language: null, currencyCode },
    messagesByErrorCode: { forbidden: t('auth.setup.notAllowed') },
    onSubmit: (values) =>
      createWorkspace(session, {
        ...values,
        name: values.name.trim(),
        displayName: values.displayName.trim(),
        paperSize: getDefaultPaperSize(regionCode),
      }),
  });
}
