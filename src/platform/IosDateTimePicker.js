import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { PickerSheet } from './PickerSheet';

/**
 * iOS's wheels report every turn, so the selection is held here until the user confirms it.
 * @param {import('./createPhoneAdapters').DateTimePickerProps} props
 */
export function IosDateTimePicker({ mode, value, onConfirm, ...sheetProps }) {
  const [selectedDate, setSelectedDate] = useState(value);

  return (
    <PickerSheet {...sheetProps} onConfirm={() => onConfirm(selectedDate)}>
      <NativeDateTimePicker
        mode={mode}
        display="spinner"
        value={selectedDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </PickerSheet>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
