import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getFieldLabel, getOptionLabel } from '../entities/labels';
import { useDeviceLocale } from '../hooks/useDeviceLocale';
import { LOCALES } from '../locales';
import { resolveLanguage } from '../locales/i18n';
import { OptionSheet } from './OptionSheet';
import { SettingRow } from './SettingRow';

/**
 * The language setting. A `value` of null follows the device.
 * @param {{ value: string | null, onChange: (language: string | null) => void, locked?: boolean }} props
 */
export function LanguageRow({ value, onChange, locked }) {
  const { t } = useTranslation();
  const { languageCode } = useDeviceLocale();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = getFieldLabel('settings', 'language', t);
  const getLanguageName = (code) => getOptionLabel('settings', 'language', code, t);

  return (
    <>
      <SettingRow
        label={label}
        value={getLanguageName(resolveLanguage(value, languageCode))}
        locked={locked}
        helpTopic="settings.language"
        onPress={() => setIsSheetOpen(true)}
      />
      <OptionSheet
        visible={isSheetOpen}
        onDismiss={() => setIsSheetOpen(false)}
        title={label}
        helpTopic="settings.language"
        options={[null, ...Object.keys(LOCALES)].map((code) => ({
          value: code,
          label: getLanguageName(code),
        }))}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
