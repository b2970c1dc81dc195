import { useTranslation } from 'react-i18next';

import { getFieldLabel } from '../../../entities/labels';
import { useAdapters } from '../../../hooks/useAdapters';
import { useDeviceLocale } from '../../../hooks/useDeviceLocale';
import { useToast } from '../../../hooks/useToast';
import { useWorkspaceClient } from '../../../hooks/useWorkspaceClient';
import { resolveLanguage } from '../../../locales/i18n';
import { getSettings } from '../../../services/queryRecords';
import { saveSettings } from '../../../services/settings';
import { getSaveErrorMessage } from '../../../utils/errorMessage';

/**
 * @param {string} fieldName
 * @returns {(value: string | number | null) => Promise<void>} Saves the setting, and shows a toast
 *   with Undo or with the reason for a failure.
 */
export function useSaveSetting(fieldName) {
  const { t, i18n } = useTranslation();
  const { haptics } = useAdapters();
  const { languageCode } = useDeviceLocale();
  const client = useWorkspaceClient();
  const showToast = useToast();

  return async function saveSetting(value) {
    const previousValue = getSettings(client)[fieldName];
    if (value === previousValue) return;
    try {
      const { language } = await saveSettings(client, { [fieldName]: value });
      // The saved setting may be the language, which `t` does not follow until the next render.
      const translate = i18n.getFixedT(resolveLanguage(language, languageCode));
      showToast({
        message: translate('settings.saved', {
          label: getFieldLabel('settings', fieldName, translate),
        }),
        action: { label: translate('common.undo'), onPress: () => saveSetting(previousValue) },
      });
    } catch (error) {
      haptics.notifyError();
      showToast({ message: getSaveErrorMessage(error, t) });
    }
  };
}
