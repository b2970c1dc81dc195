import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/SelectField';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { getPeriodDates } from '../../../services/audit/auditSelection';
import { createThemedStyles } from '../../../styles/createThemedStyles';
import { parseCalendarDate, toCalendarDate } from '../../../utils/dates';

/** @typedef {import('../../../services/audit/auditSelection').Period} Period */

/**
 * A first and a last day, which start as those of `period`.
 * @param {{ period: Period, onSubmit: (period: Period) => void }} props
 */
export function DateRangeForm({ period, onSubmit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useAdapters();
  const { formatDate } = useFormatters();
  const today = useToday();
  const [dates, setDates] = useState(() => {
    const { fromDate, toDate } = getPeriodDates(period, today);
    return { fromDate, toDate: toDate ?? today };
  });
  const [openFieldName, setOpenFieldName] = useState(null);
  const isReversed = dates.fromDate !== null && dates.toDate < dates.fromDate;

  const getFieldProps = (fieldName) => ({
    label: t(`audit.filters.${fieldName}`),
    value: dates[fieldName] && formatDate(dates[fieldName]),
    icon: 'calendar-blank-outline',
    onPress: () => setOpenFieldName(fieldName),
  });
  const confirmDate = (date) => {
    setDates({ ...dates, [openFieldName]: toCalendarDate(date) });
    setOpenFieldName(null);
  };

  return (
    <View style={styles.form}>
      <SelectField {...getFieldProps('fromDate')} />
      <SelectField
        {...getFieldProps('toDate')}
        error={isReversed ? t('audit.filters.endBeforeStart') : undefined}
      />
      <Button
        label={t('audit.filters.applyDates')}
        disabled={isReversed}
        onPress={() => onSubmit({ type: 'custom', ...dates })}
        style={styles.button}
      />
      {openFieldName && (
        <DateTimePicker
          mode="date"
          value={parseCalendarDate(dates[openFieldName] ?? today)}
          title={t(`audit.filters.${openFieldName}`)}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onDismiss={() => setOpenFieldName(null)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  form: { gap: spacing.sm },
  button: { marginTop: spacing.sm },
}));
