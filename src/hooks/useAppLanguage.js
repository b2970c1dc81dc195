import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveLanguage } from '../locales/i18n';
import { useDeviceLocale } from './useDeviceLocale';

/**
 * Keeps the app's text in `settingsLanguage`, or in the device's language without one.
 * @param {string | null | undefined} settingsLanguage
 */
export function useAppLanguage(settingsLanguage) {
  const { i18n } = useTranslation();
  const { languageCode } = useDeviceLocale();
  const language = resolveLanguage(settingsLanguage, languageCode);

  useEffect(() => {
    if (i18n.language !== language) i18n.changeLanguage(language);
  }, [i18n, language]);
}
