import { format, parse } from 'date-fns';
import { useRef } from 'react';
import { useColorScheme } from 'react-native';

import { PickerDialog } from '../../src/platform/PickerDialog';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** @param {import('../../src/platform/createPhoneAdapters').DateTimePickerProps} props */
export function BrowserDateTimePicker({ mode, value, onConfirm, ...dialogProps }) {
  const inputRef = useRef(null);
  const colorScheme = useColorScheme();

  function confirmInput() {
    const input = inputRef.current;
    if (input.reportValidity()) onConfirm(parse(input.value, INPUT_FORMATS[mode], value));
  }

  return (
    <PickerDialog {...dialogProps} onConfirm={confirmInput}>
      <input
        ref={inputRef}
        type={mode}
        required
        aria-label={dialogProps.title}
        defaultValue={format(value, INPUT_FORMATS[mode])}
        onKeyDown={(event) => event.key === 'Enter' && confirmInput()}
        style={{ margin: 24, padding: 12, fontSize: 18, colorScheme }}
      />
    </PickerDialog>
  );
}
