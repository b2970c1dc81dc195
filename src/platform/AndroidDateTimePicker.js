import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Shows Android's own dialog while mounted. The library's component would reopen the dialog, and
 * reset the user's selection, whenever a callback prop changes.
 * @param {import('./createPhoneAdapters').DateTimePickerProps} props
 */
export function AndroidDateTimePicker({
  mode,
  value,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onDismiss,
}) {
  const confirmDate = useEffectEvent((date) => onConfirm(date));
  const dismissPicker = useEffectEvent(() => onDismiss());
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      positiveButton: { label: confirmLabel },
      negativeButton: { label: cancelLabel },
      onValueChange: (event, date) => confirmDate(date),
      onDismiss: () => dismissPicker(),
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
