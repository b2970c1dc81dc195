import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { getHistoryWindowStart } from '../../../utils/historyWindow';
import { IMAGE_QUALITY_LEVELS } from '../../../utils/images';
import { OptionSettingRow } from './OptionSettingRow';
import { SettingsSection } from './SettingsSection';

export function WorkspaceSection() {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const today = useToday();

  const describeHistoryWindow = (historyMonths) => {
    const startDate = getHistoryWindowStart(historyMonths, today);
    return startDate
      ? t('settings.historyMonths.since', { date: formatDate(startDate) })
      : t('settings.historyMonths.all');
  };

  const describeImageQuality = (level) =>
    t(`settings.imageQuality.${level}`, {
      pixels: formatNumber(IMAGE_QUALITY_LEVELS[level].maxSide),
    });

  return (
    <SettingsSection title={t('settings.sections.workspace')}>
      <OptionSettingRow fieldName="mode" describeOption={(mode) => t(`settings.mode.${mode}`)} />
      <OptionSettingRow fieldName="historyMonths" describeOption={describeHistoryWindow} />
      <OptionSettingRow fieldName="imageQuality" describeOption={describeImageQuality} />
    </SettingsSection>
  );
}
