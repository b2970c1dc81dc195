import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PickerDialog } from './PickerDialog';

/**
 * iOS's wheels report every turn, so the selection is held here until the user confirms it.
 * @param {import('./createPhoneAdapters').DateTimePickerProps} props
 */
export function IosDateTimePicker({ mode, value, onConfirm, ...dialogProps }) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <PickerDialog {...dialogProps} onConfirm={() => onConfirm(selectedDate)}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </PickerDialog>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
