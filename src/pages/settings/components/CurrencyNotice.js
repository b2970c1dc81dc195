import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '../../../components/ConfirmDialog';
import { Notice } from '../../../components/Notice';
import { useAuditQuery } from '../../../hooks/useAuditQuery';
import { useMembership } from '../../../hooks/useSync';
import { hasStoredAmounts } from '../../../services/storedAmounts';
import { useSaveSetting } from '../hooks/useSaveSetting';

/**
 * Says which currency amounts are in. Until the first amount is stored, an admin can adopt the
 * device's currency from here.
 * @param {{ workspaceCurrencyCode: string, deviceCurrencyCode: string | null }} props
 */
export function CurrencyNotice({ workspaceCurrencyCode, deviceCurrencyCode }) {
  const { t } = useTranslation();
  const { isAdmin } = useMembership();
  // Amounts are assumed while the check runs, and when it fails.
  const { data: hasAmounts = true } = useAuditQuery(hasStoredAmounts);
  const saveCurrency = useSaveSetting('currencyCode');
  const [isConfirming, setIsConfirming] = useState(false);
  const codes = { workspaceCurrency: workspaceCurrencyCode, deviceCurrency: deviceCurrencyCode };
  const canAdopt = isAdmin && !hasAmounts && Boolean(deviceCurrencyCode);
  const adoptLabel = t('settings.currency.adopt', codes);

  const adoptCurrency = () => {
    setIsConfirming(false);
    saveCurrency(deviceCurrencyCode);
  };

  return (
    <>
      <Notice
        icon="cash-multiple"
        title={t('settings.currency.title', codes)}
        message={t(canAdopt ? 'settings.currency.noAmounts' : 'settings.currency.neverConverted')}
        action={canAdopt && { label: adoptLabel, onPress: () => setIsConfirming(true) }}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="cash-multiple"
        title={t('settings.currency.confirmTitle', codes)}
        message={t('settings.currency.confirmMessage', codes)}
        confirmLabel={adoptLabel}
        onConfirm={adoptCurrency}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
