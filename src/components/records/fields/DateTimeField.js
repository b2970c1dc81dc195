import { startOfHour } from 'date-fns/startOfHour';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { formatFieldValue } from '../../../entities/formatFieldValue';
import { getFieldLabel } from '../../../entities/labels';
import { isFieldRequired } from '../../../entities/validateFields';
import { useAdapters } from '../../../hooks/useAdapters';
import { useFormatContext } from '../../../hooks/useFormatContext';
import {
  parseCalendarDate,
  parseTimeOfDay,
  toCalendarDate,
  toTimeOfDay,
} from '../../../utils/dates';
import { IconButton } from '../../IconButton';
import { SelectField } from '../../SelectField';

const PICKER_MODES = {
  date: { icon: 'calendar-blank-outline', parseValue: parseCalendarDate, toValue: toCalendarDate },
  time: { icon: 'clock-outline', parseValue: parseTimeOfDay, toValue: toTimeOfDay },
};

/**
 * A date or a time of day, chosen with the platform's picker.
 * @param {import('./types').FieldComponentProps} props
 */
export function DateTimeField({ form: { entityType }, field, value, onChange, ...fieldProps }) {
  const { t } = useTranslation();
  const { clock, DateTimePicker } = useAdapters();
  const formatContext = useFormatContext();
  const [pickerDate, setPickerDate] = useState(null);
  const { icon, parseValue, toValue } = PICKER_MODES[field.kind];
  const title = getFieldLabel(entityType, field.name, t);
  const isClearable = value !== null && !isFieldRequired(entityType, field.name);

  const openPicker = () => {
    Keyboard.dismiss();
    setPickerDate(value ? parseValue(value) : startOfHour(clock.now()));
  };

  const confirmDate = (date) => {
    setPickerDate(null);
    onChange(toValue(date));
  };

  return (
    <>
      <SelectField
        {...fieldProps}
        value={formatFieldValue({ entityType, [field.name]: value }, field.name, formatContext)}
        icon={isClearable ? null : icon}
        trailing={
          isClearable && (
            <IconButton
              icon="close-circle"
              size={18}
              label={t('records.editor.clearField', { label: title })}
              onPress={() => onChange(null)}
            />
          )
        }
        onPress={openPicker}
      />
      {pickerDate && (
        <DateTimePicker
          mode={field.kind}
          value={pickerDate}
          title={title}
          confirmLabel={t('common.done')}
          cancelLabel={t('common.cancel')}
          onConfirm={confirmDate}
          onDismiss={() => setPickerDate(null)}
        />
      )}
    </>
  );
}
