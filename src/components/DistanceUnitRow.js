import { useTranslation } from 'react-i18next';

import { useDeviceLocale } from '../hooks/useDeviceLocale';
import { getDistanceUnit } from '../utils/region';
import { SettingRow } from './SettingRow';

/** Shows the distance unit of the device's region. */
export function DistanceUnitRow() {
  const { t } = useTranslation();
  const { regionCode } = useDeviceLocale();

  return (
    <SettingRow
      locked
      label={t('auth.setup.distanceUnit')}
      value={t(`auth.setup.distanceUnits.${getDistanceUnit(regionCode)}`)}
      helpTopic="settings.distanceUnit"
    />
  );
}
