import { data as currencies } from 'currency-codes';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/Card';
import { CurrencyRow } from '../../../components/CurrencyRow';
import { DistanceUnitRow } from '../../../components/DistanceUnitRow';
import { LanguageRow } from '../../../components/LanguageRow';
import { OptionSheet } from '../../../components/OptionSheet';
import { getFieldLabel } from '../../../entities/labels';
import { useDeviceLocale } from '../../../hooks/useDeviceLocale';
import { spacing } from '../../../styles/tokens';

// ISO 4217 lists metals and test codes under the pseudo-countries ZZ01 to ZZ11.
const CURRENCY_OPTIONS = currencies
  .filter(({ countries }) => !countries[0].startsWith('Zz'))
  .map(({ code, currency }) => ({ value: code, label: code, description: currency }));

/**
 * The `language` and `currencyCode` fields of Workspace setup, and the distance unit. The currency
 * is a choice only when the device's locale has none.
 * @param {{ control: import('react-hook-form').Control }} props
 */
export function RegionOptions({ control }) {
  const { t } = useTranslation();
  const hasDeviceCurrency = Boolean(useDeviceLocale().currencyCode);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const language = useController({ control, name: 'language' });
  const currency = useController({
    control,
    name: 'currencyCode',
    rules: { required: t('auth.setup.currencyRequired') },
  });

  return (
    <>
      <Card dividerInset={spacing.lg}>
        <LanguageRow value={language.field.value} onChange={language.field.onChange} />
        <CurrencyRow
          currencyCode={currency.field.value}
          onPress={hasDeviceCurrency ? undefined : () => setIsSheetOpen(true)}
        />
        <DistanceUnitRow />
      </Card>
      <OptionSheet
        visible={isSheetOpen}
        onDismiss={() => setIsSheetOpen(false)}
        title={getFieldLabel('settings', 'currencyCode', t)}
        subtitle={t('auth.setup.currencySubtitle')}
        helpTopic="settings.currencyCode"
        searchPlaceholder={t('auth.setup.searchCurrency')}
        options={CURRENCY_OPTIONS}
        value={currency.field.value}
        onSelect={currency.field.onChange}
      />
    </>
  );
}
