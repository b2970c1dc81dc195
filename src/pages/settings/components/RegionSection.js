import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { CurrencyRow } from '../../../components/CurrencyRow';
import { DistanceUnitRow } from '../../../components/DistanceUnitRow';
import { LanguageRow } from '../../../components/LanguageRow';
import { useDeviceLocale } from '../../../hooks/useDeviceLocale';
import { useMembership } from '../../../hooks/useSync';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { useSaveSetting } from '../hooks/useSaveSetting';
import { AddressFormatSheet } from './AddressFormatSheet';
import { CurrencyNotice } from './CurrencyNotice';
import { OptionSettingRow } from './OptionSettingRow';
import { SettingsSection } from './SettingsSection';

/** @param {{ settings: import('../../../entities/types').EntityRecord }} props */
export function RegionSection({ settings }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isAdmin } = useMembership();
  const saveLanguage = useSaveSetting('language');
  const { currencyCode: deviceCurrencyCode } = useDeviceLocale();

  return (
    <>
      <SettingsSection title={t('settings.sections.region')}>
        <LanguageRow value={settings.language} locked={!isAdmin} onChange={saveLanguage} />
        <OptionSettingRow fieldName="addressFormat" Sheet={AddressFormatSheet} />
        <OptionSettingRow
          fieldName="paperSize"
          describeOption={(paperSize) => t(`settings.paperSize.${paperSize}`)}
        />
        <CurrencyRow currencyCode={deviceCurrencyCode} />
        <DistanceUnitRow />
      </SettingsSection>
      <AppText variant="bodySmall" color="textSecondary" style={styles.footnote}>
        {t('settings.regionFootnote')}
      </AppText>
      {deviceCurrencyCode !== settings.currencyCode && (
        <CurrencyNotice
          workspaceCurrencyCode={settings.currencyCode}
          deviceCurrencyCode={deviceCurrencyCode}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  footnote: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
}));
