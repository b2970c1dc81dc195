import { useTranslation } from 'react-i18next';

import { getFieldLabel } from '../entities/labels';
import { useFormatters } from '../hooks/useFormatters';
import { SettingRow } from './SettingRow';

/**
 * Shows a currency as "USD ($)". It is locked without `onPress`.
 * @param {{ currencyCode: string | null, onPress?: () => void }} props
 */
export function CurrencyRow({ currencyCode, onPress }) {
  const { t } = useTranslation();
  const { getCurrencySymbol } = useFormatters();
  const symbol = currencyCode && getCurrencySymbol(currencyCode);
  const currencyName = symbol === currencyCode ? currencyCode : `${currencyCode} (${symbol})`;

  return (
    <SettingRow
      label={getFieldLabel('settings', 'currencyCode', t)}
      value={currencyName ?? t('common.notSet')}
      locked={!onPress}
      helpTopic="settings.currencyCode"
      onPress={onPress}
    />
  );
}
