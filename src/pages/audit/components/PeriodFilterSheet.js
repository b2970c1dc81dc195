import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet } from '../../../components/BottomSheet';
import { FilterChip } from '../../../components/FilterChip';
import { SectionHeader } from '../../../components/SectionHeader';
import { getFieldDefinition } from '../../../entities';
import { getOptionLabel } from '../../../entities/labels';
import { useFormatContext } from '../../../hooks/useFormatContext';
import { useSettings } from '../../../hooks/useRecords';
import { describePeriod, getHistoryWindowPeriod } from '../../../services/audit/auditSelection';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { DateRangeForm } from './DateRangeForm';

const PRESET_PERIODS = [
  ...[1, 7, 30].map((count) => ({ type: 'days', count })),
  ...getFieldDefinition('settings', 'historyMonths').options.map(getHistoryWindowPeriod),
];

/** @param {import('./TrailFilters').FilterSheetProps} props */
export function PeriodFilterSheet({ visible, onDismiss, selection: { period }, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const context = useFormatContext();
  const { historyMonths } = useSettings();

  const selectPeriod = (newPeriod) => {
    onDismiss();
    onChange({ period: newPeriod });
  };

  return (
    <BottomSheet
      visible={visible}
      onDismiss={onDismiss}
      title={t('audit.filters.period')}
      subtitle={t('common.labelWithValue', {
        label: t('entities.settings.fields.historyMonths'),
        value: getOptionLabel('settings', 'historyMonths', historyMonths, t),
      })}
      helpTopic="audit.dateFilter"
    >
      <View style={styles.presets}>
        {PRESET_PERIODS.map((preset) => (
          <FilterChip
            key={`${preset.type} ${preset.count}`}
            label={describePeriod(preset, context)}
            selected={preset.type === period.type && preset.count === period.count}
            onPress={() => selectPeriod(preset)}
          />
        ))}
      </View>
      <SectionHeader title={t('audit.filters.customDates')} />
      <DateRangeForm period={period} onSubmit={selectPeriod} />
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  presets: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.xs },
}));
