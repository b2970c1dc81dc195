import { format, parse } from 'date-fns';
import { useRef } from 'react';

import { PickerSheet } from '../../src/platform/PickerSheet';
import { useTheme } from '../../src/styles/useTheme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** @param {import('../../src/platform/createPhoneAdapters').DateTimePickerProps} props */
export function BrowserDateTimePicker({ mode, value, onConfirm, ...sheetProps }) {
  const inputRef = useRef(null);
  const { colors, radii, spacing, isDark } = useTheme();

  function confirmInput() {
    const input = inputRef.current;
    if (input.reportValidity()) onConfirm(parse(input.value, INPUT_FORMATS[mode], value));
  }

  return (
    <PickerSheet {...sheetProps} onConfirm={confirmInput}>
      <input
        ref={inputRef}
        type={mode}
        required
        aria-label={sheetProps.title}
        defaultValue={format(value, INPUT_FORMATS[mode])}
        onKeyDown={(event) => event.key === 'Enter' && confirmInput()}
        style={{
          padding: spacing.lg,
          border: `1px solid ${colors.fieldBorder}`,
          borderRadius: radii.field,
          background: colors.surface,
          font: '16px system-ui',
          colorScheme: isDark ? 'dark' : 'light',
        }}
      />
    </PickerSheet>
  );
}
